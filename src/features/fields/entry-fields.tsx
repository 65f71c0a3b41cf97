import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { CATEGORY_LABELS } from '../../domain/catalogue/labels';
import type { Category } from '../../domain/catalogue/types';
import { MAX_NOTES_LENGTH } from '../../domain/limits';
import { ChipChoice, optionsOf } from '../../ui/choices';
import { Labelled } from '../../ui/labelled';
import { FormField } from './form-fields';

// What the editors of an exercise and of a skill have in common.

interface FieldProps<Values extends FieldValues, Value> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
}

const CATEGORIES = optionsOf(CATEGORY_LABELS);

export function CategoryField<Values extends FieldValues>(
  props: FieldProps<Values, Category>,
): ReactNode {
  const { value, onChange } = useController(props).field;
  return (
    <Labelled label="Category">
      <ChipChoice label="Category" options={CATEGORIES} value={value} onChange={onChange} />
    </Labelled>
  );
}

export function ExplanationField<Values extends FieldValues>(
  props: FieldProps<Values, string> & { placeholder: string },
): ReactNode {
  return (
    <FormField
      {...props}
      label="Explanation"
      multiline
      maxLength={MAX_NOTES_LENGTH}
      style={styles.explanation}
    />
  );
}

const styles = StyleSheet.create({ explanation: { minHeight: 120 } });
