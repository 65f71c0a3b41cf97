import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconShape } from './icon';
import { Text } from './text';
import { themedStyles } from './theme';
import { radius, space } from './tokens';

interface BadgeProps {
  label: string;
  tone?: 'muted' | 'accentInk' | 'record' | 'danger';
  icon?: IconShape;
  /** Takes the icon's place. */
  leading?: ReactNode;
}

export function Badge({ label, tone = 'muted', icon, leading }: BadgeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[tone]]}>
      {icon ? <Icon shape={icon} tone={tone} size={13} /> : leading}
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.field,
  },
  muted: { backgroundColor: colours.field },
  accentInk: { backgroundColor: colours.accentSoft },
  record: { backgroundColor: colours.recordSoft },
  danger: { backgroundColor: colours.dangerSoft },
}));
