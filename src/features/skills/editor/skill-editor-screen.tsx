import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { saveSkill } from '../../../actions/skills/edit-skills';
import { duplicateSkill, newSkill, type SkillDraft } from '../../../domain/skills/edit-skill';
import { SaveButton } from '../../../ui/header-buttons';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { useCatalogue, useServices } from '../../app-state/hooks';
import { useOnceAtATime } from '../../app-state/use-once-at-a-time';
import { useRun } from '../../app-state/use-run';
import { useAppNavigation } from '../../navigation/routes';
import { useUnsavedGuard } from '../../navigation/use-unsaved-guard';
import type { SkillRoutes } from '../routes';
import { BasicFields } from './basic-fields';
import { PrerequisitesField } from './prerequisites-field';
import { StepsField } from './steps-field';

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
      avoidsKeyboard
      title={isNew ? 'New skill' : 'Edit skill'}
      actions={<SaveButton onPress={() => navigation.isFocused() && save()} />}
      footer={stepsError && <Notice error message={stepsError} />}
    >
      <StepsField
        control={control}
        header={<BasicFields control={control} skillId={draft.skill.id} />}
        footer={<PrerequisitesField control={control} getSkill={getValues} />}
      />
    </Screen>
  );
}
