import { format } from 'date-fns/format';
import type { Region } from '../settings/types';
import { dateOf, daysBetween } from '../time/day';
import type { Day, Instant } from '../time/types';

export interface DateFormat {
  /** "8 Jan", with the year unless it is the year of `today`. */
  day: (day: Day, today?: Day) => string;
  /** "Friday 8 January", with the year on the same terms. */
  longDay: (day: Day, today?: Day) => string;
  /** "Today", "Yesterday", "Tuesday" within the week, and then the date. */
  recentDay: (day: Day, today: Day) => string;
  /** "January 2027". */
  month: (day: Day) => string;
  time: (moment: Instant) => string;
}

export function createDateFormat({ dateOrder, uses24HourClock }: Region): DateFormat {
  const dayFirst = dateOrder === 'dmy';
  const write = (pattern: string, day: Day, today?: Day): string => {
    const year = day.slice(0, 4) === today?.slice(0, 4) ? '' : dayFirst ? ' yyyy' : ', yyyy';
    return format(dateOf(day), pattern + year);
  };
  const shortDay = (day: Day, today?: Day): string =>
    write(dayFirst ? 'd MMM' : 'MMM d', day, today);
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
