import { isExists } from 'date-fns/isExists';
import type { Day } from '../../time/types';
import type { DateOrder, WrittenDate } from '../types';
import { monthNamed } from './month-names';
import { plainWords } from './text';

const LONGEST_DATE = 60;
const ANY_LEAP_YEAR = 2024;
const DAY_SEC = 86_400;
/** Spreadsheets count days from 30 December 1899. */
const SERIAL_OF_1970 = 25_569;
const SERIAL = /^\d{5}([.,]\d+)?$/;
/** "13.04.26", "13-Apr-26" or "Apr 13, 26". */
const SHORT_YEAR =
  /\d([./-] ?| )\d\d?\1\d\d\b|(\d[a-z]{0,2}[. /-]*[^\d\s(]{3,} ?|[a-z.] \d\d?[a-z]{0,2}, )'?\d\d$/i;
const TIME =
  /[\sT,](\d\d?):([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)? ?(?:([AP])\.? ?M\.?)? ?(Z|UTC|GMT)?(?:([+-])(\d\d):?(\d\d)?)?$/i;

type Days = Pick<WrittenDate, DateOrder>;
type Time = Pick<WrittenDate, 'secondOfDay' | 'offsetMinutes'>;

const NO_TIME: Time = { secondOfDay: null, offsetMinutes: null };

function dayFrom(year = '', month = '', day = ''): Day | null {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const fits = fullYear.length === 4 && month.length <= 2 && day.length <= 2;
  if (!fits || !isExists(Number(fullYear), Number(month) - 1, Number(day))) return null;
  return `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

const certain = (day: Day | null): Days => ({ dmy: day, mdy: day });

function readDays(text: string): Days {
  const numbers = /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const [first = '', second, third] = numbers;
  // "Week 1, 13/04" has three numbers and no year, so a short year counts only in a usual shape.
  if (!/\d{4}/.test(text) && !SHORT_YEAR.test(text)) return certain(null);
  if (numbers.length === 2) {
    // The last, because a weekday comes before it and "mar" is also Tuesday.
    const month = plainWords(text.replace(/\d/g, ' ')).map(monthNamed).filter(Boolean).at(-1);
    const [year, day] = first.length === 4 ? [first, second] : [second, first];
    return certain(month ? dayFrom(year, String(month), day) : null);
  }
  // In "26-04-13" the year could be at either end.
  if (numbers.length !== 3 || /^\d\d-\d\d-\d\d$/.test(text)) return certain(null);
  if (first.length === 4) return certain(dayFrom(first, second, third));
  const dmy = dayFrom(third, second, first);
  return /\d \d+[月월]/.test(text) ? certain(dmy) : { dmy, mdy: dayFrom(third, first, second) };
}

function readTime(match: RegExpExecArray): Time | null {
  const [, hour, minute, second = 0, half, utc, sign, offsetHour, offsetMinute = 0] = match;
  if (Number(hour) > 23) return null;
  const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  const offset = sign ? Number(`${sign}1`) * (Number(offsetHour) * 60 + Number(offsetMinute)) : 0;
  return {
    secondOfDay: hours * 3600 + Number(minute) * 60 + Number(second),
    offsetMinutes: sign || utc ? offset : null,
  };
}

function readSerial(text: string): WrittenDate {
  const seconds = Math.round((Number(text.replace(',', '.')) - SERIAL_OF_1970) * DAY_SEC);
  const day = new Date(seconds * 1000).toISOString().slice(0, 10);
  return { text, ...certain(day), ...NO_TIME, secondOfDay: seconds % DAY_SEC || null };
}

/** Null for anything but a date with its year. */
export function readDate(cell: string): WrittenDate | null {
  if (cell.length > LONGEST_DATE) return null;
  const whole = cell.normalize('NFKC').replace(/(\d{4},? \d\d?)[.h](\d\d)$/, '$1:$2');
  if (SERIAL.test(whole)) return readSerial(whole);
  const clock = TIME.exec(whole);
  const text = whole.slice(0, clock?.index).trim();
  const time = clock ? readTime(clock) : NO_TIME;
  const days = readDays(text);
  return time && (days.dmy ?? days.mdy) ? { text, ...days, ...time } : null;
}

/** Whether it would be a date if it had a year, as "3 Jan" and "03/01" would. */
export function lacksYear(cell: string): boolean {
  return readDate(`${cell.replace(TIME, '')} ${ANY_LEAP_YEAR}`) !== null;
}
