import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { Tone } from './colours';
import { themedStyles } from './theme';
import { typeScale } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  centred,
  style,
  ...props
}: TextProps): ReactNode {
  const tones = useTones();
  return (
    <NativeText
      {...props}
      style={[styles.base, styles[variant], tones[tone], centred && styles.centred, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  base: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  centred: { textAlign: 'center' },
});

const useTones = themedStyles((colours) => ({
  text: { color: colours.text },
  muted: { color: colours.muted },
  accentInk: { color: colours.accentInk },
  onAccent: { color: colours.onAccent },
  record: { color: colours.record },
  danger: { color: colours.danger },
}));
