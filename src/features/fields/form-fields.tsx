import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { flipSign, type Quantity } from '../../domain/units/quantities';
import { Button } from '../../ui/button';
import { TextField, type TextFieldProps } from '../../ui/text-field';
import { useFormat } from '../app-state/hooks';
import { quantityRule, type FieldRule } from './rules';

interface FormFieldProps<Values extends FieldValues> extends Omit<TextFieldProps, 'onBlur'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  rule?: FieldRule;
  onBlur?: () => void;
  /** Adds a button that flips the sign. */
  signed?: boolean;
}

/** A text field of a react-hook-form form, with its error beneath it. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  rule,
  onBlur,
  signed,
  ...props
}: FormFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name, rules: { validate: rule } });
  const { ref, value, onChange } = field;
  return (
    <TextField
      trailing={
        signed && (
          <Button
            label="±"
            aria-label={`Flip the sign of ${props.label}`}
            small
            onPress={() => onChange(flipSign(value))}
          />
        )
      }
      {...props}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={() => {
        field.onBlur();
        onBlur?.();
      }}
    />
  );
}

interface NumberFormFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  quantity: Quantity;
  required?: boolean;
}

/** The form holds its text: fill it with `writeQuantity` and read it with `readQuantity`. */
export function NumberFormField<Values extends FieldValues>({
  quantity,
  required = false,
  rule,
  ...props
}: NumberFormFieldProps<Values>): ReactNode {
  const inRange = quantityRule(quantity, useFormat(), required);
  return (
    <FormField
      selectTextOnFocus
      inputMode={quantity.whole ? 'numeric' : 'decimal'}
      returnKeyType="done"
      signed={quantity.min < 0}
      rule={(text) => inRange(text) ?? rule?.(text)}
      {...props}
    />
  );
}
