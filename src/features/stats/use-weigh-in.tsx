import { deleteBodyWeight, editBodyWeight } from '../../actions/body-weight';
import type { BodyWeightEntry } from '../../domain/settings/types';
import { useSheets } from '../../ui/sheets/sheets';
import { useFormat, useToday } from '../app-state/hooks';
import { useRun } from '../app-state/use-run';
import { useLogBodyWeight } from '../settings/use-log-body-weight';
import { WeighInForm, type WeighInFormProps } from './weigh-in-form';

interface WeighIn {
  add: () => Promise<void>;
  edit: (entry: BodyWeightEntry) => Promise<void>;
  remove: (entry: BodyWeightEntry) => Promise<void>;
}

/** The commands of the weight log, whose entries run oldest first. */
export function useWeighIn(log: readonly BodyWeightEntry[]): WeighIn {
  const run = useRun();
  const sheets = useSheets();
  const format = useFormat();
  const today = useToday();
  const logBodyWeight = useLogBodyWeight();

  const ask = (title: string, initial: WeighInFormProps['initial']) =>
    sheets.form<BodyWeightEntry>({
      title,
      render: (answer) => <WeighInForm initial={initial} log={log} onSave={answer} />,
    });

  return {
    async add() {
      const entry = await ask('Log body weight', { day: today, weightKg: log.at(-1)?.weightKg });
      if (entry) await logBodyWeight(entry);
    },
    async edit(old) {
      const entry = await ask('Edit body weight', old);
      if (entry) await run(editBodyWeight, old.day, entry);
    },
    async remove({ day, weightKg }) {
      const confirmed = await sheets.confirm({
        title: `Delete ${format.weight(weightKg)}?`,
        message: `This deletes the weigh-in of ${format.day(day)}. Workouts keep the body weight that they have.`,
        confirmLabel: 'Delete',
      });
      if (confirmed) await run(deleteBodyWeight, day);
    },
  };
}
