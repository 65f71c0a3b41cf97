import { unique } from '../../collections';
import type { Row } from './layouts';

const THREE_PAIRS = /^(\d\d?)([./-]\d\d?[./-])(\d\d)(?!\d)/;
const FEWEST_DAYS = 3;
const EARLIEST_YEAR = 15;

/** In "26-04-13" the year could be at either end. Down a file, it is the end that changes less. */
export function spellOutYears(rows: readonly Row[]): void {
  const dates = unique(rows.map(({ start = '' }) => start)).map((text) => THREE_PAIRS.exec(text));
  const valuesAt = (place: number): number[] =>
    unique(dates.flatMap((date) => (date ? Number(date[place]) : [])));
  const spread = (values: number[]): number => Math.max(...values) - Math.min(...values);
  const [firsts, lasts] = [valuesAt(1), valuesAt(3)];
  const lead = spread(lasts) - spread(firsts);
  const isYearFirst =
    lead > 1 && lasts.length >= FEWEST_DAYS && Math.min(...firsts) >= EARLIEST_YEAR;
  if (!isYearFirst && !(lead < -1)) return;
  for (const row of rows) {
    row.start &&= row.start.replace(THREE_PAIRS, (date) =>
      isYearFirst ? `20${date}` : `${date.slice(0, -2)}20${date.slice(-2)}`,
    );
  }
}
