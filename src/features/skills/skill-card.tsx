import type { ReactNode } from 'react';
import { describeReached } from '../../domain/skills/describe-step';
import type { SkillStanding } from '../../domain/skills/standing';
import { Row, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { SkillThumbnail } from './skill-thumbnail';
import { useOpenSkill } from './use-open-skill';

interface SkillCardProps {
  standing: SkillStanding;
  detail: string;
}

/** A skill with its progress. It opens Skill Detail. */
export function SkillCard({ standing, detail }: SkillCardProps): ReactNode {
  const styles = useStyles();
  const openSkill = useOpenSkill();
  const { skill, reached, current } = standing;
  return (
    <Touchable style={styles.card} onPress={() => openSkill(skill.id)}>
      <SkillThumbnail skill={skill} size={60} />
      <Stack grow>
        <Row wrap style={styles.heading}>
          <Text variant="strong">{skill.name}</Text>
          <Text variant="detail" tone={current ? 'muted' : 'accentInk'}>
            {describeReached(standing)}
          </Text>
        </Row>
        <Text variant="detail" tone="muted">
          {detail}
        </Text>
        <ProgressBar value={reached} parts={skill.steps.length} />
      </Stack>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colours.card,
  },
  heading: { justifyContent: 'space-between', rowGap: 0 },
}));
