import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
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
  uncheckedIcon = Check,
}: CheckboxProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={onToggle}
      style={[styles.box, inviting && styles.inviting, checked && styles.checked]}
    >
      <Icon shape={checked ? Check : uncheckedIcon} tone={checked ? 'onAccent' : 'muted'} />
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
  inviting: { borderColor: colours.accentInk, borderStyle: 'dashed' },
  checked: { backgroundColor: colours.accent, borderColor: colours.accentInk },
}));
