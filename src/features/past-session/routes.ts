import type { Day } from '../../domain/time/types';
import type { ScreenLoaders } from '../navigation/screen-loaders';

export type PastSessionRoutes = {
  SessionDetail: { sessionId: string };
  /** Without an id, it logs a new past workout, by default for yesterday. */
  EditSession: { sessionId?: string; day?: Day };
};

export const pastSessionScreens: ScreenLoaders<PastSessionRoutes> = {
  SessionDetail: async () => (await import('./session-detail-screen')).SessionDetailScreen,
  EditSession: async () => (await import('./edit-session-screen')).EditSessionScreen,
};
