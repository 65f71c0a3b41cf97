import type { Catalogue, Movement } from '../catalogue/catalogue';
import { movementName } from '../catalogue/movement-name';
import { searchMovements } from '../catalogue/search';
import { matchKeywords } from '../catalogue/search-ranking';
import { searchWords } from '../catalogue/search-words';
import { unique } from '../collections';
import type { Histories, VariationHistory } from '../history/types';

/** The trained variations that match, best match first, or else in the order of `histories`. */
export function searchTrained(
  histories: Histories,
  catalogue: Catalogue,
  query: string,
): VariationHistory[] {
  const words = searchWords(query);
  if (words.length === 0) return [...histories.values()];
  const listed = searchMovements(catalogue, query).map(({ variation }) => variation.id);
  // The catalogue's search leaves out what is archived, which still has its history.
  const names = [...histories.keys()].map((item) => ({
    item,
    phrases: [],
    keywords: searchWords(movementName(catalogue.movement(item))),
  }));
  return unique([...listed, ...matchKeywords(names, words)]).flatMap(
    (id) => histories.get(id) ?? [],
  );
}

type VariationRow = Movement | 'With history' | 'Not logged yet';

/** Every variation that matches, those with history first, each group under its heading. */
export function trainedFirst(
  histories: Histories,
  catalogue: Catalogue,
  query: string,
): VariationRow[] {
  const trained = searchTrained(histories, catalogue, query).map(({ variationId }) =>
    catalogue.movement(variationId),
  );
  const others = searchMovements(catalogue, query).filter(
    ({ variation }) => !histories.has(variation.id),
  );
  const under = (heading: VariationRow, group: Movement[]): VariationRow[] =>
    group.length > 0 ? [heading, ...group] : [];
  return [...under('With history', trained), ...under('Not logged yet', others)];
}
