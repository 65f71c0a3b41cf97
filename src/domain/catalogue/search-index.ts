import { unique } from '../collections';
import type { Catalogue, Movement } from './catalogue';
import { CATEGORY_LABELS, EQUIPMENT_LABELS, LEVEL_LABELS, MUSCLE_LABELS } from './labels';
import type { Phrase, SearchEntry } from './search-ranking';
import { searchWords } from './search-words';
import { LEVELS, type Exercise, type Skill } from './types';
import { usualVariation } from './usual-variation';

export interface SearchIndex<Item> {
  /** Everything, in the order for browsing. */
  items: readonly Item[];
  /** The same, in the order that settles equally good matches. */
  entries: readonly SearchEntry<Item>[];
  knownWords: readonly string[];
}

function toPhrase(name: string, isAlias: boolean): Phrase {
  return { name: searchWords(name), isAlias, qualifier: [] };
}

function phrasesOf({ name, aliases }: Exercise | Skill): Phrase[] {
  return [toPhrase(name, false), ...aliases.map((alias) => toPhrase(alias, true))];
}

function toEntry<Item>(
  item: Item,
  phrases: readonly Phrase[],
  otherWords: readonly string[],
): SearchEntry<Item> {
  const nameWords = phrases.flatMap(({ name, qualifier }) => name.concat(qualifier));
  return { item, phrases, keywords: unique(nameWords.concat(otherWords)) };
}

function toIndex<Item>(
  entries: readonly SearchEntry<Item>[],
  prominenceOf: (item: Item) => number,
): SearchIndex<Item> {
  return {
    items: entries.map(({ item }) => item),
    entries: [...entries].sort((a, b) => prominenceOf(b.item) - prominenceOf(a.item)),
    knownWords: unique(entries.flatMap(({ keywords }) => keywords)),
  };
}

function listedByName<Item extends Exercise | Skill>(items: readonly Item[]): Item[] {
  return items
    .filter(({ archived }) => !archived)
    .map((item) => ({ item, key: searchWords(item.name).join(' ') }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}

function movementEntries(catalogue: Catalogue, exercise: Exercise): SearchEntry<Movement>[] {
  const names = phrasesOf(exercise);
  const usual = usualVariation(catalogue, exercise);
  const muscles = exercise.muscles.map((muscle) => MUSCLE_LABELS[muscle]);
  const exerciseWords = searchWords([CATEGORY_LABELS[exercise.category], ...muscles].join(' '));

  return catalogue
    .variationsOf(exercise.id)
    .filter(({ archived }) => !archived)
    .map((variation) => {
      const qualifier = searchWords(variation.name);
      const phrases = [
        ...(variation === usual ? names : []),
        ...names.map((phrase) => ({ ...phrase, qualifier })),
        ...variation.aliases.map((alias) => toPhrase(alias, true)),
      ];
      const equipment = variation.equipment.flat().map((item) => EQUIPMENT_LABELS[item]);
      const otherWords = exerciseWords.concat(searchWords(equipment.join(' ')));
      return toEntry({ exercise, variation }, phrases, otherWords);
    });
}

/** The staples are the exercises with many variations, so "bench" means the press, not the dip. */
function prominence(catalogue: Catalogue, exercise: Exercise): number {
  return catalogue.variationsOf(exercise.id).length;
}

export function indexMovements(catalogue: Catalogue): SearchIndex<Movement> {
  const entries = listedByName(catalogue.exercises).flatMap((exercise) =>
    movementEntries(catalogue, exercise),
  );
  return toIndex(entries, ({ exercise }) => prominence(catalogue, exercise));
}

/** A user's own skills have no level, and come before the beginners' ones. */
function ease({ level }: Skill): number {
  return level ? -LEVELS.indexOf(level) : 1;
}

export function indexSkills(catalogue: Catalogue): SearchIndex<Skill> {
  const skills = listedByName(catalogue.skills).sort((a, b) => ease(b) - ease(a));
  const entries = skills.map((skill) => {
    const stepNames = skill.steps
      .flatMap(({ variationId }) => catalogue.findMovement(variationId) ?? [])
      .flatMap(({ exercise, variation }) => [exercise.name, variation.name]);
    const labels = [CATEGORY_LABELS[skill.category], skill.level ? LEVEL_LABELS[skill.level] : ''];
    return toEntry(skill, phrasesOf(skill), searchWords([...labels, ...stepNames].join(' ')));
  });
  return toIndex(entries, ease);
}
