import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { CATEGORIES, EQUIPMENT, EXERCISE_TYPES, LEVELS, MUSCLES } from '../domain/catalogue/types';
import { exerciseFiles } from './exercise-files';
import { skillFiles } from './skill-files';

const SLUG = '[a-z0-9]+(-[a-z0-9]+)*';
const id = z.string().regex(new RegExp(`^${SLUG}$`));
const variationId = z.string().regex(new RegExp(`^${SLUG}\\.${SLUG}$`));
const stepId = z.string().regex(new RegExp(`^${SLUG}:(?!\\d+$)${SLUG}$`));
const name = z.string().regex(/^\S(.{0,58}\S)?$/);
const sentences = z.string().regex(/^[A-Z].*\.$/, 'Write full sentences on one line.');
const some = (item) => z.array(item).min(1);

const variation = z.strictObject({
  id: variationId,
  name,
  aliases: some(name).optional(),
  description: sentences,
  equipment: some(some(z.enum(EQUIPMENT))).optional(),
  assisted: z.literal(true).optional(),
  perSide: z.literal(true).optional(),
});

const exercise = z.strictObject({
  id,
  name,
  aliases: some(name).optional(),
  category: z.enum(CATEGORIES),
  type: z.enum(EXERCISE_TYPES),
  usesBodyWeight: z.boolean().optional(),
  muscles: some(z.enum(MUSCLES)),
  setUp: sentences,
  movement: sentences,
  cues: z.array(sentences).min(2).max(3),
  faults: some(sentences),
  safety: sentences.optional(),
  variations: some(variation),
});

const step = z.strictObject({
  id: stepId,
  variationId,
  sets: z.int().positive(),
  bodyWeightShare: z.number().positive().optional(),
  note: sentences,
});

const skill = z.strictObject({
  id,
  name,
  aliases: some(name).optional(),
  category: z.enum(CATEGORIES),
  level: z.enum(LEVELS),
  explanation: sentences,
  requiredStepIds: some(stepId).optional(),
  steps: z
    .array(
      step.extend({ reps: z.int().positive() }).or(step.extend({ seconds: z.int().positive() })),
    )
    .min(2),
});

describe.each([
  { folder: 'exercises', schema: exercise, loaded: exerciseFiles },
  { folder: 'skills', schema: skill, loaded: skillFiles },
])('the files in $folder', ({ folder, schema, loaded }) => {
  test.each(readdirSync(join(__dirname, folder)))(
    '%s has the right shape and is loaded',
    (file) => {
      const entries = JSON.parse(readFileSync(join(__dirname, folder, file), 'utf8'));

      expect(some(schema).safeParse(entries).error?.issues).toBeUndefined();
      expect(loaded.map(([first]) => first.id)).toContain(entries[0].id);
    },
  );
});
