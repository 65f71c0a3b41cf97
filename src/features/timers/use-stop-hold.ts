import Timer from 'lucide-react-native/icons/timer';
import { stopHold } from '../../actions/hold-timer';
import { useToast } from '../../ui/toasts';
import { useRuntime } from '../app-state/hooks';
import { useOnceAtATime } from '../app-state/use-once-at-a-time';
import { useRun } from '../app-state/use-run';
import { recordToast } from '../records/record-toast';

const NOT_LOGGED = {
  'too-short': 'It stopped before a second was held.',
  'too-long': 'The timer ran for over an hour. Type in the seconds that you held.',
};

/** Stops the hold timer and shows the result, with what was taken off it. */
export function useStopHold(): () => Promise<void> {
  const { state, services } = useRuntime();
  const run = useRun();
  const toast = useToast();
  return useOnceAtATime(async () => {
    const { value } = await run(stopHold, services.clock.now());
    if (!value) return;
    const { outcome, records } = value;
    if (outcome.kind === 'too-short' || outcome.kind === 'too-long') {
      toast({ title: 'No hold was logged', detail: NOT_LOGGED[outcome.kind], icon: Timer });
    }
    if (outcome.kind !== 'held') return;

    const { heldSec, timedSec } = outcome;
    const title = `${heldSec} s logged`;
    const sum =
      timedSec > heldSec
        ? `${timedSec} s timed, less ${timedSec - heldSec} s to reach the phone`
        : undefined;
    const record = recordToast(records, state.getState());
    toast(
      record
        ? { ...record, detail: [record.detail, sum].filter(Boolean).join('\n') }
        : { title, detail: sum, icon: Timer },
    );
  });
}
