import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Movement } from '../../domain/catalogue/catalogue';
import { Text } from '../../ui/text';
import { TOUCH_TARGET, typeScale } from '../../ui/tokens';
import { useFormat } from '../app-state/hooks';

/** A row's numbers stop growing here, which still lets three digits and a half fit their field. */
export const LARGEST_NUMBER_SCALE = 1.3;

/** Shared by the headings and the rows. When cramped, Set and Previous get a line of their own. */
export const columns = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  lead: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  mark: { width: 28 },
  previous: { flex: 1, alignItems: 'center' },
  weight: { width: 62, flexGrow: 0, flexShrink: 0, flexBasis: 62 },
  wideWeight: { flexGrow: 1 },
  amount: { width: 3 * TOUCH_TARGET },
  done: { width: TOUCH_TARGET },
  number: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 0,
    paddingVertical: 0,
    textAlign: 'center',
    fontSize: typeScale.figure.fontSize,
    fontWeight: typeScale.figure.fontWeight,
  },
  longNumber: { fontSize: 15 },
  bare: { backgroundColor: 'transparent' },
});

interface ColumnHeadingsProps {
  movement: Movement;
  cramped: boolean;
}

export const ColumnHeadings = memo(function ColumnHeadings({
  movement,
  cramped,
}: ColumnHeadingsProps): ReactNode {
  const { unit } = useFormat();
  const { exercise, variation } = movement;
  const amount = exercise.type === 'hold' ? 'SECONDS' : 'REPS';
  const heading = {
    variant: 'caption',
    tone: 'muted',
    centred: true,
    maxFontSizeMultiplier: LARGEST_NUMBER_SCALE,
  } as const;
  return (
    <View aria-hidden style={columns.line}>
      {!cramped && (
        <View style={columns.lead}>
          <Text {...heading} style={[styles.heading, columns.mark]}>
            SET
          </Text>
          <Text {...heading} numberOfLines={1} style={[styles.heading, styles.previous]}>
            PREVIOUS
          </Text>
        </View>
      )}
      <Text {...heading} style={[styles.heading, columns.weight, cramped && columns.wideWeight]}>
        {`${exercise.usesBodyWeight ? '± ' : ''}${unit.toUpperCase()}`}
      </Text>
      <Text {...heading} style={[styles.heading, columns.amount]}>
        {variation.perSide ? `${amount} PER SIDE` : amount}
      </Text>
      <View style={columns.done} />
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { fontSize: 11 },
  // The word is wider than its column on a 360 pt phone, where its neighbours have room to spare.
  previous: { flex: 1, marginHorizontal: -14 },
});
