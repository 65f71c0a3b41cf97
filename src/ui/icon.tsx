import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from './colours';
import { useTheme } from './theme';

export type IconShape = LucideIcon;

interface IconProps {
  shape: IconShape;
  tone?: Tone;
  size?: number;
}

/** Always decoration: the control or text beside it carries the name. */
export const Icon = memo(function Icon({
  shape: Shape,
  tone = 'text',
  size = 20,
}: IconProps): ReactNode {
  const { colours } = useTheme();
  return <Shape aria-hidden color={colours[tone]} size={size} style={styles.icon} />;
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
