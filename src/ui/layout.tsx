import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { space, TEXT_SCALE_LIMIT } from './tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({ gap, grow, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[gap && gaps[gap], grow && styles.grow, style]} />;
}

export function Row({
  gap = 'sm',
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactNode {
  return <Stack {...props} gap={gap} style={[styles.row, wrap && styles.wrap, style]} />;
}

/** How much larger than usual the content's text is drawn. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, TEXT_SCALE_LIMIT.content);
}

/** True on a small phone or with large text, where what stands side by side has to stack. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 350;
}

/** False where text is so large that a picture between it and a control would break its words. */
export function useHasRoomForPicture(): boolean {
  return useWindowDimensions().width / useTextScale() >= 240;
}

const gaps = StyleSheet.create({
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  xl: { gap: space.xl },
  xxl: { gap: space.xxl },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
