import { isWithin, LIMITS } from '../../limits';
import type { SetKind } from '../../sessions/types';
import { BAND_COLOURS } from '../../settings/types';
import type { SourceSet, WrittenWeight } from '../types';
import type { Cells } from './cells';
import type { Row } from './layouts';
import { WEIGHT_UNITS } from './numbers';
import { quoted } from './text';

export const KINDS = new Map<string, SetKind>([
  ['w', 'warmup'],
  ['warmup', 'warmup'],
  ['d', 'drop'],
  ['drop', 'drop'],
  ['dropset', 'drop'],
  ['f', 'failure'],
  ['failure', 'failure'],
  ['failed', 'failure'],
]);
const YES = new Set(['yes', 'y', 'true', '1', 'x']);
export const NO = new Set('no n false 0 none na nein falsch non faux falso nee'.split(' '));
const NOT_DONE = new Set([
  ...NO,
  ...'notstarted notdone skip skipped missed planned todo ❌ ✗'.split(' '),
]);

export function isYes(cell: string | undefined, cells: Cells): boolean {
  return YES.has(cells.keyword(cell));
}

/** A mark in place of the set's number that is in a language other than English. */
export function foreignLabel(row: Row, cells: Cells): string | null {
  if (!cells.layout.numbersSets || !Number.isNaN(cells.number(row.order))) return null;
  const label = cells.keyword(row.order);
  return KINDS.has(label) ? null : label.normalize('NFC');
}

function readKind(row: Row, cells: Cells): SetKind {
  if (row.warmUp && isYes(row.warmUp, cells)) return 'warmup';
  const kindIn = (cell?: string) => (cell ? KINDS.get(cells.keyword(cell)) : undefined);
  return kindIn(row.kind) ?? kindIn(row.order) ?? kindIn(row.status) ?? 'work';
}

function readSetWeight(row: Row, cells: Cells): WrittenWeight | null {
  const weight = row.weight ? cells.weight(row.weight) : cells.otherWeight(row.otherWeight);
  if (!weight || (weight.value === 0 && !cells.layout.exact)) return null;
  const unit = row.unit && WEIGHT_UNITS.get(cells.keyword(row.unit));
  return unit && /\d$/.test(row.weight ?? '') ? { ...weight, unit } : weight;
}

function addDetails(values: SourceSet['values'], row: Row, cells: Cells): void {
  if (row.rpe ?? row.rir) {
    const rpe = cells.number(row.rpe) || 10 - (cells.number(row.rir) ?? NaN);
    if (isWithin(rpe, LIMITS.rpe)) values.rpe = rpe;
  }
  if (row.left ?? row.right) {
    const [left = null, right = null] = [row.left, row.right].map((cell) => {
      const amount = cells.number(cell) ?? NaN;
      return Number.isInteger(amount) && isWithin(amount, LIMITS.holdSec) ? amount : null;
    });
    values.sides = { left, right };
  }
  const colour = row.band && BAND_COLOURS.find((one) => one === cells.keyword(row.bandColour));
  if (colour) values.band = { name: cells.line(row.band), colour };
}

const finite = (value: number | null): number | null => (Number.isFinite(value) ? value : null);

/** The row's set, or the reason why it has none. Its weight is judged once the unit is known. */
export function readSet(row: Row, cells: Cells): SourceSet | string {
  const { exact } = cells.layout;
  const done = !row.status || !NOT_DONE.has(cells.keyword(row.status));
  if (!done && !exact) return 'The set was never done.';
  if (row.distance && /[1-9]/.test(row.distance)) return 'Distance work is not tracked.';

  const reps = cells.number(row.reps);
  if (reps !== null && !(Number.isInteger(reps) && isWithin(reps, LIMITS.reps))) {
    return `${quoted(row.reps ?? '')} is not a number of reps from 1 to ${LIMITS.reps.max}.`;
  }
  const seconds = cells.hold(row.hold);
  if (seconds !== null && !isWithin(seconds, LIMITS.holdSec)) {
    return `${quoted(row.hold ?? '')} is not a clear time of up to an hour.`;
  }
  const holdSec = seconds && Math.round(seconds);
  if (done && !reps && !holdSec) return 'It has no reps or time.';
  const weight = readSetWeight(row, cells);
  if (weight && !Number.isFinite(weight.value)) {
    return `${quoted(row.weight ?? row.otherWeight ?? '')} is not a clear weight.`;
  }

  const values: SourceSet['values'] = {
    kind: readKind(row, cells),
    // Other apps write 0 for a measure that the set does not have.
    reps: exact ? reps : reps || null,
    holdSec: exact ? holdSec : holdSec || null,
    done,
  };
  addDetails(values, row, cells);
  return {
    line: row.line,
    number: finite(cells.number(row.order)),
    doneAfterSec: row.doneAfter ? finite(cells.number(row.doneAfter)) : null,
    weight,
    values,
  };
}
