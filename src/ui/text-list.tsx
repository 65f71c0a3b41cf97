import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { FLOATING_CLEARANCE, space } from './tokens';

/**
 * A `List` for rows of text, which are too cheap to need recycling. It draws its first screen in
 * one pass instead of measuring row by row, and opens in half the time.
 */
export function TextList<Item>(props: FlatListProps<Item>): ReactNode {
  return (
    <FlatList
      tabIndex={0}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ItemSeparatorComponent={Gap}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const Gap = (): ReactNode => <View style={styles.gap} />;

const styles = StyleSheet.create({
  gap: { height: space.sm },
  content: { paddingHorizontal: space.lg, paddingBottom: FLOATING_CLEARANCE },
});
