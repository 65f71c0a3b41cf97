import { format } from 'date-fns/format';
import type { Region } from '../settings/types';
import { dateOf, daysBetween } from '../time/day';
import type { Day, Instant } from '../time/types';

export interface DateFormat {
  /** "8 Jan" in the year of `today`, and else "8 Jan 2027", "Jan 8, 2027" or "2027-01-08". */
  day: (day: Day, today?: Day) => string;
  /** "Friday 8 January", with the year on the same terms. */
  longDay: (day: Day, today?: Day) => string;
  /** "Today", "Yesterday", "Tuesday" within the week, and then the date. */
  recentDay: (day: Day, today: Day) => string;
  /** "January 2027". */
  month: (day: Day) => string;
  time: (moment: Instant) => string;
}

const sameYear = (day: Day, other?: Day): boolean => day.slice(0, 4) === other?.slice(0, 4);

export function createDateFormat({ dateOrder, uses24HourClock }: Region): DateFormat {
  const dayFirst = dateOrder === 'dmy';
  const write = (pattern: string, day: Day, today?: Day): string => {
    const year = sameYear(day, today) ? '' : dayFirst ? ' yyyy' : ', yyyy';
    return format(dateOf(day), pattern + year);
  };
  const shortDay = (day: Day, today?: Day): string =>
    dateOrder === 'ymd' && !sameYear(day, today)
      ? day
      : write(dayFirst ? 'd MMM' : 'MMM d', day, today);
  return {
    day: shortDay,
    longDay: (day, today) => write(dayFirst ? 'EEEE d MMMM' : 'EEEE, MMMM d', day, today),
    recentDay(day, today) {
      const age = daysBetween(day, today);
      if (age < 0 || age > 6) return shortDay(day, today);
      return ['Today', 'Yesterday'][age] ?? format(dateOf(day), 'EEEE');
    },
    month: (day) => format(dateOf(day), 'MMMM yyyy'),
    time: (moment) => format(moment, uses24HourClock ? 'HH:mm' : 'h:mm a'),
  };
}
