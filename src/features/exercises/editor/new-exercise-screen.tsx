import type { ReactNode } from 'react';
import { createExercise } from '../../../actions/exercises/save-exercise';
import type { Movement } from '../../../domain/catalogue/catalogue';
import { nameForCopy } from '../../../domain/catalogue/names';
import { newExercise } from '../../../domain/catalogue/new-entries';
import { capitalise } from '../../../domain/words';
import { useCatalogue } from '../../app-state/hooks';
import { useAppNavigation } from '../../navigation/routes';
import type { ExerciseRoutes } from '../routes';
import { ExerciseForm } from './exercise-form';

type NewExerciseProps = ExerciseRoutes['NewExercise'] & {
  /** Takes the place of opening the new exercise. */
  onCreated?: (movement: Movement) => void;
};

export function NewExerciseScreen({
  name = '',
  category,
  originalId,
  onCreated,
}: NewExerciseProps): ReactNode {
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  const original = catalogue.findExercise(originalId ?? '');
  const open = ({ exercise }: Movement): void =>
    navigation.replace('ExerciseDetail', { exerciseId: exercise.id });
  return (
    <ExerciseForm
      subtitle={original && `A copy of ${original.name}`}
      start={
        original
          ? { ...original, name: nameForCopy(catalogue, original) }
          : { ...newExercise('', capitalise(name.trim()), 0), ...(category && { category }) }
      }
      action={(app, draft) => createExercise(app, draft, originalId)}
      onSaved={onCreated ?? open}
    />
  );
}
