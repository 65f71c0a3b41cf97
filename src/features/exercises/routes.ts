import type { ScreenLoaders } from '../navigation/screen-loaders';

export type ExerciseRoutes = {
  Exercises: undefined;
  ExerciseDetail: { exerciseId: string; variationId?: string };
};

export const exerciseScreens: Partial<ScreenLoaders<ExerciseRoutes>> = {};
