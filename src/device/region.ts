import {
  getCountry,
  getNumberFormatSettings,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import type { Region } from '../domain/settings/types';
import type { Weekday } from '../domain/time/types';

type ByCountry<Value> = [value: Value, countries: string][];

// Hermes cannot tell either of these. The tables follow Unicode's CLDR, and list the exceptions.
const FIRST_WEEKDAYS: ByCountry<Weekday> = [
  [0, 'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH'],
  [0, 'MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW'],
  [5, 'MV'],
  [6, 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'],
];
const DATE_ORDERS: ByCountry<Region['dateOrder']> = [
  ['mdy', 'AS GU MH MP PA PH PR UM US VI'],
  ['ymd', 'AF BT CA CN HU IR JP KP KR LK LT MN NP SE TW ZA'],
];

function lookUp<Value>(table: ByCountry<Value>, country: string): Value | undefined {
  return table.find(([, countries]) => countries.split(' ').includes(country))?.[0];
}

export function readRegion(): Region {
  const country = getCountry();
  return {
    ...getNumberFormatSettings(),
    weekStartsOn: lookUp(FIRST_WEEKDAYS, country) ?? 1,
    dateOrder: lookUp(DATE_ORDERS, country) ?? 'dmy',
    uses24HourClock: uses24HourClock(),
    usesMetric: usesMetricSystem(),
  };
}
