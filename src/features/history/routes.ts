import type { ScreenLoaders } from '../navigation/screen-loaders';

export type HistoryRoutes = { History: undefined; Calendar: undefined };

export const historyScreens: ScreenLoaders<HistoryRoutes> = {
  History: async () => (await import('./history-screen')).HistoryScreen,
  Calendar: async () => (await import('./calendar-screen')).CalendarScreen,
};
