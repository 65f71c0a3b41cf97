import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { editPreferences } from '../../actions/preferences';
import { observeActiveGoals } from '../../data/skills';
import { warmUpMinutes } from '../../domain/coaching/draft/choose';
import { draftRoutine } from '../../domain/coaching/draft/draft-routine';
import { describeLength } from '../../domain/routines/describe-routine';
import type { Routine } from '../../domain/routines/types';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Scroll } from '../../ui/scroll';
import { Text } from '../../ui/text';
import { useAppState, useCatalogue, useServices } from '../app-state/hooks';
import { Loaded } from '../app-state/loaded';
import { useOnceAtATime } from '../app-state/use-once-at-a-time';
import { useQuery } from '../app-state/use-query';
import { useRun } from '../app-state/use-run';
import { useAppNavigation } from '../navigation/routes';
import { BuilderQuestions, type Answers } from './builder-questions';
import { useTrainee } from './use-trainee';

const FIRST_ANSWERS: Answers = {
  equipment: ['wall', 'bench', 'bar'],
  minutes: 45,
  skippedGoalIds: [],
};

export function RoutineBuilderScreen(): ReactNode {
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  const { newId } = useServices();
  const run = useRun();
  const lastSetup = useAppState((state) => state.preferences.trainingSetup);
  const [answers, setAnswers] = useState({ ...FIRST_ANSWERS, ...lastSetup });
  const { skippedGoalIds, ...trainingSetup } = answers;
  const trainee = useTrainee();
  const goals = useQuery(observeActiveGoals);

  const goalIds = goals.data
    ?.map(({ skill }) => skill.id)
    .filter((id) => !skippedGoalIds.includes(id));
  const draft =
    goalIds && trainee.data && draftRoutine(goalIds, { ...trainee.data, ...trainingSetup }, newId);

  const open = useOnceAtATime(async (routine: Routine) => {
    await run(editPreferences, () => ({ trainingSetup }));
    navigation.navigate('RoutineEditor', { draft: routine });
  });

  return (
    <Screen
      title="Build a routine"
      footer={
        draft && (
          <>
            <Text variant="detail" tone="muted" centred>
              {describeLength(draft.routine.items, catalogue)}, plus{' '}
              {warmUpMinutes(answers.minutes)} to warm up
            </Text>
            <Button label="Draft routine" kind="primary" onPress={() => open(draft.routine)} />
          </>
        )
      }
    >
      <Scroll>
        <Loaded query={trainee}>
          {() =>
            goals.data && (
              <BuilderQuestions goals={goals.data} answers={answers} onChange={setAnswers} />
            )
          }
        </Loaded>
        {draft?.shortfalls.map((message) => (
          <Notice key={message} icon={TriangleAlert} message={message} />
        ))}
      </Scroll>
    </Screen>
  );
}
