import { memo, useDeferredValue, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Datum, Reading, Series } from '../../domain/stats/series';
import { factLine } from '../../domain/words';
import { RowGroup } from '../../ui/card';
import { Row, Stack, useIsCramped } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { TextList } from '../../ui/text-list';
import { space } from '../../ui/tokens';
import { MarkLegend } from './chart/marks';
import { useOpenWorkouts } from './use-open-workouts';

interface ValueRowProps {
  datum: Datum;
  reading: Reading;
  /** By default it opens the datum's workout. */
  onPress?: () => unknown;
  action?: ReactNode;
  /** Goes beneath the row, in its card. */
  children?: ReactNode;
}

export function ValueRow({ datum, reading, children, ...row }: ValueRowProps): ReactNode {
  const openWorkouts = useOpenWorkouts();
  const cramped = useIsCramped();
  const value = (
    <Stack style={!cramped && styles.value}>
      <Text variant="strong" tone={datum.record ? 'record' : 'text'}>
        {reading.value}
      </Text>
      <Row wrap>
        <MarkLegend data={[{ record: datum.record, assisted: datum.assisted }]} />
      </Row>
    </Stack>
  );
  return (
    <RowGroup>
      <ListRow
        title={reading.when}
        detail={factLine(reading.detail, reading.more)}
        trailing={!cramped && value}
        onPress={datum.workouts?.length ? () => openWorkouts(datum, reading) : undefined}
        {...row}
      >
        {cramped && value}
      </ListRow>
      {children}
    </RowGroup>
  );
}

interface SeriesListProps<Item extends Datum> {
  series: Series<Item>;
  /** Above the values. */
  heading: string;
  renderRow?: (props: { datum: Item; reading: Reading }) => ReactNode;
  /** The chart and its controls. */
  children: ReactNode;
}

interface ListedProps<Item extends Datum> extends Pick<
  SeriesListProps<Item>,
  'series' | 'renderRow'
> {
  datum: Item;
}

const Listed = memo(function Listed({ series, datum, renderRow }: ListedProps<Datum>): ReactNode {
  const row = { datum, reading: series.describe(datum) };
  return renderRow ? renderRow(row) : <ValueRow {...row} />;
}) as <Item extends Datum>(props: ListedProps<Item>) => ReactNode;

/** A chart screen's content: the chart, and beneath it every one of its values, newest first. */
export function SeriesList<Item extends Datum>({
  series,
  heading,
  renderRow,
  children,
}: SeriesListProps<Item>): ReactNode {
  // The values follow in a background render, so that the chart does not wait for them.
  const listed = useDeferredValue(series, { ...series, data: [] });
  const data = useMemo(() => [...listed.data].reverse(), [listed]);
  return (
    <TextList
      initialNumToRender={5}
      data={data}
      keyExtractor={({ key }) => key}
      renderItem={({ item }) => <Listed series={listed} datum={item} renderRow={renderRow} />}
      ListHeaderComponent={
        <Stack gap="md" style={styles.header}>
          {children}
          {series.data.length > 0 && <Section title={heading} />}
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.sm },
  value: { alignItems: 'flex-end' },
});
