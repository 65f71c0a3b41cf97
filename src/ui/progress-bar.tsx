import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from './theme';
import { radius } from './tokens';

interface ProgressBarProps {
  /** From 0 to `parts`. */
  value: number;
  /** More than one draws that many separate steps. */
  parts?: number;
}

/** Decoration: the text beside it gives the numbers. */
export function ProgressBar({ value, parts = 1 }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      {Array.from({ length: parts }, (_, part) => (
        <View key={part} style={styles.track}>
          {value > part && (
            <View style={[styles.fill, { width: `${Math.min(1, value - part) * 100}%` }]} />
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { flexDirection: 'row', gap: 3, marginTop: 6 },
  track: { flex: 1, height: 5, borderRadius: radius.round, backgroundColor: colours.line },
  fill: { height: 5, borderRadius: radius.round, backgroundColor: colours.accentInk },
}));
