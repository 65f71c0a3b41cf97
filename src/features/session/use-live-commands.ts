import { useMemo } from 'react';
import { completeSet, editActiveSession } from '../../actions/active-session';
import type { AppContext } from '../../actions/context';
import { beginHold } from '../../actions/hold-timer';
import { Refusal } from '../../domain/refusal';
import { untick } from '../../domain/timers/rest';
import { useToast } from '../../ui/toasts';
import { useRuntime } from '../app-state/hooks';
import { useRun } from '../app-state/use-run';
import { recordToast } from '../records/record-toast';
import type { SessionCommands } from '../session-editor/editor-context';

export function useLiveCommands(): SessionCommands {
  const { state } = useRuntime();
  const run = useRun();
  const toast = useToast();

  return useMemo(() => {
    /** A refusal is returned rather than thrown, so that it is shown in the set's row. */
    async function tickAndCelebrate(app: AppContext, setId: string): Promise<string | undefined> {
      try {
        const record = recordToast(await completeSet(app, setId), state.getState());
        if (record) toast(record);
        return undefined;
      } catch (error) {
        if (error instanceof Refusal) return error.message;
        throw error;
      }
    }

    return {
      edit: async (edit) => (await run(editActiveSession, edit)).ok,
      timeHold: (blockId) => run(beginHold, blockId),
      async toggleSet({ id, done }) {
        if (!done) return (await run(tickAndCelebrate, id)).value;
        await run(editActiveSession, (session) => untick(session, id));
        return undefined;
      },
    };
  }, [run, state, toast]);
}
