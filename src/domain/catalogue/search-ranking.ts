type Words = readonly string[];

/** One way of naming an item: "inverted row", with "wide" as its qualifier. */
export interface Phrase {
  name: Words;
  isAlias: boolean;
  qualifier: Words;
}

export interface SearchEntry<Item> {
  item: Item;
  phrases: readonly Phrase[];
  /** The words of all its names, and looser ones such as its muscles and equipment. */
  keywords: Words;
}

/** What counts against a match. The cheapest comes first, and an exact name costs nothing. */
const COST = {
  anyVariationOfName: 0.5,
  halfTypedWord: 1,
  missingQualifierWord: 1,
  noQualifier: 2,
  missingNameWord: 4,
  missingFirstWord: 4,
  wholeAlias: 1,
  partOfAlias: 6,
};

/** Thai, Japanese, Chinese and Korean names are often written without spaces. */
const UNSPACED_SCRIPT = /[\u0e01-\u0e2e\u1100-\u11ff\u3041-\u9fff]/;

interface Term {
  text: string;
  matches: (word: string) => boolean;
}

function toTerm(text: string): Term {
  return {
    text,
    matches: UNSPACED_SCRIPT.test(text)
      ? (word) => word.includes(text)
      : (word) => word.startsWith(text),
  };
}

function isTyped(word: string, terms: readonly Term[]): boolean {
  return terms.some(({ text }) => text === word);
}

function unmatched(words: Words, terms: readonly Term[]): string[] {
  return words.filter((word) => !terms.some(({ matches }) => matches(word)));
}

function nameCost({ name, isAlias }: Phrase, terms: readonly Term[]): number {
  // One term stands for one word, so the "t" of "t bar" does not cover both "toes" and "to".
  const missing = Math.max(unmatched(name, terms).length, name.length - terms.length);
  const cost =
    missing * COST.missingNameWord +
    unmatched(name.slice(0, 1), terms).length * COST.missingFirstWord;
  if (!isAlias) return cost;
  return cost + (name.every((word) => isTyped(word, terms)) ? COST.wholeAlias : COST.partOfAlias);
}

function qualifierCost({ name, qualifier }: Phrase, terms: readonly Term[]): number {
  // The "up" of "pull-up" is spent on the name, and does not also begin "upright".
  const spare = terms.filter(({ text }) => !name.includes(text) || qualifier.includes(text));
  const missing = unmatched(qualifier, spare).length;
  // A flat cost keeps an exercise's variations in their own order when only it was named.
  if (missing > 0 && missing === qualifier.length) return COST.noQualifier;
  return missing * COST.missingQualifierWord;
}

function phraseCost(phrase: Phrase, terms: readonly Term[]): number {
  const { name, qualifier } = phrase;
  if (!terms.every(({ matches }) => name.some(matches) || qualifier.some(matches))) return Infinity;

  const typed = terms.map(({ text }) => text).join(' ');
  if (!phrase.isAlias && qualifier.length > 0 && typed === name.join(' '))
    return COST.anyVariationOfName;

  const halfTyped = terms.filter(({ text }) => !name.includes(text) && !qualifier.includes(text));
  return (
    halfTyped.length * COST.halfTypedWord + nameCost(phrase, terms) + qualifierCost(phrase, terms)
  );
}

/** The items with a name that has every word, best first. Ties keep the order of `entries`. */
export function matchNames<Item>(entries: readonly SearchEntry<Item>[], words: Words): Item[] {
  const terms = words.map(toTerm);
  return entries
    .map(({ item, phrases }, position) => ({
      item,
      position,
      cost: Math.min(...phrases.map((phrase) => phraseCost(phrase, terms))),
    }))
    .filter(({ cost }) => cost < Infinity)
    .sort((a, b) => a.cost - b.cost || a.position - b.position)
    .map(({ item }) => item);
}

export function matchKeywords<Item>(entries: readonly SearchEntry<Item>[], words: Words): Item[] {
  const terms = words.map(toTerm);
  return entries
    .filter(({ keywords }) => terms.every(({ matches }) => keywords.some(matches)))
    .map(({ item }) => item);
}
