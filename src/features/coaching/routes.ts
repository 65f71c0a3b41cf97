import type { ScreenLoaders } from '../navigation/screen-loaders';

export type CoachingRoutes = {
  Programmes: undefined;
  Programme: { programmeId: string };
  RoutineBuilder: undefined;
};

export const coachingScreens: ScreenLoaders<CoachingRoutes> = {
  Programmes: async () => (await import('./programmes-screen')).ProgrammesScreen,
  Programme: async () => (await import('./programme-screen')).ProgrammeScreen,
  RoutineBuilder: async () => (await import('./routine-builder-screen')).RoutineBuilderScreen,
};
