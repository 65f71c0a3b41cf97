import { getCatalogue } from '../../data/catalogue';
import { putAll } from '../../data/documents';
import { refreshHistory } from '../../data/history/refresh';
import { nextSortOrder, variationName, type VariationDraft } from '../../domain/catalogue/drafts';
import { variationNameClash } from '../../domain/catalogue/names';
import { newVariation } from '../../domain/catalogue/new-entries';
import { Refusal } from '../../domain/refusal';
import type { AppContext } from '../context';
import { own, type EntryIds } from './own-entries';

/** Changes one of the trainee's variations or, without an id, adds one. Resolves to its id. */
export function saveVariation(
  { store, services }: AppContext,
  { exerciseId, variationId }: EntryIds,
  draft: VariationDraft,
): Promise<string> {
  return store.write(async (db) => {
    const catalogue = await getCatalogue(db);
    if (!catalogue.findExercise(exerciseId)) throw new Refusal('Its exercise has been deleted.');
    const siblings = catalogue.variationsOf(exerciseId);
    const before = variationId ? own(siblings.find(({ id }) => id === variationId)) : undefined;
    const clash = variationNameClash(siblings, draft.name, before);
    if (clash) throw new Refusal(clash);

    const base = before ?? {
      ...newVariation(services.newId(), exerciseId),
      sortOrder: nextSortOrder(siblings),
    };
    await putAll(db.variations, [{ ...base, ...draft, name: variationName(draft.name) }]);
    await refreshHistory(db, { rejudge: [base.id] });
    return base.id;
  });
}
