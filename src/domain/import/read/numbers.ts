import type { Unit } from '../../units/types';
import type { WrittenWeight } from '../types';

// Each reader gives null for a cell that says nothing, and NaN for one that cannot be read.

const spelt = <Value>(value: Value, spellings: string): [string, Value][] =>
  spellings.split(' ').map((spelling) => [spelling, value]);

export const WEIGHT_UNITS = new Map<string, Unit>([
  ...spelt<Unit>('kg', 'kg kgs kilo kilos kilograms'),
  ...spelt<Unit>('lb', 'lb lbs pound pounds #'),
]);

export const SECONDS_IN = new Map([
  ...spelt(1, 's sec secs second seconds sek "'),
  ...spelt(60, "m min mins minute minutes '"),
  ...spelt(3600, 'h hr hrs hour hours std'),
]);

/** The decimal mark that the rest of the file uses. It is asked only when a cell leaves doubt. */
type DecimalMark = () => string | null;

const LONGEST_NUMBER = 40;
const NOTHING = /^(-*|—|n\/?a|none|null)$/;
const DECIMAL = /^[-+]?(\d+[.,]?\d*|[.,]\d+)(e[-+]?\d+)?$/;
const GROUPED = /^([-+]?[1-9]\d{0,2}([ ,.'])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
/** From 10,000 on, thousands are beyond every limit, so only the decimal reading is left. */
const THOUSANDS_OR_DECIMAL = /^[-+]?[1-9]([.,])\d{3}$/;

function tidy(cell: string): string {
  if (cell.length > LONGEST_NUMBER) return '?';
  return cell.normalize('NFKC').toLowerCase().replace(/[−–]/g, '-').replace(/”|′′/g, '"').trim();
}

export function findDecimalMark(cells: readonly (string | undefined)[]): string | null {
  const marks = new Set(cells.map((cell = '') => /\d([.,])(\d\d?|\d{4,})$/.exec(cell)?.[1]));
  if (marks.has('.') === marks.has(',')) return null;
  return marks.has('.') ? '.' : ',';
}

export function readNumber(cell: string, decimalMark: DecimalMark): number | null {
  const text = tidy(cell).replace(/^'?([-+]) ?/, '$1');
  if (NOTHING.test(text)) return null;
  const doubtful = THOUSANDS_OR_DECIMAL.exec(text)?.[1];
  if (doubtful && decimalMark() === null) return NaN;
  if (DECIMAL.test(text) && (!doubtful || doubtful === decimalMark())) {
    return Number(text.replace(',', '.'));
  }
  const [, whole, , fraction = '0'] = GROUPED.exec(text) ?? [];
  return whole ? Number(`${whole.replace(/[ ,.']/g, '')}.${fraction}`) : NaN;
}

/** "20", "+20 kg", "45lbs", "BW" or "BW + 10". */
export function readWeight(cell: string, decimalMark: DecimalMark): WrittenWeight | null {
  const written = tidy(cell);
  const text = written.replace(/^(bw|body ?weight|body)\b|\.$/g, '');
  const suffix = /[a-z#]+$/.exec(text)?.[0] ?? '';
  const unit = WEIGHT_UNITS.get(suffix) ?? null;
  const value = readNumber(unit ? text.slice(0, -suffix.length) : text, decimalMark);
  return value === null ? null : { value, unit, isAdded: /^[b+]/.test(written) };
}

/** "45", "1:15", "0:01:15" or "1h 4m". A bare number is in the column's unit. */
export function readSeconds(cell: string, unit: string, decimalMark: DecimalMark): number | null {
  const bare = readNumber(cell, decimalMark);
  if (bare === null) return null;
  if (!Number.isNaN(bare)) return bare * (SECONDS_IN.get(unit) ?? 1);

  const text = tidy(cell).replaceAll(',', '.');
  if (/^\d*(:[0-5]\d){1,2}(\.\d+)?$/.test(text)) {
    return text.split(':').reduce((total, part) => total * 60 + Number(part), 0);
  }
  let seconds = 0;
  const rest = text.replace(/([\d.]+) ?([a-z]+|['"])\.? ?/g, (_, amount: string, word: string) => {
    seconds += Number(amount) * (SECONDS_IN.get(word) ?? NaN);
    return '';
  });
  return rest ? NaN : seconds;
}
