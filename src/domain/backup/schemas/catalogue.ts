import { z } from 'zod';
import { CATEGORIES, EQUIPMENT, EXERCISE_TYPES, LEVELS, MUSCLES } from '../../catalogue/types';
import type { Exercise, Skill, SkillStep, Variation } from '../../catalogue/types';
import { LIMITS } from '../../limits';
import { amount, id, instant, shapeOf, text, wholeWithin } from './parts';

const entryFields = {
  id,
  name: text,
  aliases: z.array(text),
  builtIn: z.boolean(),
  archived: z.boolean(),
};

export const exercise = shapeOf<Exercise>({
  ...entryFields,
  category: z.enum(CATEGORIES),
  type: z.enum(EXERCISE_TYPES),
  usesBodyWeight: z.boolean(),
  explanation: text,
  cues: z.array(text),
  faults: z.array(text),
  safety: text.nullable(),
  muscles: z.array(z.enum(MUSCLES)),
  imageUri: text.nullable(),
  createdAt: instant,
});

export const variation = shapeOf<Variation>({
  ...entryFields,
  exerciseId: id,
  sortOrder: z.number(),
  description: text,
  equipment: z.array(z.array(z.enum(EQUIPMENT))),
  assisted: z.boolean(),
  perSide: z.boolean(),
  figureId: id.nullable(),
});

const step = shapeOf<SkillStep>({
  id,
  variationId: id,
  criterionType: z.enum(['reps', 'hold']),
  criterionValue: amount,
  criterionSets: wholeWithin(LIMITS.sets),
  bodyWeightShare: amount.nullable(),
  note: text,
});

export const skill = shapeOf<Skill>({
  ...entryFields,
  category: z.enum(CATEGORIES),
  level: z.enum(LEVELS).nullable(),
  explanation: text,
  imageUri: text.nullable(),
  steps: z.array(step),
  requiredStepIds: z.array(id),
});
