import type { ReactNode } from 'react';
import { editExercise } from '../../../actions/exercises/save-exercise';
import { useCatalogue } from '../../app-state/hooks';
import { useAppNavigation } from '../../navigation/routes';
import { MissingExercise } from '../missing-exercise';
import type { ExerciseRoutes } from '../routes';
import { ExerciseForm } from './exercise-form';

export function EditExerciseScreen({ exerciseId }: ExerciseRoutes['EditExercise']): ReactNode {
  const navigation = useAppNavigation();
  const exercise = useCatalogue().findExercise(exerciseId);
  if (!exercise) return <MissingExercise />;
  return (
    <ExerciseForm
      start={exercise}
      saved={exercise}
      action={(app, draft) => editExercise(app, exerciseId, draft)}
      onSaved={() => navigation.goBack()}
    />
  );
}
