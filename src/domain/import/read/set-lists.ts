import { MAX_SETS_IN_A_ROW } from '../limits';
import type { Row } from './layouts';
import { quoted } from './text';

/** Beyond this, the first number of "60x5" is more likely a weight. */
const MAX_TIMES = 15;
const LONGEST_LIST = 600;
const TIMES = /^(\d+) ?[x×*] ?(\d.*)$/i;
const LOAD = / ?@ ?| ?[x×+] ?(?=[\d.,]+ ?(?:kg|lb)s?$)/i;
const FILLER = /^[x×] ?| ?reps?\b| ?(\/ ?|each |per )(side|leg|arm)$| each$/gi;
const TIME = /\d ?(s|secs?|seconds?|mins?|minutes?|["”″])\.?$|^\d*(:\d\d)+$/i;
const SAVED_AS_DATE = /^\d\d?\/\d\d?\/\d{4}$/;
/** A spreadsheet takes 1:30 for an hour and a half, and may save it as 01:30:00. */
const SAVED_AS_HOURS = /^(?!0?0:0[0-4])\d\d?:\d\d:00$/;
const LISTED = ['reps', 'hold', 'weight', 'rpe'] as const;

type Listed = (typeof LISTED)[number];

/** In a row of two sets, "8,7" is two of them, but "8,0" reps and "7,5" kilograms are not. */
function isDecimal(text: string, field: Listed, sets: number): boolean {
  if (/^[^,]*\d,0+$/.test(text)) return true;
  if (!/^[^,]*\d,\d[^,]*$/.test(text) || (field === 'reps' && !/min/i.test(text))) return false;
  return sets !== 2 || /,(\d|25|50|75)(?!\d)/.test(text);
}

/** "[6,5,5]", "8/7/6", "8, 7, 6", "8-7-6" or "8 7 6". Two numbers around a dash are a range. */
function splitList(cell: string, field: Listed, sets: number): string[] {
  if (!/\d/.test(cell)) return [cell];
  // "(20)" is also how a spreadsheet writes −20.
  const bracketed = /^(?!\([\d.]+\))[[({](.*)[\])}]$/.exec(cell)?.[1];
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

/** "2x8, 1x6" and "3x8/7/6" are three sets each, and the unit of "30/25/20s" is every item's. */
function listAmounts(cell: string, field: Listed, sets: number): string[] {
  const items = splitList(cell, field, sets);
  const unit = TIME.exec(items.at(-1) ?? '')?.[1] ?? '';
  const repeats = items.map((item) => TIMES.exec(item));
  const isCount = Number(repeats[0]?.[1]) === items.length && !repeats.slice(1).some(Boolean);
  return items
    .flatMap((item, index) => {
      const [, times = 1, amount = item] = repeats[index] ?? [];
      if (Number(times) > Math.max(MAX_TIMES, sets)) return item;
      return isCount ? amount : Array<string>(Number(times)).fill(amount);
    })
    .map((amount) => (/^[\d.,]+$/.test(amount) ? amount + unit : amount));
}

const notACount = (text: string): string =>
  `${quoted(text)} is not a number of sets from 1 to ${MAX_SETS_IN_A_ROW}.`;

function setsOf(row: Row, stated: number): Row[] | string {
  const cells = LISTED.map((field) => row[field] ?? '');
  const long = cells.find(({ length }) => length > LONGEST_LIST);
  if (long) return `${quoted(long)} is too long for a list of sets.`;
  const changed = cells.find((cell) => SAVED_AS_DATE.test(cell) || SAVED_AS_HOURS.test(cell));
  if (changed) {
    return `The spreadsheet may have changed what was typed into ${quoted(changed)}. Write lists as “8, 7, 6” and times as “90s”.`;
  }
  const [amount = '', load] = (row.reps ?? '').split(LOAD);
  // "@8" can also be the effort, so only a load with its unit is one.
  if (load && (row.weight || !/kg|lb/i.test(load))) return `${quoted(load)} is not a clear weight.`;

  const reps = listAmounts(amount.replace(FILLER, ''), 'reps', stated);
  const holds = listAmounts((row.hold ?? '').replace(FILLER, ''), 'hold', stated || reps.length);
  const expected = stated || Math.max(reps.length, holds.length);
  const weights = splitList(load ?? row.weight ?? '', 'weight', expected);
  const count = stated || Math.max(expected, weights.length);
  const doubtful = reps.find((item) => TIMES.test(item));
  if (doubtful) return `${quoted(doubtful)} could start with the sets or with a weight.`;
  if (count > MAX_SETS_IN_A_ROW) return notACount(String(count));
  const uneven = [reps, holds, weights].find(({ length }) => length > 1 && length !== count);
  if (uneven) return `It lists ${uneven.length} values where the sets number ${count}.`;

  const efforts = splitList((row.rpe ?? '').replace(/^([\d.,]+) ?\/ ?10$/, '$1'), 'rpe', count);
  const unit = row.unit ?? /(kg|lb)s?$/i.exec(weights.at(-1) ?? '')?.[0];
  return Array.from({ length: count }, (_, index) => {
    const [counted = '', hold, weight, rpe] = [reps, holds, weights, efforts].map(
      (items) => items[items.length === 1 ? 0 : index],
    );
    // A column of reps also gets "30s" for a hold.
    const measures =
      !hold && TIME.test(counted) ? { reps: '', hold: counted } : { reps: counted, hold };
    return { ...row, ...measures, weight, unit, rpe };
  });
}

/** One row for each set that a row stands for, by its count, its lists or "3 x 8". */
export function spellOutSets(row: Row, countCell = ''): Row[] {
  if (row.problem) return [row];
  if (TIMES.test(countCell) && !row.reps) return spellOutSets({ ...row, reps: countCell });
  const stated = Number(countCell.normalize('NFKC').replace(',', '.'));
  const fits = Number.isInteger(stated) && stated >= 1 && stated <= MAX_SETS_IN_A_ROW;
  const sets = countCell && !fits ? notACount(countCell) : setsOf(row, stated);
  return typeof sets === 'string' ? [{ ...row, problem: sets }] : sets;
}
