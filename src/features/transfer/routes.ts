import type { ScreenLoaders } from '../navigation/screen-loaders';

export type TransferRoutes = { Transfer: undefined };

export const transferScreens: Partial<ScreenLoaders<TransferRoutes>> = {};
