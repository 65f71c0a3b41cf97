import type { Category } from '../../domain/catalogue/types';
import type { ScreenLoaders } from '../navigation/screen-loaders';

/** What was being looked for when the trainee chose to create it. */
export type Sought = { name: string; category: Category | null };

export type ExerciseRoutes = {
  Exercises: undefined;
  ArchivedExercises: undefined;
  ExerciseDetail: { exerciseId: string; variationId?: string };
  /** With an `originalId`, it starts as a copy of that exercise. */
  NewExercise: Partial<Sought> & { originalId?: string };
  EditExercise: { exerciseId: string };
  /** Without a `variationId`, it adds one. */
  EditVariation: { exerciseId: string; variationId?: string };
};

export const exerciseScreens: ScreenLoaders<ExerciseRoutes> = {
  Exercises: async () => (await import('./browse/exercises-screen')).ExercisesScreen,
  ArchivedExercises: async () => (await import('./browse/archived-screen')).ArchivedScreen,
  ExerciseDetail: async () =>
    (await import('./detail/exercise-detail-screen')).ExerciseDetailScreen,
  NewExercise: async () => (await import('./editor/new-exercise-screen')).NewExerciseScreen,
  EditExercise: async () => (await import('./editor/edit-exercise-screen')).EditExerciseScreen,
  EditVariation: async () => (await import('./editor/edit-variation-screen')).EditVariationScreen,
};
