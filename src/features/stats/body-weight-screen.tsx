import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import Weight from 'lucide-react-native/icons/weight';
import { useMemo, useState, type ReactNode } from 'react';
import { observeBodyWeights } from '../../data/body-weights';
import type { BodyWeightEntry } from '../../domain/settings/types';
import { bodyWeightSeries } from '../../domain/stats/body-weight-series';
import { usefulRange, type TimeRange } from '../../domain/stats/ranges';
import { Button, IconButton } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { useFormat, useToday } from '../app-state/hooks';
import { Loaded } from '../app-state/loaded';
import { useQuery } from '../app-state/use-query';
import { RangedChart } from './ranged-chart';
import { SeriesList, ValueRow } from './series-list';
import { useWeighIn } from './use-weigh-in';

export function BodyWeightScreen(): ReactNode {
  const query = useQuery(observeBodyWeights);
  const { add } = useWeighIn(query.data ?? []);
  return (
    <Screen
      title="Body weight"
      footer={<Button label="Log body weight" kind="primary" icon={Plus} onPress={add} />}
    >
      <Loaded query={query}>{(log) => <WeightLog log={log} />}</Loaded>
    </Screen>
  );
}

function WeightLog({ log }: { log: readonly BodyWeightEntry[] }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const { edit, remove } = useWeighIn(log);
  const [chosenRange, setRange] = useState<TimeRange>();
  const range = chosenRange ?? usefulRange(log, today);
  const charted = useMemo(
    () => bodyWeightSeries(log, range, today, format),
    [log, range, today, format],
  );
  // The list ignores the range, so that an entry for a day long ago shows once it is saved.
  const listed = useMemo(() => bodyWeightSeries(log, 'All', today, format), [log, today, format]);

  return (
    <SeriesList
      series={listed}
      heading="Weight log"
      renderRow={({ datum, reading }) => (
        <ValueRow
          datum={datum}
          reading={reading}
          onPress={() => edit(datum)}
          action={
            <IconButton
              label={`Delete ${reading.when}`}
              icon={Trash}
              onPress={() => remove(datum)}
            />
          }
        />
      )}
    >
      {log.length > 0 ? (
        <RangedChart series={charted} kind="line" range={range} onRange={setRange} />
      ) : (
        <EmptyState
          icon={Weight}
          title="No body weight yet"
          message="Log it to follow it over time, and to give bodyweight exercises their volume and estimated one-rep max."
        />
      )}
    </SeriesList>
  );
}
