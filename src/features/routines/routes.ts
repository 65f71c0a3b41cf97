import type { Routine } from '../../domain/routines/types';
import type { ScreenLoaders } from '../navigation/screen-loaders';

export type RoutineRoutes = {
  Routines: undefined;
  /** A draft is a routine that is not stored yet, such as one built from the goals. */
  RoutineEditor: { routineId?: string; draft?: Routine };
};

export const routineScreens: ScreenLoaders<RoutineRoutes> = {
  Routines: async () => (await import('./routines-screen')).RoutinesScreen,
  RoutineEditor: async () => (await import('./routine-editor-screen')).RoutineEditorScreen,
};
