import type { Catalogue, Movement } from '../catalogue/catalogue';
import { matchKeywords } from '../catalogue/search-ranking';
import { respace } from '../catalogue/search-spacing';
import { searchWords } from '../catalogue/search-words';
import { unique } from '../collections';
import type { SessionDigest } from './session-digest';

/** A workout that was found, with only the exercises and notes that it was found by. */
export type HistoryMatch = SessionDigest & { found: Pick<SessionDigest, 'variationIds' | 'notes'> };

/** Names only: by its muscles, "shoulder" would bury the note about a sore one. */
function namesOf({ exercise, variation }: Movement): string[] {
  const qualified = [exercise.name, ...exercise.aliases].map((name) => `${name} ${variation.name}`);
  return [...qualified, ...variation.aliases];
}

/**
 * Finds the workouts that have the query's words in their title, in one note or in one exercise's
 * name. Where none has, the words may be spread over these: "dips elbow".
 */
export function historySearch(
  sessions: readonly SessionDigest[],
  catalogue: Catalogue,
): (query: string) => HistoryMatch[] {
  // Thousands of workouts share a few titles and exercises, so each text is searched only once.
  const texts = new Set<string>();
  const variationIds = new Set<string>();
  for (const session of sessions) {
    texts.add(session.title);
    for (const note of session.notes) texts.add(note);
    for (const id of session.variationIds) variationIds.add(id);
  }
  const entry = (item: string, text: string) => ({
    item,
    phrases: [],
    keywords: searchWords(text),
  });
  const written = [...texts].map((text) => entry(text, text));
  const named = [...variationIds].flatMap((id) =>
    namesOf(catalogue.movement(id)).map((name) => entry(id, name)),
  );
  const knownWords = unique(named.flatMap(({ keywords }) => keywords));

  function withAll(phrases: readonly string[][]): HistoryMatch[] {
    const hits = phrases.map((words) => ({
      texts: new Set(matchKeywords(written, words)),
      ids: new Set(matchKeywords(named, words)),
    }));
    if (hits.some(({ texts, ids }) => texts.size + ids.size === 0)) return [];
    return sessions
      .filter(({ title, notes, variationIds }) =>
        hits.every(
          ({ texts, ids }) =>
            texts.has(title) ||
            notes.some((note) => texts.has(note)) ||
            variationIds.some((id) => ids.has(id)),
        ),
      )
      .map((session) => ({
        ...session,
        found: {
          notes: session.notes.filter((note) => hits.some(({ texts }) => texts.has(note))),
          variationIds: session.variationIds.filter((id) => hits.some(({ ids }) => ids.has(id))),
        },
      }));
  }

  return (query) => {
    const words = searchWords(query);
    const readings = [[words], [respace(words, knownWords)], words.map((word) => [word])];
    for (const phrases of readings) {
      const matches = withAll(phrases);
      if (matches.length > 0) return matches;
    }
    return [];
  };
}
