import type { ReactNode } from 'react';
import { type Control } from 'react-hook-form';
import type { Skill } from '../../../domain/catalogue/types';
import { describeNameClash } from '../../../domain/skills/edit-skill';
import { useCatalogue } from '../../app-state/hooks';
import { CategoryField, ExplanationField } from '../../fields/entry-fields';
import { FormField } from '../../fields/form-fields';
import { nameRule } from '../../fields/rules';
import { PhotoField } from '../../photos/photo-field';

interface BasicFieldsProps {
  control: Control<Skill>;
  skillId: string;
}

export function BasicFields({ control, skillId }: BasicFieldsProps): ReactNode {
  const { skills } = useCatalogue();
  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Name"
        placeholder="Such as Victorian cross"
        rule={(name) => nameRule(name) ?? describeNameClash(name, skillId, skills)}
      />
      <CategoryField control={control} name="category" />
      <ExplanationField
        control={control}
        name="explanation"
        placeholder="What it is, and how the steps lead to it"
      />
      <PhotoField control={control} name="imageUri" />
    </>
  );
}
