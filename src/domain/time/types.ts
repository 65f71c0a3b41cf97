/** Milliseconds since 1970-01-01 UTC. */
export type Instant = number;

/** A calendar day as `yyyy-MM-dd`. It has no time zone, and sorts as text. */
export type Day = string;

/** 0 is Sunday, as in date-fns. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export interface Dated {
  day: Day;
}
