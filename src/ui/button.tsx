import type { ReactNode } from 'react';
import type { Tone } from './colours';
import { Icon, type IconShape } from './icon';
import { Text } from './text';
import { themedStyles } from './theme';
import { radius, space } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

/** A screen has at most one `primary` button. */
export type ButtonKind = 'primary' | 'secondary' | 'quiet' | 'danger';

const TONES: Record<ButtonKind, Tone> = {
  primary: 'onAccent',
  secondary: 'text',
  quiet: 'muted',
  danger: 'danger',
};

interface ButtonProps extends TouchableProps {
  label: string;
  kind?: ButtonKind;
  icon?: IconShape;
  tone?: Tone;
  small?: boolean;
  /** Takes half of a wrapping `Row`, or a line of its own where its label needs more. */
  grow?: boolean;
}

export function Button({
  label,
  kind = 'secondary',
  icon,
  tone = TONES[kind],
  small,
  grow,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      style={[styles.button, styles[kind], !small && styles.large, grow && styles.grow, style]}
    >
      {icon && <Icon shape={icon} tone={tone} size={small ? 18 : 20} />}
      <Text variant={small ? 'label' : 'strong'} tone={tone} centred>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  label: string;
  icon: IconShape;
  tone?: Tone;
}

export function IconButton({
  label,
  icon,
  tone = 'muted',
  style,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...props} aria-label={label} style={[styles.iconButton, style]}>
      <Icon shape={icon} tone={tone} size={22} />
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
  large: { minHeight: 52, gap: space.sm, borderRadius: radius.button },
  grow: { flexGrow: 1, minWidth: '48.4%' },
  primary: { backgroundColor: colours.accent },
  secondary: { backgroundColor: colours.field },
  quiet: {},
  danger: { backgroundColor: colours.dangerSoft },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.field },
}));
