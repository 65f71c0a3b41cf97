import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { notePressed } from './focus';
import type { ViewHandle } from './scroll';
import { acceptTap, noteTouch, type TapKind } from './second-tap';
import { TOUCH_TARGET } from './tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'onPressOut'> {
  style?: ViewProps['style'];
  /** May be asynchronous. It reports its own failure, as `useRun` does. */
  onPress: () => unknown;
  tapKind?: TapKind;
}

const TOGGLES = ['checkbox', 'radio', 'switch', 'tab'];

/** The base of every control: large enough for a thumb, and it shows that it is pressed. */
export function Touchable({
  style,
  onPress,
  tapKind,
  role = 'button',
  ...props
}: TouchableProps): ReactNode {
  // A style function would also have it render for each change of hover and focus.
  const [pressed, setPressed] = useState(false);
  return (
    <Pressable
      {...props}
      role={role}
      onPress={(event) => {
        if (!acceptTap(event, tapKind)) return;
        notePressed(event.currentTarget as ViewHandle);
        onPress();
      }}
      onPressIn={(event) => {
        noteTouch(event);
        setPressed(true);
        props.onPressIn?.(event);
      }}
      onPressOut={() => setPressed(false)}
      // Pressable answers Space only for a button.
      onKeyDown={(event) => {
        if (event.nativeEvent.key !== ' ' || !TOGGLES.includes(role) || props.disabled) return;
        event.preventDefault();
        onPress();
      }}
      style={[styles.target, style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
