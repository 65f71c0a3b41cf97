import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { movementName } from '../../domain/catalogue/movement-name';
import type { Skill } from '../../domain/catalogue/types';
import { describeEvidence } from '../../domain/skills/describe-step';
import type { Earnings } from '../../domain/skills/earnings';
import { factLine } from '../../domain/words';
import { useAnnouncement } from '../../ui/announce';
import { RowGroup } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useCatalogue, useFormat } from '../app-state/hooks';
import { Loaded } from '../app-state/loaded';
import type { Query } from '../app-state/query';
import { MovementThumbnail } from '../exercises/movement-thumbnail';
import { SkillThumbnail } from './skill-thumbnail';
import { useOpenSkill } from './use-open-skill';

/** The goals that a finished workout achieved and the steps that it mastered, if any. */
export function EarnedSteps({ query }: { query: Query<Earnings> }): ReactNode {
  if (query.status === 'loading' || query.data?.steps.length === 0) return null;
  return (
    <Loaded query={query}>
      {({ achievedGoals, steps }) => (
        <>
          {achievedGoals.map((skill) => (
            <AchievedGoal key={skill.id} skill={skill} />
          ))}
          <Section title="Steps mastered">
            <RowGroup>
              {steps.map((earned) => (
                <EarnedStep key={earned.step.id} {...earned} />
              ))}
            </RowGroup>
          </Section>
        </>
      )}
    </Loaded>
  );
}

function AchievedGoal({ skill }: { skill: Skill }): ReactNode {
  const styles = useStyles();
  const openSkill = useOpenSkill();
  useAnnouncement(`Goal achieved: ${skill.name}`);
  return (
    <Touchable style={styles.achieved} onPress={() => openSkill(skill.id)}>
      <SkillThumbnail skill={skill} size={72} />
      <Stack grow gap="xs">
        <Row>
          <Icon shape={Flag} tone="accentInk" size={16} />
          <Text variant="label" tone="accentInk">
            Goal achieved
          </Text>
        </Row>
        <Text variant="title">{skill.name}</Text>
      </Stack>
    </Touchable>
  );
}

function EarnedStep({ skill, step, number, evidence }: Earnings['steps'][number]): ReactNode {
  const format = useFormat();
  const movement = useCatalogue().movement(step.variationId);
  const openSkill = useOpenSkill();
  return (
    <ListRow
      title={movementName(movement)}
      detail={factLine(skill.name, `step ${number} of ${skill.steps.length}`)}
      leading={<MovementThumbnail movement={movement} />}
      onPress={() => openSkill(skill.id)}
    >
      <Text variant="label" tone="accentInk">
        {describeEvidence(evidence, step, movement.exercise, format)}
      </Text>
    </ListRow>
  );
}

const useStyles = themedStyles((colours) => ({
  achieved: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colours.accentInk,
    backgroundColor: colours.accentSoft,
  },
}));
