import { unique } from '../collections';
import { rememberWhileKept } from '../remember';
import type { Catalogue, Movement } from './catalogue';
import { indexMovements, indexSkills, type SearchIndex } from './search-index';
import { matchKeywords, matchNames } from './search-ranking';
import { respace } from './search-spacing';
import { searchWords } from './search-words';
import type { Skill } from './types';

/** Best match first, with archived entries left out. An empty query gives everything. */
type Search<Item> = (catalogue: Catalogue, query: string) => Item[];

function find<Item>({ items, entries, knownWords }: SearchIndex<Item>, query: string): Item[] {
  const words = searchWords(query);
  if (words.length === 0) return [...items];

  const asTyped = matchNames(entries, words);
  const named = asTyped.length > 0 ? asTyped : matchNames(entries, respace(words, knownWords));
  if (named.length === 0) return matchKeywords(entries, words);

  // A lone "glutes" or "rings" is in a few names, but also asks for all that fits it.
  const wholeQuery = words.join(' ');
  const fitting = entries.filter(({ keywords }) => keywords.includes(wholeQuery));
  return unique([...named, ...fitting.map(({ item }) => item)]);
}

function searchOver<Item>(buildIndex: (catalogue: Catalogue) => SearchIndex<Item>): Search<Item> {
  const indexOf = rememberWhileKept(buildIndex);
  return (catalogue, query) => find(indexOf(catalogue), query);
}

/** With no query: by exercise name, then in the order of each exercise's variations. */
export const searchMovements: Search<Movement> = searchOver(indexMovements);

/** With no query: by level, easiest first, then by name. */
export const searchSkills: Search<Skill> = searchOver(indexSkills);
