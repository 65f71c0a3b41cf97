import type { ScreenLoaders } from '../navigation/screen-loaders';

export type CoachingRoutes = { Programmes: undefined; RoutineBuilder: undefined };

export const coachingScreens: Partial<ScreenLoaders<CoachingRoutes>> = {};
