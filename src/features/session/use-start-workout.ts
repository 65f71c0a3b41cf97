import { startSession, type SessionSource } from '../../actions/start-session';
import { observeGuidance, outlineOf } from '../../data/guidance';
import { tickedCount } from '../../domain/sessions/totals';
import type { ActiveSession } from '../../domain/sessions/types';
import { countOf } from '../../domain/words';
import { useSheets } from '../../ui/sheets/sheets';
import { useRuntime } from '../app-state/hooks';
import { readAhead } from '../app-state/read-ahead';
import { useOnceAtATime } from '../app-state/use-once-at-a-time';
import { useRun } from '../app-state/use-run';
import { openAboveHome, type Destination } from '../navigation/open-above-home';
import { useAppNavigation } from '../navigation/routes';
import { useEndWorkout } from './use-end-workout';

/** Starts a workout and opens it. With one under way, it first asks what becomes of that. */
export function useStartWorkout(): (source: SessionSource) => Promise<void> {
  const navigation = useAppNavigation();
  const { state, store } = useRuntime();
  const run = useRun('The workout could not be started');
  const sheets = useSheets();
  const { finish, discard } = useEndWorkout();

  async function makeWay(active: ActiveSession): ReturnType<typeof finish> {
    const answer = await sheets.ask({
      title: 'A workout is in progress',
      message: `${active.title} has ${countOf(tickedCount(active), 'done set')}. Only one workout can run at a time.`,
      answers: [
        { label: 'Resume', value: 'resume', kind: 'primary' },
        { label: 'Finish it first', value: 'finish' },
        { label: 'Discard it', value: 'discard', kind: 'danger' },
      ],
    });
    if (answer === 'resume') openAboveHome(navigation, { name: 'ActiveSession' });
    if (answer === 'finish') return finish();
    return answer === 'discard' && (await discard(active)) ? 'discarded' : null;
  }

  /** The summary of a workout that was finished to make way opens on top of the new one. */
  async function start(source: SessionSource, ...onTop: Destination[]): Promise<void> {
    state.setState({ isStartingWorkout: true });
    const { value } = await run(startSession, source);
    if (value?.started) {
      await readAhead(store, observeGuidance, outlineOf(value.session));
      openAboveHome(navigation, { name: 'ActiveSession' }, ...onTop);
    }
    state.setState({ isStartingWorkout: false });
    if (!value || value.started) return;

    const ended = await makeWay(value.session);
    if (ended === 'discarded') await start(source);
    else if (ended)
      await start(source, { name: 'SessionSummary', params: { sessionId: ended.id } });
  }

  // The second half of a double tap can also land while this screen is sliding away.
  return useOnceAtATime(async (source) => navigation.isFocused() && start(source));
}
