import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { AppContext } from '../../../actions/context';
import type { ExerciseDraft } from '../../../domain/catalogue/drafts';
import { exerciseNameClash } from '../../../domain/catalogue/names';
import type { Exercise } from '../../../domain/catalogue/types';
import { useCatalogue } from '../../app-state/hooks';
import { useRun } from '../../app-state/use-run';
import { CategoryField, ExplanationField } from '../../fields/entry-fields';
import { FormField } from '../../fields/form-fields';
import { nameRule } from '../../fields/rules';
import { useUnsavedGuard } from '../../navigation/use-unsaved-guard';
import { PhotoField } from '../../photos/photo-field';
import { EditorScreen } from './editor-screen';
import { toDraft, toValues } from './exercise-values';
import { GuideFields } from './guide-fields';
import { KindFields } from './kind-fields';

interface ExerciseFormProps<Result> {
  subtitle?: string;
  start: ExerciseDraft;
  /** The exercise as it is stored, unless it is new. */
  saved?: Exercise;
  action: (app: AppContext, draft: ExerciseDraft) => Promise<Result>;
  /** Leaves the screen. */
  onSaved: (result: Result) => void;
}

export function ExerciseForm<Result>({
  subtitle,
  start,
  saved,
  action,
  onSaved,
}: ExerciseFormProps<Result>): ReactNode {
  const catalogue = useCatalogue();
  const run = useRun('The exercise was not saved');
  const { control, handleSubmit, formState } = useForm({ defaultValues: toValues(start) });
  const allowLeaving = useUnsavedGuard(formState.isDirty);

  const save = handleSubmit(async (values) => {
    const result = await run(action, toDraft(values));
    if (!result.ok) return;
    allowLeaving();
    onSaved(result.value);
  });

  return (
    <EditorScreen
      title={saved ? 'Edit exercise' : 'New exercise'}
      subtitle={subtitle}
      onSave={save}
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        autoFocus={start.name === ''}
        rule={(name) => nameRule(name) ?? exerciseNameClash(catalogue, name, saved)}
      />
      <CategoryField control={control} name="category" />
      <KindFields control={control} saved={saved} />
      <ExplanationField
        control={control}
        name="explanation"
        placeholder="How to set up, and how to move"
      />
      <PhotoField control={control} name="imageUri" />
      <GuideFields control={control} />
    </EditorScreen>
  );
}
