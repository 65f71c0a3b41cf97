import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FLOATING_CLEARANCE, space } from './tokens';

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: FLOATING_CLEARANCE },
  gap: { height: space.sm },
});

/** What makes `List` and `TextList` look and behave alike. */
export const LIST_BASICS = {
  tabIndex: 0,
  keyboardShouldPersistTaps: 'handled',
  onScrollBeginDrag: (): void => Keyboard.dismiss(),
  ItemSeparatorComponent: (): ReactNode => <View style={styles.gap} />,
  contentContainerStyle: styles.content,
} as const;
