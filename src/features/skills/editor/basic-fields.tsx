import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { Skill } from '../../../domain/catalogue/types';
import { MAX_NOTES_LENGTH } from '../../../domain/limits';
import { describeNameClash } from '../../../domain/skills/edit-skill';
import { ChipChoice } from '../../../ui/choices';
import { useCatalogue } from '../../app-state/hooks';
import { CATEGORY_OPTIONS } from '../../exercises/category-filter';
import { Labelled } from '../../exercises/editor/labelled';
import { FormField } from '../../fields/form-fields';
import { nameRule } from '../../fields/rules';
import { PhotoField } from '../../photos/photo-field';

interface BasicFieldsProps {
  control: Control<Skill>;
  skillId: string;
}

export function BasicFields({ control, skillId }: BasicFieldsProps): ReactNode {
  const { skills } = useCatalogue();
  const { value: category, onChange: setCategory } = useController({
    control,
    name: 'category',
  }).field;
  const { value: photo, onChange: setPhoto } = useController({ control, name: 'imageUri' }).field;
  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Name"
        placeholder="Such as Victorian cross"
        rule={(name) => nameRule(name) ?? describeNameClash(name, skillId, skills)}
      />
      <Labelled label="Category">
        <ChipChoice
          label="Category"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={setCategory}
        />
      </Labelled>
      <FormField
        control={control}
        name="explanation"
        label="Explanation"
        placeholder="What it is, and how the steps lead to it"
        multiline
        maxLength={MAX_NOTES_LENGTH}
        style={styles.explanation}
      />
      <PhotoField value={photo} onChange={setPhoto} />
    </>
  );
}

const styles = StyleSheet.create({ explanation: { minHeight: 120 } });
