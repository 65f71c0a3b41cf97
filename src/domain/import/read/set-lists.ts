import type { Row } from './layouts';
import { quoted } from './text';

const MAX_SETS_IN_A_ROW = 100;
const LONGEST_LIST = 600;
const TIMES = /^(\d+) ?[x×*] ?(\d.*)$/i;
const LISTED = ['reps', 'hold', 'weight', 'rpe'] as const;

type Listed = (typeof LISTED)[number];

/** In a row of two sets, "8,7" is two of them, but "8,0" reps and "7,5" kilograms are not. */
function isDecimal(text: string, field: Listed, sets: number): boolean {
  if (/^[^,]*\d,0+$/.test(text)) return true;
  if (field === 'reps' || !/^[^,]*\d,\d[^,]*$/.test(text)) return false;
  return sets !== 2 || /,(\d|25|50|75)\b/.test(text);
}

/** "[6,5,5]", "8/7/6", "8, 7, 6", "8-7-6" or "8 7 6". Two numbers around a dash are a range. */
function splitList(cell: string, field: Listed, sets: number): string[] {
  if (cell.length > LONGEST_LIST || !/\d/.test(cell)) return [cell];
  const bracketed = /^[[({](.*)[\])}]$/.exec(cell)?.[1];
  const text = bracketed ?? cell;
  const split = (separator: RegExp): string[] =>
    text
      .split(separator)
      .map((item) => item.trim())
      .filter(Boolean);
  if (/[/;|\n]/.test(text)) return split(/[/;|\n]/);
  if (text.includes(', ')) return split(/, /);
  if (text.includes(',')) return !bracketed && isDecimal(text, field, sets) ? [text] : split(/,/);
  return /^\d+((-\d+){2,}|( +\d+)+|(\+\d+)+)$/.test(text) ? split(/[-+ ]/) : [text];
}

/** A column of reps also gets "30s" for a hold, and "8 reps". */
function sortAmount(row: Row): Row {
  const { reps = '' } = row;
  if (/\d ?(s|secs?|seconds?|mins?|")$|^\d+:\d\d$/i.test(reps) && !row.hold) {
    return { ...row, reps: undefined, hold: reps };
  }
  return { ...row, reps: reps.replace(/ ?reps?$/i, '') };
}

/** One row for each set that a row stands for, by its count, its lists or "3 x 8". */
export function spellOutSets(written: Row, countCell?: string): Row[] {
  if (written.problem) return [written];
  if (countCell && TIMES.test(countCell) && !written.reps) {
    return spellOutSets({ ...written, reps: countCell });
  }
  const row = { ...written };
  const measure = row.reps ? 'reps' : 'hold';
  const [, times, amount] = TIMES.exec(row[measure] ?? '') ?? [];
  if (amount && (countCell ?? times) === times) row[measure] = amount;

  const countText = countCell ?? times;
  const stated = countText ? Number(countText.normalize('NFKC').replace(',', '.')) : null;
  const expected = stated ?? splitList(row.reps ?? '', 'reps', 0).length;
  const lists = LISTED.map((field) => splitList(row[field] ?? '', field, expected));
  const count = stated ?? Math.max(...lists.map(({ length }) => length));

  if (!Number.isInteger(count) || count < 1 || count > MAX_SETS_IN_A_ROW) {
    const sets = quoted(countText ?? String(count));
    return [{ ...row, problem: `${sets} is not a number of sets from 1 to ${MAX_SETS_IN_A_ROW}.` }];
  }
  const uneven = lists.find(({ length }) => length > 1 && length !== count);
  if (uneven) {
    return [
      { ...row, problem: `It lists ${uneven.length} values where the sets number ${count}.` },
    ];
  }
  return Array.from({ length: count }, (_, index) => {
    const [reps, hold, weight, rpe] = lists.map((items) => items[index] ?? items[0]);
    return sortAmount({ ...row, reps, hold, weight, rpe });
  });
}
