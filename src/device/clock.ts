import { getTimeZone } from 'react-native-localize';
import type { Instant } from '../domain/time/types';
import type { Clock } from '../ports/clock';

function wallTimeIn(timeZone: string, moment: Instant): Date {
  const written = new Date(moment).toLocaleString('en-GB', { timeZone, hourCycle: 'h23' });
  const [day, month = 1, year = 0, hour, minute, second] = written.split(/\D+/).map(Number);
  return new Date(year, month - 1, day, hour, minute, second);
}

const zoneAtLaunch = getTimeZone();

export const clock: Clock = {
  now: () => Date.now(),
  wallTime(moment) {
    // Hermes's `Date` keeps the zone that it was launched in, and an app can outlive a flight.
    const zone = getTimeZone();
    return zone === zoneAtLaunch ? new Date(moment) : wallTimeIn(zone, moment);
  },
  after(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
