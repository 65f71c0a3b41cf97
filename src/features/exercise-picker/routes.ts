import type { Sought } from '../exercises/routes';
import type { ScreenLoaders } from '../navigation/screen-loaders';

export type PickerRoutes = {
  ExercisePicker: { title: string; multiple: boolean };
  /** Opens above the picker, and answers for it: with what was selected, and the new exercise. */
  PickNewExercise: Sought & { selected: string[] };
};

export const pickerScreens: ScreenLoaders<PickerRoutes> = {
  ExercisePicker: async () => (await import('./exercise-picker-screen')).ExercisePickerScreen,
  PickNewExercise: async () => (await import('./pick-new-exercise-screen')).PickNewExerciseScreen,
};
