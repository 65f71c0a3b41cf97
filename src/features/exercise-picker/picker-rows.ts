import type { Catalogue, Movement } from '../../domain/catalogue/catalogue';
import { searchMovements } from '../../domain/catalogue/search';
import type { Category } from '../../domain/catalogue/types';

export type PickerRow = Movement | 'Recent' | 'All exercises' | 'Other matches';

/** What matches, with the recently trained first under their own heading. */
export function pickerRows(
  catalogue: Catalogue,
  search: string,
  category: Category | null,
  recentIds: readonly string[],
): PickerRow[] {
  const matches = searchMovements(catalogue, search).filter(
    ({ exercise }) => category === null || exercise.category === category,
  );
  const recent = recentIds.flatMap(
    (id) => matches.find(({ variation }) => variation.id === id) ?? [],
  );
  const others = matches.filter((movement) => !recent.includes(movement));
  if (recent.length === 0) return others;
  if (others.length === 0) return ['Recent', ...recent];
  return ['Recent', ...recent, search.trim() ? 'Other matches' : 'All exercises', ...others];
}
