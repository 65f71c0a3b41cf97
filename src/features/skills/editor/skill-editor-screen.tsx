import { useState, type ReactNode } from 'react';
import { Controller, useForm, type Control } from 'react-hook-form';
import { saveSkill } from '../../../actions/skills/edit-skills';
import { CATEGORY_LABELS } from '../../../domain/catalogue/labels';
import { CATEGORIES, type Skill } from '../../../domain/catalogue/types';
import { MAX_NOTES_LENGTH } from '../../../domain/limits';
import { duplicateSkill, newSkill, type SkillDraft } from '../../../domain/skills/edit-skill';
import { Button } from '../../../ui/button';
import { ChipChoice } from '../../../ui/choices';
import { Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { useCatalogue, useServices } from '../../app-state/hooks';
import { useOnceAtATime } from '../../app-state/use-once-at-a-time';
import { useRun } from '../../app-state/use-run';
import { FormField } from '../../fields/form-fields';
import { nameRule } from '../../fields/rules';
import { useAppNavigation } from '../../navigation/routes';
import { useUnsavedGuard } from '../../navigation/use-unsaved-guard';
import { PhotoField } from '../../photos/photo-field';
import type { SkillRoutes } from '../routes';
import { PrerequisitesField } from './prerequisites-field';
import { StepsField } from './steps-field';

const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value] }));

export function SkillEditorScreen({ skillId, duplicate }: SkillRoutes['SkillEditor']): ReactNode {
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  const { newId } = useServices();
  const run = useRun();
  const [draft] = useState((): SkillDraft => {
    const stored = skillId === undefined ? undefined : catalogue.findSkill(skillId);
    if (!stored) return { skill: newSkill(newId()) };
    return duplicate ? duplicateSkill(stored, newId) : { skill: stored };
  });
  const isNew = draft.skill.id !== skillId;
  const { control, handleSubmit, getValues, formState } = useForm({ defaultValues: draft.skill });
  const release = useUnsavedGuard(formState.isDirty);

  const save = useOnceAtATime(
    handleSubmit(async ({ name, explanation, ...rest }) => {
      const skill = { ...rest, name: name.trim(), explanation: explanation.trim() };
      if (!(await run(saveSkill, { ...draft, skill })).ok) return;
      release();
      if (isNew) navigation.replace('SkillDetail', { skillId: skill.id });
      else navigation.goBack();
    }),
  );

  const stepsError = formState.errors.steps?.message;
  return (
    <Screen
      title={isNew ? 'New skill' : 'Edit skill'}
      actions={
        <Button
          label="Save"
          kind="primary"
          small
          onPress={() => navigation.isFocused() && save()}
        />
      }
      footer={stepsError && <Notice error message={stepsError} />}
    >
      <StepsField
        control={control}
        header={<Basics control={control} />}
        footer={<PrerequisitesField control={control} getSkill={getValues} />}
      />
    </Screen>
  );
}

function Basics({ control }: { control: Control<Skill> }): ReactNode {
  return (
    <>
      <FormField control={control} name="name" label="Name" rule={nameRule} />
      <Controller
        control={control}
        name="category"
        render={({ field: { value, onChange } }) => (
          <Stack>
            <Text variant="label" tone="muted" aria-hidden>
              Category
            </Text>
            <ChipChoice
              label="Category"
              options={CATEGORY_OPTIONS}
              value={value}
              onChange={onChange}
            />
          </Stack>
        )}
      />
      <FormField
        control={control}
        name="explanation"
        label="Explanation"
        multiline
        maxLength={MAX_NOTES_LENGTH}
      />
      <Controller
        control={control}
        name="imageUri"
        render={({ field: { value, onChange } }) => (
          <PhotoField value={value} onChange={onChange} />
        )}
      />
    </>
  );
}
