import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_MS } from './second-tap';

/** Covers its parent for a moment, so that a double tap cannot press what its first half brought up. */
export function DoubleTapGuard(): ReactNode {
  const [guarding, setGuarding] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setGuarding(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return guarding && <View collapsable={false} style={[StyleSheet.absoluteFill, styles.guard]} />;
}

const styles = StyleSheet.create({ guard: { zIndex: 2 } });
