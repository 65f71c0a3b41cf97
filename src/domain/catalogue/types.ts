import type { Instant } from '../time/types';

export const CATEGORIES = ['push', 'pull', 'core', 'balance', 'legs'] as const;
export type Category = (typeof CATEGORIES)[number];

export const EXERCISE_TYPES = ['reps', 'weighted', 'hold'] as const;
export type ExerciseType = (typeof EXERCISE_TYPES)[number];

export const LEVELS = ['beginner', 'intermediate', 'advanced', 'elite'] as const;
export type Level = (typeof LEVELS)[number];

export const EQUIPMENT = [
  'wall',
  'bench',
  'bar',
  'low-bar',
  'rings',
  'parallel-bars',
  'parallettes',
  'pole',
  'band',
  'ab-wheel',
  'ankle-anchor',
  'weight-belt',
  'barbell',
  'dumbbell',
  'kettlebell',
  'cable',
  'machine',
] as const;
export type Equipment = (typeof EQUIPMENT)[number];

export const MUSCLES = [
  'chest',
  'shoulders',
  'triceps',
  'biceps',
  'forearms',
  'lats',
  'upper-back',
  'lower-back',
  'abs',
  'obliques',
  'hip-flexors',
  'glutes',
  'quads',
  'hamstrings',
  'adductors',
  'calves',
] as const;
export type Muscle = (typeof MUSCLES)[number];

export const STANDARD_VARIATION = 'standard';

interface CatalogueEntry {
  id: string;
  name: string;
  /** Other names that search and import know it by. */
  aliases: string[];
  /** Bundled entries are read-only, and a catalogue update replaces them. */
  builtIn: boolean;
  /** Left out of lists and pickers, but kept for whatever still refers to it. */
  archived: boolean;
}

export interface Exercise extends CatalogueEntry {
  category: Category;
  type: ExerciseType;
  usesBodyWeight: boolean;
  /** Set-up and movement, in paragraphs parted by a blank line. */
  explanation: string;
  cues: string[];
  faults: string[];
  safety: string | null;
  muscles: Muscle[];
  /** Relative to app storage, as in `photos/<id>.jpg`. */
  imageUri: string | null;
  createdAt: Instant;
}

export interface Variation extends CatalogueEntry {
  exerciseId: string;
  sortOrder: number;
  /** What sets it apart from the exercise's other variations. */
  description: string;
  /** One item from each list is needed: `[['bar', 'rings'], ['band']]`. Empty means the floor. */
  equipment: Equipment[][];
  /** The help is part of the exercise and is not measured. */
  assisted: boolean;
  perSide: boolean;
  /** The bundled variation whose figure shows it: itself, or the original of a copy. */
  figureId: string | null;
}

export interface SkillStep {
  id: string;
  variationId: string;
  criterionType: 'reps' | 'hold';
  criterionValue: number;
  criterionSets: number;
  /** Added weight that each set needs, as a share of body weight: 0.25 is 25%. */
  bodyWeightShare: number | null;
  /** The form that counts. */
  note: string;
}

export interface Skill extends CatalogueEntry {
  category: Category;
  level: Level | null;
  explanation: string;
  imageUri: string | null;
  steps: SkillStep[];
  /** The prerequisites, each a step of another skill. */
  requiredStepIds: string[];
}

export interface CatalogueContent {
  exercises: readonly Exercise[];
  variations: readonly Variation[];
  skills: readonly Skill[];
}
