import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { copyProgramme } from '../../actions/coaching/copy-programme';
import { programmes } from '../../catalogue/programmes';
import { observeListedRoutines } from '../../data/routines';
import { isCopyOf, routinesOf, type Programme } from '../../domain/coaching/programme';
import { describeLength } from '../../domain/routines/describe-routine';
import { dueRoutine } from '../../domain/routines/due';
import { factLine } from '../../domain/words';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Scroll } from '../../ui/scroll';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useServices } from '../app-state/hooks';
import { Loaded } from '../app-state/loaded';
import { useOnceAtATime } from '../app-state/use-once-at-a-time';
import { useQuery } from '../app-state/use-query';
import { useRun } from '../app-state/use-run';
import { openAboveHome } from '../navigation/open-above-home';
import { useAppNavigation } from '../navigation/routes';
import { useStartWorkout } from '../session/use-start-workout';
import { ProgrammeFacts } from './programme-facts';
import type { CoachingRoutes } from './routes';
import { RoutinePreview } from './routine-preview';
import { useTrainee } from './use-trainee';

export function ProgrammeScreen({ programmeId }: CoachingRoutes['Programme']): ReactNode {
  const navigation = useAppNavigation();
  const { newId } = useServices();
  const query = useTrainee();
  const programme = programmes.find(({ id }) => id === programmeId);
  if (!programme) return null;
  const lines = programme.days.flatMap(({ groups }) => groups.flatMap((group) => group.lines));
  return (
    <Screen title={programme.name} footer={<CopyButtons programme={programme} />}>
      <Scroll>
        <ProgrammeFacts programme={programme} />
        <Text>{programme.summary}</Text>
        <Text variant="detail" tone="muted">
          {programme.guidance}
        </Text>
        <Notice icon={Dumbbell} message={`${programme.needs}.`} />
        <Loaded query={query}>
          {(trainee) =>
            routinesOf(programme, trainee, newId).map(({ name, items }) => (
              <Section
                key={name}
                title={factLine(
                  name !== programme.name && name,
                  describeLength(items, trainee.catalogue),
                )}
              >
                <RoutinePreview items={items} />
              </Section>
            ))
          }
        </Loaded>
        {lines.some((line) => 'ladder' in line) && (
          <Notice
            message="Each skill starts at your current step. If you are further on, mark what you can already do."
            action={{ label: 'Browse Skills', onPress: () => navigation.navigate('Skills') }}
          />
        )}
      </Scroll>
    </Screen>
  );
}

/** Start carries on with the trainee's copy when there is one, rather than making another. */
function CopyButtons({ programme }: { programme: Programme }): ReactNode {
  const navigation = useAppNavigation();
  const run = useRun();
  const start = useStartWorkout();
  const listed = useQuery(observeListedRoutines).data ?? [];
  const copy = dueRoutine(listed.filter(({ routine }) => isCopyOf(programme, routine)));

  const proceed = useOnceAtATime(async (then: 'start' | 'list') => {
    const routine = (then === 'start' && copy) || (await run(copyProgramme, programme)).value?.[0];
    if (!routine) return;
    if (then === 'start') await start({ from: 'routine', routineId: routine.id });
    else openAboveHome(navigation, { name: 'Routines' });
  });

  return (
    <Row wrap>
      <Button
        label={copy ? 'Add another copy' : 'Add to Routines'}
        grow
        onPress={() => proceed('list')}
      />
      <Button
        label={copy ? 'Start my copy' : 'Start'}
        icon={Play}
        kind="primary"
        grow
        onPress={() => proceed('start')}
      />
    </Row>
  );
}
