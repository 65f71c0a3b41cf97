import type { Catalogue, Movement } from '../../catalogue/catalogue';
import { nameKey } from '../../catalogue/names';
import { usualVariation } from '../../catalogue/usual-variation';
import { unique } from '../../collections';
import { rememberWhileKept } from '../../remember';

/** Null where the words could mean two things. */
type Index = Map<string, Movement | null>;

export function nameWords(name: string): string[] {
  return nameKey(name).split(' ');
}

/** The same words in any order, or the same letters however they are spaced. */
function keysOf(words: readonly string[]): string[] {
  return words.length === 0 ? [] : [unique(words).sort().join(' '), `=${words.join('')}`];
}

export function areSameWords(some: readonly string[], others: readonly string[]): boolean {
  return keysOf(some).some((key) => keysOf(others).includes(key));
}

function buildIndexes(catalogue: Catalogue): Index[] {
  const own: Index = new Map();
  const named: Index = new Map();
  const combined: Index = new Map();
  for (const exercise of catalogue.exercises.filter(({ archived }) => !archived)) {
    const names = [exercise.name, ...exercise.aliases].map(nameWords);
    const usual = usualVariation(catalogue, exercise);
    for (const variation of catalogue.variationsOf(exercise.id)) {
      if (variation.archived) continue;
      const movement = { exercise, variation };
      const add = (bundled: Index, words: readonly string[]): void => {
        const index = variation.builtIn ? bundled : own;
        for (const key of keysOf(words)) {
          index.set(key, index.has(key) && index.get(key) !== movement ? null : movement);
        }
      };
      const qualifier = nameWords(variation.name);
      for (const alias of variation.aliases) add(named, nameWords(alias));
      for (const name of names) {
        if (variation === usual) add(named, name);
        add(combined, [...qualifier, ...name]);
      }
    }
  }
  return [own, named, combined];
}

const indexesOf = rememberWhileKept(buildIndexes);

/** The one movement that has exactly these words. The trainee's own come first. */
export function findByWords(catalogue: Catalogue, words: readonly string[]): Movement | null {
  const indexes = indexesOf(catalogue);
  for (const key of keysOf(words)) {
    const index = indexes.find((one) => one.has(key));
    if (index) return index.get(key) ?? null;
  }
  return null;
}
