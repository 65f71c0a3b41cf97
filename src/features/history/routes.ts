import type { ScreenLoaders } from '../navigation/screen-loaders';

export type HistoryRoutes = { History: undefined };

export const historyScreens: ScreenLoaders<HistoryRoutes> = {
  History: async () => (await import('./history-screen')).HistoryScreen,
};
