import type { Database } from '../../data/database';
import { removeByIds } from '../../data/documents';
import { getStoredValues, putStoredValues } from '../../data/preferences';

/** Their notes and remembered import matches go with them. */
export async function deleteVariations(db: Database, variationIds: string[]): Promise<void> {
  const stays = (id: string): boolean => !variationIds.includes(id);
  const { variationNotes = {}, importMatches = [] } = await getStoredValues(db);
  await removeByIds(db.variations, variationIds);
  await putStoredValues(db, {
    variationNotes: Object.fromEntries(Object.entries(variationNotes).filter(([id]) => stays(id))),
    importMatches: importMatches.filter(({ variationId }) => stays(variationId)),
  });
}
