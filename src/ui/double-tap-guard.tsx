import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { coveredSpot } from './second-tap';
import { TOUCH_TARGET } from './tokens';

/**
 * Covers the spot of the last tap for a moment, since a text field takes a tap without asking.
 * It goes last in the app's window and in each `Modal`.
 */
export function DoubleTapGuard(): ReactNode {
  const spot = useStore(coveredSpot);
  if (!spot) return null;
  const place = { left: spot.pageX - TOUCH_TARGET / 2, top: spot.pageY - TOUCH_TARGET / 2 };
  return (
    <View style={[StyleSheet.absoluteFill, styles.window]}>
      <View collapsable={false} style={[styles.cover, place]} />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden', pointerEvents: 'box-none' },
  cover: { position: 'absolute', width: TOUCH_TARGET, height: TOUCH_TARGET },
});
