import { use, useEffect, useImperativeHandle, useRef } from 'react';
import type { ComponentRef, ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { noteFieldFocused } from './focus';
import { KeyboardMayCover } from './keyboard-may-cover';
import { Labelled } from './labelled';
import { Row } from './layout';
import { TypingInSheet } from './sheets/typing-in-sheet';
import { themedStyles, useTheme } from './theme';
import { radius, space, TEXT_SCALE_LIMIT, typeScale } from './tokens';

export type InputHandle = ComponentRef<typeof TextInput>;

export interface InputProps extends TextInputProps {
  ref?: Ref<InputHandle>;
  invalid?: boolean;
}

/** Android raises no keyboard for a field whose sheet does not have the window's focus yet. */
const SHEET_OPENING_MS = 200;

/** A bare field. It needs an `aria-label`. */
export function Input({ ref, invalid, autoFocus, style, ...props }: InputProps): ReactNode {
  const onTyping = use(TypingInSheet);
  // The preview has no keyboard, so nothing else would show that one covers this field.
  if (use(KeyboardMayCover)) throw new Error('A field needs a Screen with avoidsKeyboard.');
  const input = useRef<InputHandle>(null);
  useImperativeHandle<InputHandle | null, InputHandle | null>(ref, () => input.current, []);

  const focusesLate = autoFocus && onTyping !== null;
  useEffect(() => {
    if (!focusesLate) return;
    const timer = setTimeout(() => input.current?.focus(), SHEET_OPENING_MS);
    return () => clearTimeout(timer);
  }, [focusesLate]);

  const styles = useStyles();
  const { colours, dark } = useTheme();
  return (
    <TextInput
      maxFontSizeMultiplier={TEXT_SCALE_LIMIT.content}
      placeholderTextColor={colours.muted}
      disableFullscreenUI
      keyboardAppearance={dark ? 'dark' : 'light'}
      {...props}
      ref={input}
      autoFocus={autoFocus && !focusesLate}
      onFocus={(event) => {
        noteFieldFocused();
        props.onFocus?.(event);
      }}
      onChange={onTyping ?? undefined}
      style={[styles.input, props.multiline && styles.multiline, style, invalid && styles.invalid]}
    />
  );
}

export interface TextFieldProps extends InputProps {
  label: string;
  hint?: string;
  error?: string;
  /** Stands beside the field, such as a button. */
  trailing?: ReactNode;
  /** Shares a `Row` evenly with its neighbours. */
  grow?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  grow,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <Labelled label={label} hint={hint} error={error} style={grow && styles.grow}>
      <Row>
        <Input aria-label={label} accessibilityHint={error ?? hint} invalid={!!error} {...props} />
        {trailing}
      </Row>
    </Labelled>
  );
}

const useStyles = themedStyles((colours) => ({
  grow: { flexGrow: 1, flexBasis: 0, minWidth: 88, alignSelf: 'flex-start' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colours.field,
    color: colours.text,
    fontSize: typeScale.body.fontSize,
    fontVariant: ['tabular-nums'],
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  invalid: { borderColor: colours.danger },
}));
