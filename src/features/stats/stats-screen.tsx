import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { observeCharted } from '../../data/stats';
import { chartVariation, type Choices } from '../../domain/stats/variation-chart';
import { Screen } from '../../ui/screen';
import { Scroll } from '../../ui/scroll';
import { Segmented } from '../../ui/segmented';
import { useCatalogue, useFormat, useToday } from '../app-state/hooks';
import { Loaded } from '../app-state/loaded';
import { useQuery } from '../app-state/use-query';
import { MoreProgress } from './more-progress';
import { TooFewSessions } from './no-chart';
import { VariationChoice } from './variation-choice';
import { VariationStats } from './variation-stats';

const KINDS = [
  { value: 'line', label: 'Line' },
  { value: 'bar', label: 'Bar' },
] as const;

export function StatsScreen({ variationId }: { variationId?: string }): ReactNode {
  const catalogue = useCatalogue();
  const format = useFormat();
  const today = useToday();
  const query = useQuery(observeCharted, variationId ?? null);
  const [chosen, setChosen] = useState<Partial<Choices>>({});
  const choose = (choice: Partial<Choices>): void => setChosen({ ...chosen, ...choice });

  const charted = query.data;
  const chart = useMemo(() => {
    if (!charted) return null;
    const movement = catalogue.movement(charted.variationId);
    return chartVariation(charted.points, chosen, { movement, today, format });
  }, [charted, chosen, catalogue, today, format]);

  return (
    <Screen
      title="Stats"
      actions={
        chart?.lack === null && (
          <View style={styles.kinds}>
            <Segmented
              label="Chart"
              options={KINDS}
              value={chart.kind}
              onChange={(kind) => choose({ kind })}
            />
          </View>
        )
      }
    >
      <Loaded query={query}>
        {() =>
          chart ? (
            <VariationStats chart={chart} onChoose={choose} />
          ) : (
            <Scroll>
              <VariationChoice />
              <TooFewSessions />
              <MoreProgress />
            </Scroll>
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ kinds: { minWidth: 120 } });
