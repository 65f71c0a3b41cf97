import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconShape } from './icon';
import { themedStyles } from './theme';
import { radius } from './tokens';
import { Touchable } from './touchable';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onToggle: () => unknown;
  /** Outlines the one that is to be ticked next. */
  inviting?: boolean;
  uncheckedIcon?: IconShape;
}

export function Checkbox({
  label,
  checked,
  onToggle,
  inviting,
  uncheckedIcon,
}: CheckboxProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      tapKind="tick"
      aria-label={label}
      aria-checked={checked}
      onPress={onToggle}
      style={[styles.box, inviting && styles.inviting, checked && styles.checked]}
    >
      {uncheckedIcon && !checked ? (
        <Icon shape={uncheckedIcon} tone="muted" />
      ) : (
        <View style={[styles.tick, checked && styles.tickOnAccent]} />
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: colours.field,
    backgroundColor: colours.field,
  },
  // Two sides of a box, since a workout has dozens of these and an icon costs several views.
  tick: {
    width: 15,
    height: 8,
    marginTop: -4,
    borderLeftWidth: 2,
    borderBottomWidth: 2,
    borderRadius: 1,
    borderColor: colours.muted,
    transform: [{ rotate: '-45deg' }],
  },
  tickOnAccent: { borderColor: colours.onAccent },
  inviting: { borderColor: colours.accentInk, borderStyle: 'dashed' },
  checked: { backgroundColor: colours.accent, borderColor: colours.accentInk },
}));
