import { searchWords } from '../../catalogue/search-words';
import type { Category } from '../../catalogue/types';
import type { SourceName, SourceSet, Traits } from '../types';

/** In order, so that a leg raise is core, a leg curl legs and a triceps pulldown push. */
const CATEGORY_WORDS: [Category, RegExp][] = [
  ['core', /\b(ab|core|crunch|plank|sit up|twist|oblique|(leg|knee) raise)\b/],
  ['legs', /\b(leg|squat|lunge|calf|glute|hip|quad|hamstring|deadlift|jump|step)\b/],
  ['balance', /\b(handstand|headstand|balance)\b/],
  ['push', /\b(tricep|press|push|dip)\b/],
  ['pull', /\b(pull\w*|row|chin|curl|lat|back|bicep|shrug|hang|lever|rear|reverse fly)\b/],
  ['push', /\b(chest|shoulder)\b/],
];

export function guessCategory(text: string): Category | undefined {
  const words = searchWords(text).join(' ');
  return CATEGORY_WORDS.find(([, pattern]) => pattern.test(words))?.[0];
}

/** What a new exercise of this name is like: as the file says, or else as its sets suggest. */
export function suggestTraits({ text, traits }: SourceName, sets: readonly SourceSet[]): Traits {
  const mostly = (test: (set: SourceSet) => boolean): boolean =>
    sets.filter(test).length * 2 > sets.length;
  const assisted = sets.some(({ weight }) => weight && weight.value < 0);
  const lifted = !assisted && mostly(({ weight }) => (weight?.value ?? 0) > 0);
  const counted = lifted ? 'weighted' : 'reps';
  return {
    type: traits.type ?? (mostly(({ values }) => !values.reps) ? 'hold' : counted),
    usesBodyWeight: traits.usesBodyWeight ?? !lifted,
    category: traits.category ?? guessCategory(text) ?? 'push',
  };
}
