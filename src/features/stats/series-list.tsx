import type { ReactNode } from 'react';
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

/** A chart screen's content: the chart, and beneath it every one of its values, newest first. */
export function SeriesList<Item extends Datum>({
  series,
  heading,
  renderRow = (props) => <ValueRow {...props} />,
  children,
}: SeriesListProps<Item>): ReactNode {
  return (
    <TextList
      initialNumToRender={5}
      data={[...series.data].reverse()}
      keyExtractor={({ key }) => key}
      renderItem={({ item }) => <>{renderRow({ datum: item, reading: series.describe(item) })}</>}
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
