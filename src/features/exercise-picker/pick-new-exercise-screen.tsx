import type { ReactNode } from 'react';
import { NewExerciseScreen } from '../exercises/editor/new-exercise-screen';
import { useAppNavigation } from '../navigation/routes';
import type { PickerRoutes } from './routes';
import { answerPicker } from './use-exercise-picker';

export function PickNewExerciseScreen({
  selected,
  ...sought
}: PickerRoutes['PickNewExercise']): ReactNode {
  const navigation = useAppNavigation();
  return (
    <NewExerciseScreen
      {...sought}
      onCreated={({ variation }) => {
        answerPicker([...selected, variation.id]);
        navigation.pop(2);
      }}
    />
  );
}
