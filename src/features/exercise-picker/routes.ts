import type { ScreenLoaders } from '../navigation/screen-loaders';

export type PickerRoutes = { ExercisePicker: { title: string; multiple: boolean } };

export const pickerScreens: ScreenLoaders<PickerRoutes> = {
  ExercisePicker: async () => (await import('./exercise-picker-screen')).ExercisePickerScreen,
};
