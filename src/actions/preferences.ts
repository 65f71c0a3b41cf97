import { getPreferences, putStoredValues } from '../data/preferences';
import type { Preferences, Settings } from '../domain/settings/types';
import type { AppContext } from './context';

export function editPreferences(
  { store, services }: AppContext,
  change: (preferences: Preferences) => Partial<Preferences>,
): Promise<void> {
  return store.write(async (db) => {
    await putStoredValues(db, change(await getPreferences(db, services.region)));
  });
}

export function changeSettings(app: AppContext, changes: Partial<Settings>): Promise<void> {
  return editPreferences(app, ({ settings }) => ({ settings: { ...settings, ...changes } }));
}
