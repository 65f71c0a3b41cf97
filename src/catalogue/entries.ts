import type { Exercise, Skill, SkillStep, Variation } from '../domain/catalogue/types';

/** How the JSON files write a domain type: some fields always, others only when not the default. */
type Written<Type, Always extends keyof Type, Optional extends keyof Type> = Pick<Type, Always> &
  Partial<Pick<Type, Optional>>;

type VariationEntry = Written<
  Variation,
  'id' | 'name' | 'description',
  'aliases' | 'equipment' | 'assisted' | 'perSide'
>;

export type ExerciseEntry = Written<
  Exercise,
  'id' | 'name' | 'category' | 'type' | 'muscles' | 'cues' | 'faults',
  'aliases' | 'usesBodyWeight' | 'safety'
> & { setUp: string; movement: string; variations: VariationEntry[] };

type Criterion = { sets: number; reps: number } | { sets: number; seconds: number };

export type StepEntry = Written<SkillStep, 'id' | 'variationId' | 'note', 'bodyWeightShare'> &
  Criterion;

export type SkillEntry = Written<
  Skill,
  'id' | 'name' | 'category' | 'level' | 'explanation',
  'aliases' | 'requiredStepIds'
> & { steps: StepEntry[] };
