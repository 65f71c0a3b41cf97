import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { observeTraining } from '../../data/stats';
import {
  describeBalance,
  overviewOf,
  overviewSeries,
  TOTAL_LABELS,
  TOTALS,
} from '../../domain/stats/overview';
import type { Total, Training } from '../../domain/stats/overview';
import type { TimeRange } from '../../domain/stats/ranges';
import { Card } from '../../ui/card';
import { ChipChoice } from '../../ui/choices';
import { useIsCramped } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Scroll } from '../../ui/scroll';
import { Section } from '../../ui/section';
import { Segmented } from '../../ui/segmented';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { useCatalogue, useFormat, useToday } from '../app-state/hooks';
import { Loaded } from '../app-state/loaded';
import { useQuery } from '../app-state/use-query';
import { BodyWeightNotice } from './body-weight-notice';
import { CategoryBars } from './category-bars';
import { RangedChart } from './ranged-chart';
import { SeriesList, ValueRow } from './series-list';

const OPTIONS = TOTALS.map((value) => ({ value, label: TOTAL_LABELS[value] }));

export function OverviewScreen(): ReactNode {
  const [range, setRange] = useState<TimeRange>('3 months');
  const query = useQuery(observeTraining, range, useToday());
  return (
    <Screen title="Weekly overview">
      <Loaded query={query}>
        {(training) =>
          training ? (
            <Weeks training={training} onRange={setRange} />
          ) : (
            <Scroll>
              <EmptyState
                icon={ChartColumn}
                title="No weeks to compare yet"
                message="Finish a workout, and each week’s sets, reps, hold time and volume add up here."
              />
            </Scroll>
          )
        }
      </Loaded>
    </Screen>
  );
}

interface WeeksProps {
  training: Training;
  onRange: (range: TimeRange) => void;
}

function Weeks({ training, onRange }: WeeksProps): ReactNode {
  const catalogue = useCatalogue();
  const format = useFormat();
  const Choice = useIsCramped() ? ChipChoice : Segmented;
  const [total, setTotal] = useState<Total>('sets');
  const { range, today } = training;
  const overview = useMemo(
    () => overviewOf(training, catalogue, format),
    [training, catalogue, format],
  );
  const series = useMemo(
    () => overviewSeries(overview, total, today, format),
    [overview, total, today, format],
  );
  const { setsByCategory, workoutsWithoutBodyWeight } = overview;

  return (
    <SeriesList
      series={series}
      heading="Weeks"
      renderRow={(row) => (
        <ValueRow {...row}>
          {row.datum.totals.sets > 0 && (
            <CategoryBars sets={row.datum.setsByCategory} style={styles.inRow} />
          )}
        </ValueRow>
      )}
    >
      <Choice label="Total" options={OPTIONS} value={total} onChange={setTotal} />
      <RangedChart series={series} kind="bar" range={range} onRange={onRange} />
      {total === 'volume' && workoutsWithoutBodyWeight > 0 && (
        <BodyWeightNotice workouts={workoutsWithoutBodyWeight} affects="volume" />
      )}
      {series.data.length > 0 && (
        <Section title={`Sets by category, ${range === 'All' ? 'all time' : range}`}>
          <Card>
            <CategoryBars sets={setsByCategory} />
            <Text variant="detail">{describeBalance(setsByCategory, format)}</Text>
          </Card>
        </Section>
      )}
    </SeriesList>
  );
}

const styles = StyleSheet.create({ inRow: { padding: space.md } });
