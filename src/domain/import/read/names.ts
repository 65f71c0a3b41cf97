import { nameKey } from '../../catalogue/names';
import { CATEGORIES, EXERCISE_TYPES, STANDARD_VARIATION } from '../../catalogue/types';
import { checkCount } from '../limits';
import { guessCategory } from '../match/traits';
import type { SourceName } from '../types';
import type { Cells } from './cells';
import type { Row } from './layouts';
import { isYes } from './sets';

const NO_QUALIFIER = ['', 'none', 'other', STANDARD_VARIATION];

const qualifierOf = ({ variation, equipment }: Row): string | undefined =>
  variation && equipment ? `${variation} ${equipment}` : (variation ?? equipment);

function describe(row: Row, cells: Cells): SourceName {
  const exerciseName = cells.line(row.exercise);
  const qualifier = cells.line(qualifierOf(row));
  const isBare = NO_QUALIFIER.includes(cells.keyword(qualifier));
  const text = isBare ? exerciseName : `${exerciseName} (${qualifier})`;
  const { exerciseId, variationId } = row;
  // People spell one name several ways, where an app's two spellings are two exercises.
  const spelling = cells.layout.handKept ? nameKey(text) : text.toLowerCase();
  return {
    text,
    key: variationId ?? spelling,
    repsMayBeSeconds: cells.repsMayBeSeconds,
    traits: {
      category:
        CATEGORIES.find((one) => one === cells.keyword(row.category)) ??
        guessCategory(row.category ?? ''),
      type: EXERCISE_TYPES.find((one) => one === cells.keyword(row.type)),
      usesBodyWeight: row.usesBodyWeight ? isYes(row.usesBodyWeight, cells) : undefined,
    },
    origin:
      exerciseId && variationId
        ? {
            exerciseId,
            variationId,
            exerciseName,
            variationName: qualifier || STANDARD_VARIATION,
            assisted: isYes(row.assisted, cells),
          }
        : null,
  };
}

/** Gives every row of one exercise the same object. */
export function createNameReader(cells: Cells): (row: Row) => SourceName {
  const bySpelling = new Map<string, SourceName>();
  const byKey = new Map<string, SourceName>();
  return (row) => {
    const qualifier = row.variationId ?? qualifierOf(row);
    const spelling = qualifier ? `${row.exercise}\n${qualifier}` : (row.exercise ?? '');
    const known = bySpelling.get(spelling);
    if (known) return known;
    const described = describe(row, cells);
    const name = byKey.get(described.key) ?? described;
    byKey.set(name.key, name);
    checkCount('exercise names', byKey.size);
    bySpelling.set(spelling, name);
    return name;
  };
}
