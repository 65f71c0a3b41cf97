import type { ScreenLoaders } from '../navigation/screen-loaders';

export type SettingsRoutes = { Settings: undefined; Bands: undefined };

export const settingsScreens: ScreenLoaders<SettingsRoutes> = {
  Settings: async () => (await import('./settings-screen')).SettingsScreen,
  Bands: async () => (await import('../bands/bands-screen')).BandsScreen,
};
