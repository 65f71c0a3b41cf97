import { useAppNavigation } from '../navigation/routes';
import type { PickerRoutes } from './routes';

// Route parameters have to be plain data, so the way back to the caller is kept here.
let waiting: ((variationIds: string[]) => void) | null = null;

/** Only the first answer counts. */
export function answerPicker(variationIds: string[]): void {
  waiting?.(variationIds);
  waiting = null;
}

/** Opens the Exercise Picker. It resolves to the chosen variations, if any are chosen. */
export function useExercisePicker(): (
  request?: PickerRoutes['ExercisePicker'],
) => Promise<string[]> {
  const navigation = useAppNavigation();
  return (request = { title: 'Add exercise', multiple: true }) =>
    new Promise((resolve) => {
      answerPicker([]);
      waiting = resolve;
      navigation.navigate('ExercisePicker', request);
    });
}
