import type { ScreenLoaders } from '../navigation/screen-loaders';

export type HistoryRoutes = { History: undefined };

export const historyScreens: Partial<ScreenLoaders<HistoryRoutes>> = {};
