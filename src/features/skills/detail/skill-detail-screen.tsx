import ChartLine from 'lucide-react-native/icons/chart-line';
import Network from 'lucide-react-native/icons/network';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { setGoal } from '../../../actions/skills/progress';
import { observeStandings } from '../../../data/skills';
import { placedSteps } from '../../../domain/catalogue/catalogue';
import { CATEGORY_LABELS, LEVEL_LABELS } from '../../../domain/catalogue/labels';
import { stepsToImport } from '../../../domain/skills/choose-steps';
import { describeReached } from '../../../domain/skills/describe-step';
import { isGoal, type SkillStanding, type Standings } from '../../../domain/skills/standing';
import { factLine } from '../../../domain/words';
import { useDrawnCount } from '../../../ui/below-the-fold';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { Scroll } from '../../../ui/scroll';
import { Section } from '../../../ui/section';
import { DeletedState } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { useCatalogue } from '../../app-state/hooks';
import { Loaded } from '../../app-state/loaded';
import { useQuery } from '../../app-state/use-query';
import { useRun } from '../../app-state/use-run';
import { useAppNavigation } from '../../navigation/routes';
import { useImportIntoRoutine } from '../../routines/use-import-into-routine';
import type { SkillRoutes } from '../routes';
import { HeaderActions } from './header-actions';
import { Prerequisites } from './prerequisites';
import { SkillPicture } from './skill-picture';
import { StepCard } from './step-card';
import { useMasteryCommands } from './use-mastery-commands';

const STEPS_IN_SIGHT = 2;

export function SkillDetailScreen({ skillId }: SkillRoutes['SkillDetail']): ReactNode {
  const skill = useCatalogue().findSkill(skillId);
  const query = useQuery(observeStandings);
  const standing = query.data?.get(skillId);
  return (
    <Screen
      title={skill?.name ?? 'Skill'}
      subtitle={factLine(
        skill && CATEGORY_LABELS[skill.category],
        skill?.level && LEVEL_LABELS[skill.level],
        standing && describeReached(standing),
      )}
      actions={standing && <HeaderActions standing={standing} />}
      footer={standing && <MainButtons standing={standing} />}
    >
      <Scroll>
        <Loaded query={query}>
          {(standings) =>
            standing ? (
              <Content standing={standing} standings={standings} />
            ) : (
              <DeletedState noun="skill" />
            )
          }
        </Loaded>
      </Scroll>
    </Screen>
  );
}

function Content(props: { standing: SkillStanding; standings: Standings }): ReactNode {
  const { standing, standings } = props;
  const { skill } = standing;
  const navigation = useAppNavigation();
  const { toggle, place } = useMasteryCommands(standing, standings);
  const steps = placedSteps(skill).slice(0, useDrawnCount(STEPS_IN_SIGHT));
  const link = (name: 'SkillPath' | 'SkillJourney') => () =>
    navigation.navigate(name, { skillId: skill.id });
  return (
    <>
      {skill.archived && (
        <Notice message="This skill is archived. It is kept only for what still rests on it." />
      )}
      <SkillPicture skill={skill} />
      {!!skill.explanation && (
        <Text variant="detail" tone="muted">
          {skill.explanation}
        </Text>
      )}
      <Row wrap>
        <Button label="Path map" icon={Network} small grow onPress={link('SkillPath')} />
        <Button label="Skill journey" icon={ChartLine} small grow onPress={link('SkillJourney')} />
      </Row>
      <Prerequisites required={standing.prerequisites} />
      <Section
        title="Steps"
        action={
          standing.masteries.includes(null)
            ? { label: 'I can already do this', onPress: place }
            : undefined
        }
      >
        {steps.map((placed) => (
          <StepCard key={placed.step.id} placed={placed} standing={standing} onToggle={toggle} />
        ))}
      </Section>
    </>
  );
}

function MainButtons({ standing }: { standing: SkillStanding }): ReactNode {
  const { skill } = standing;
  const run = useRun();
  const importIntoRoutine = useImportIntoRoutine();
  const offersGoal = !isGoal(standing) && !skill.archived;
  return (
    <Row wrap>
      {offersGoal && (
        <Button
          label="Set as Goal"
          kind="primary"
          style={styles.button}
          onPress={() => run(setGoal, skill.id)}
        />
      )}
      <Button
        label="Import into Routine"
        kind={offersGoal ? 'secondary' : 'primary'}
        style={styles.button}
        onPress={() => importIntoRoutine(skill, stepsToImport(standing))}
      />
    </Row>
  );
}

// Halves would wrap the longer label.
const styles = StyleSheet.create({ button: { flexGrow: 1 } });
