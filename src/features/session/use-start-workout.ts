import { startSession, type SessionSource } from '../../actions/start-session';
import { setProgress } from '../../domain/sessions/totals';
import type { ActiveSession } from '../../domain/sessions/types';
import { countOf } from '../../domain/words';
import { useSheets } from '../../ui/sheets/sheets';
import { useOnceAtATime } from '../app-state/use-once-at-a-time';
import { useRun } from '../app-state/use-run';
import { openAboveHome } from '../navigation/open-above-home';
import { useAppNavigation } from '../navigation/routes';
import { useEndWorkout } from './use-end-workout';

/** Starts a workout and opens it. With one under way, it first asks what becomes of that. */
export function useStartWorkout(): (source: SessionSource) => Promise<void> {
  const navigation = useAppNavigation();
  const run = useRun('The workout could not be started');
  const sheets = useSheets();
  const { finish, discard } = useEndWorkout();

  async function makeWay(active: ActiveSession): Promise<boolean> {
    const answer = await sheets.ask({
      title: 'A workout is in progress',
      message: `${active.title} has ${countOf(setProgress(active).done, 'done set')}. Only one workout can run at a time.`,
      answers: [
        { label: 'Resume', value: 'resume', kind: 'primary' },
        { label: 'Finish it first', value: 'finish' },
        { label: 'Discard it', value: 'discard', kind: 'danger' },
      ],
    });
    if (answer === 'resume') openAboveHome(navigation, { name: 'ActiveSession' });
    if (answer === 'finish') return (await finish()) !== null;
    return answer === 'discard' && discard(active);
  }

  async function start(source: SessionSource): Promise<void> {
    const { value } = await run(startSession, source);
    if (value?.started) openAboveHome(navigation, { name: 'ActiveSession' });
    else if (value && (await makeWay(value.session))) await start(source);
  }

  // The second half of a double tap can also land while this screen is sliding away.
  return useOnceAtATime(async (source) => navigation.isFocused() && start(source));
}
