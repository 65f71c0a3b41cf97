import { createContext, use, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { Tone } from './colours';
import { themedStyles } from './theme';
import { TEXT_SCALE_LIMIT, typeScale } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  centred?: boolean;
}

const PinnedContext = createContext(false);

/** Around what stays put while the content scrolls. Its text grows less with the phone's setting. */
export function Pinned({ children }: { children: ReactNode }): ReactNode {
  return <PinnedContext value>{children}</PinnedContext>;
}

/** So that no line begins with the dot between two facts. */
const withDotsBound = (words: ReactNode): ReactNode =>
  typeof words === 'string' ? words.replaceAll(' · ', '\u00A0· ') : words;

export function Text({
  variant = 'body',
  tone = 'text',
  centred,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const tones = useTones();
  const size = variant === 'display' || variant === 'title' ? variant : 'content';
  const limit = TEXT_SCALE_LIMIT[use(PinnedContext) ? 'pinned' : size];
  return (
    <NativeText
      maxFontSizeMultiplier={limit}
      {...props}
      style={[styles.base, styles[variant], tones[tone], centred && styles.centred, style]}
    >
      {withDotsBound(children)}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  // Static, as a browser gives each positioned element a layer to paint and to test for touches.
  base: { fontVariant: ['tabular-nums'], flexShrink: 1, position: 'static' },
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
