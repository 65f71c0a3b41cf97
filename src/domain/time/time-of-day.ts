import { dateOf } from './day';
import type { Day, Instant } from './types';

const TYPED_TIME = /^(\d{1,2})[:.,h ]?(\d{2})?\s*(?:([ap])\.?\s*m?\.?)?$/i;

/** Reads "18:30", "1830", "18" or "6:30 pm" as that local time on the day. */
export function readTimeOn(day: Day, text: string): Instant | null {
  const [, hourText, minuteText = '0', half] = TYPED_TIME.exec(text.trim()) ?? [];
  const [hour, minute] = [Number(hourText), Number(minuteText)];
  if (!hourText || minute > 59 || hour > (half ? 12 : 23)) return null;
  const afternoon = half?.toLowerCase() === 'p' ? 12 : 0;
  return dateOf(day).setHours(half ? (hour % 12) + afternoon : hour, minute);
}
