import { groupBy } from './collections';
import { countOf, listOf } from './words';

/** A stored row that is not as it was written. */
export interface Unreadable {
  collection: string;
  id: string;
}

/** What the last repair came to. */
export interface Damage {
  /** The trainee's own rows, which nothing can rebuild. They stay in the file, left out of results. */
  unreadable: Unreadable[];
  acknowledged: boolean;
}

const NOUNS: Record<string, [singular: string, plural?: string]> = {
  sessions: ['workout'],
  routines: ['routine'],
  exercises: ['exercise'],
  variations: ['variation'],
  skills: ['skill'],
  progress: ['entry of skill progress', 'entries of skill progress'],
  weights: ['body weight'],
  keyed: ['group of settings', 'groups of settings'],
};

/** "2 workouts and 1 routine". */
export function describeUnreadable(unreadable: readonly Unreadable[]): string {
  const groups = [...groupBy(unreadable, ({ collection }) => collection)];
  return listOf(groups.map(([name, { length }]) => countOf(length, ...(NOUNS[name] ?? ['item']))));
}
