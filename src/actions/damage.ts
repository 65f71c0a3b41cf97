import { getUnreadable } from '../data/damage';
import { getStoredValues, putStoredValues } from '../data/preferences';
import type { Unreadable } from '../domain/damage';
import type { AppContext } from './context';

/** Hides the notice until more damage is found. What is unreadable stays on record. */
export function acknowledgeDamage({ store }: AppContext): Promise<void> {
  return store.write(async (db) => {
    const { damage } = await getStoredValues(db);
    if (damage) await putStoredValues(db, { damage: { ...damage, acknowledged: true } });
  });
}

/** After a backup or an export, which read every workout, this is all that they left out. */
export function readUnreadable({ store }: AppContext): Promise<Unreadable[]> {
  return store.read(getUnreadable);
}
