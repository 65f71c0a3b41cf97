import { discardSession, finishSession, readActiveSession } from '../../actions/active-session';
import { describeOpenSets, forgottenEnd } from '../../domain/sessions/finish';
import { allSets, canBeDone } from '../../domain/sessions/sets';
import { tickedCount } from '../../domain/sessions/totals';
import type { ActiveSession, FinishedSession } from '../../domain/sessions/types';
import { dayOf } from '../../domain/time/day';
import type { Instant } from '../../domain/time/types';
import { countOf } from '../../domain/words';
import { useSheets } from '../../ui/sheets/sheets';
import { useRuntime } from '../app-state/hooks';
import { useRun } from '../app-state/use-run';

interface EndWorkout {
  /** Resolves to null when the workout goes on. */
  finish: () => Promise<FinishedSession | 'discarded' | null>;
  discard: (session: ActiveSession) => Promise<boolean>;
}

/** The two ways out of the active session, each with the questions that it has to ask. */
export function useEndWorkout(): EndWorkout {
  const { state, services } = useRuntime();
  const run = useRun();
  const sheets = useSheets();

  async function askAboutOpenSets(
    session: ActiveSession,
  ): Promise<'tick' | 'leave' | 'discard' | null> {
    const sets = allSets(session);
    const open = sets.filter((set) => !set.done);
    const names = describeOpenSets(session, state.getState().catalogue);
    const tick = open.some(canBeDone)
      ? [{ label: 'Tick them and finish', value: 'tick' } as const]
      : [];
    const cancelLabel = 'Keep training';
    if (open.length === sets.length) {
      return sheets.ask({
        title: 'No set is done',
        message: ['There is nothing to save until a set is ticked.', ...names].join('\n'),
        answers: [{ label: 'Discard', value: 'discard', kind: 'danger' }, ...tick],
        cancelLabel,
      });
    }
    if (open.length === 0) return 'leave';
    return sheets.ask({
      title: `${countOf(open.length, 'set is', 'sets are')} not ticked`,
      message: [...names, '', 'Unticked sets count for nothing, but a clone still has them.'].join(
        '\n',
      ),
      answers: [{ label: 'Finish without them', value: 'leave', kind: 'primary' }, ...tick],
      cancelLabel,
    });
  }

  async function askForEnd(session: ActiveSession): Promise<Instant | null> {
    const now = services.clock.now();
    const lastSetAt = forgottenEnd(session, now);
    if (lastSetAt === null) return now;
    const { format, today } = state.getState();
    const time = format.time(lastSetAt);
    return sheets.ask({
      title: 'When did you finish?',
      message: `Your last set was more than three hours ago: ${format.recentDay(dayOf(lastSetAt), today)}, ${time}.`,
      answers: [
        { label: `At the last set, ${time}`, value: lastSetAt, kind: 'primary' },
        { label: 'Just now', value: now },
      ],
    });
  }

  return {
    async finish() {
      // Read in its turn, so that a tick that is still being written is not asked about.
      const session = (await run(readActiveSession)).value;
      const openSets = session && (await askAboutOpenSets(session));
      if (!openSets) return null;
      if (openSets === 'discard') return (await run(discardSession)).ok ? 'discarded' : null;
      const endedAt = await askForEnd(session);
      if (endedAt === null) return null;
      return (
        (await run(finishSession, { endedAt, tickOpenSets: openSets === 'tick' })).value ?? null
      );
    },

    async discard(session) {
      const done = tickedCount(session);
      const confirmed = await sheets.confirm({
        title: `Discard ${session.title}?`,
        message: `This deletes the workout${done > 0 ? ` and its ${countOf(done, 'done set')}` : ''}. It cannot be undone.`,
        confirmLabel: 'Discard',
      });
      return confirmed && (await run(discardSession)).ok;
    },
  };
}
