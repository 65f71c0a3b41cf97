import { getPreferences, putStoredValues } from '../data/preferences';
import type { Band, Preferences, Settings } from '../domain/settings/types';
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

export function saveVariationNote(
  app: AppContext,
  variationId: string,
  note: string,
): Promise<void> {
  return editPreferences(app, ({ variationNotes: { [variationId]: old, ...others } }) => ({
    variationNotes: note ? { ...others, [variationId]: note } : others,
  }));
}

/** Bands are listed from the lightest. */
export function saveBand(app: AppContext, band: Band): Promise<void> {
  return editPreferences(app, ({ bands }) => ({
    bands: [...bands.filter(({ id }) => id !== band.id), band].sort(
      (a, b) => a.assistanceKg - b.assistanceKg,
    ),
  }));
}

export function deleteBand(app: AppContext, bandId: string): Promise<void> {
  return editPreferences(app, ({ bands }) => ({ bands: bands.filter(({ id }) => id !== bandId) }));
}

export function markHintSeen(app: AppContext, hint: string): Promise<void> {
  return editPreferences(app, ({ seenHints }) => ({ seenHints: [...seenHints, hint] }));
}
