import { fillMissingBodyWeights, logBodyWeight } from '../../actions/body-weight';
import type { BodyWeightEntry } from '../../domain/settings/types';
import { useSheets } from '../../ui/sheets/sheets';
import { useFormat } from '../app-state/hooks';
import { useRun } from '../app-state/use-run';

/** Logs the weight, and then offers it to the workouts that have none. */
export function useLogBodyWeight(): (entry: BodyWeightEntry) => Promise<{ ok: boolean }> {
  const format = useFormat();
  const run = useRun();
  const sheets = useSheets();

  async function offerToFill(missing: number): Promise<void> {
    const fill = await sheets.ask({
      title: `${format.count(missing, 'workout has', 'workouts have')} no body weight`,
      message:
        'Filling it in gives bodyweight exercises their volume and estimated one-rep max. Workouts that have a body weight keep it.',
      answers: [{ label: 'Fill it in', value: true, kind: 'primary' }],
      cancelLabel: 'Not now',
    });
    if (fill) await run(fillMissingBodyWeights);
  }

  return async (entry) => {
    const logged = await run(logBodyWeight, entry);
    if (logged.value) await offerToFill(logged.value);
    return logged;
  };
}
