import type { ScreenLoaders } from '../navigation/screen-loaders';

export type SessionRoutes = {
  StartWorkout: undefined;
  ActiveSession: undefined;
  SessionSummary: { sessionId: string };
};

export const sessionScreens: ScreenLoaders<SessionRoutes> = {
  StartWorkout: async () => (await import('./start-workout-screen')).StartWorkoutScreen,
  ActiveSession: async () => (await import('./active-session-screen')).ActiveSessionScreen,
  SessionSummary: async () => (await import('./session-summary-screen')).SessionSummaryScreen,
};
