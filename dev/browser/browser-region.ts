import type { Region } from '../../src/domain/settings/types';
import type { Weekday } from '../../src/domain/time/types';

/** Not every browser knows a locale's weeks. */
type Locale = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

const COUNTRIES_WITH_POUNDS = ['US', 'LR', 'MM'];

export function regionOf(language: string): Region {
  const locale: Locale = new Intl.Locale(language).maximize();
  const numberParts = new Intl.NumberFormat(language).formatToParts(1_234_567.5);
  const symbol = (part: string): string | undefined =>
    numberParts.find(({ type }) => type === part)?.value;
  const dateTime = new Intl.DateTimeFormat(language, { dateStyle: 'short', timeStyle: 'short' });
  const firstDatePart = dateTime
    .formatToParts(0)
    .find(({ type }) => ['day', 'month', 'year'].includes(type))?.type;

  return {
    decimalSeparator: symbol('decimal') ?? '.',
    groupingSeparator: symbol('group') ?? ',',
    weekStartsOn: ((locale.getWeekInfo?.().firstDay ?? 1) % 7) as Weekday,
    dateOrder: firstDatePart === 'year' ? 'ymd' : firstDatePart === 'month' ? 'mdy' : 'dmy',
    uses24HourClock: !dateTime.resolvedOptions().hour12,
    usesMetric: !COUNTRIES_WITH_POUNDS.includes(locale.region ?? ''),
  };
}

/** A phone has its region at hand, whereas loading `Intl`'s data would be a tenth of each launch. */
export function storedRegionOf(language: string): Region {
  const key = `rung-region-${language}`;
  const json = localStorage.getItem(key) ?? JSON.stringify(regionOf(language));
  localStorage.setItem(key, json);
  return JSON.parse(json) as Region;
}
