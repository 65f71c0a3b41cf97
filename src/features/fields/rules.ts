import type { Format } from '../../domain/format/format';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { describeRange, readQuantity, type Quantity } from '../../domain/units/quantities';

/** Says what is wrong with a field's text, if anything. */
export type FieldRule = (text: string) => string | undefined;

export const nameRule: FieldRule = (text) => {
  const { length } = [...text.trim()];
  if (length === 0) return 'Enter a name.';
  return length > MAX_NAME_LENGTH ? `Use at most ${MAX_NAME_LENGTH} characters.` : undefined;
};

export function quantityRule(quantity: Quantity, format: Format, required: boolean): FieldRule {
  return (text) => {
    const { value, error } = readQuantity(text, quantity, format);
    return required && value === null ? describeRange(quantity, format) : error;
  };
}
