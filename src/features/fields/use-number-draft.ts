import { useRef, useState } from 'react';
import { readQuantity, writeQuantity, type Quantity } from '../../domain/units/quantities';
import type { InputProps } from '../../ui/text-field';
import { useFormat } from '../app-state/hooks';

interface NumberDraftOptions {
  value: number | null;
  quantity: Quantity;
  onChange: (value: number | null) => unknown;
  onError: (message: string | undefined) => void;
  /** Given when the field may not be left empty or at 0, and shown if it is. */
  emptyError?: string;
}

interface NumberDraft {
  text: string;
  type: (text: string) => void;
  /** Shows the stored value again, for when something else is about to change it. */
  drop: () => void;
  inputProps: InputProps;
}

/** Stores a number as it is typed. Text that is refused puts back the value from before the edit. */
export function useNumberDraft({
  value,
  quantity,
  onChange,
  onError,
  emptyError,
}: NumberDraftOptions): NumberDraft {
  const format = useFormat();
  const [draft, setDraft] = useState<string | null>(null);
  const before = useRef(value);
  const plus = quantity.min < 0 && (value ?? 0) > 0 ? '+' : '';
  const text = draft ?? plus + writeQuantity(value, quantity, format);

  function type(typed: string): void {
    if (draft === null) before.current = value;
    const reading = readQuantity(typed, quantity, format);
    setDraft(typed);
    onError(reading.error);
    onChange(reading.error || (emptyError && !reading.value) ? before.current : reading.value);
  }

  function leave(): void {
    const reading = readQuantity(text, quantity, format);
    if (!reading.error && !reading.value && emptyError) onError(emptyError);
    setDraft(null);
  }

  return {
    text,
    type,
    drop() {
      setDraft(null);
      onError(undefined);
    },
    inputProps: {
      value: text,
      onChangeText: type,
      onBlur: leave,
      inputMode: quantity.whole ? 'numeric' : 'decimal',
      returnKeyType: 'done',
      selectTextOnFocus: true,
      maxLength: 9,
    },
  };
}
