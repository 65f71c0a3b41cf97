import type { ScreenLoaders } from '../navigation/screen-loaders';

export type TransferRoutes = { Transfer: undefined; Import: undefined; Restore: undefined };

export const transferScreens: ScreenLoaders<TransferRoutes> = {
  Transfer: async () => (await import('./transfer-screen')).TransferScreen,
  Import: async () => (await import('./import-screen')).ImportScreen,
  Restore: async () => (await import('./restore-screen')).RestoreScreen,
};
