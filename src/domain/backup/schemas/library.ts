import { z } from 'zod';
import { EQUIPMENT } from '../../catalogue/types';
import { WEIGHT_MEANINGS, type PastImport } from '../../import/types';
import { LIMITS } from '../../limits';
import type { Routine, RoutineItem } from '../../routines/types';
import type { SetValues } from '../../sessions/types';
import { BAND_COLOURS } from '../../settings/types';
import type {
  Band,
  BodyWeightEntry,
  Preferences,
  RememberedMatch,
  Settings,
} from '../../settings/types';
import type { MasteryDecision, SkillProgress } from '../../skills/types';
import { UNITS } from '../../units/types';
import type { Library } from '../types';
import { exercise, skill, variation } from './catalogue';
import { amount, day, id, importKey, instant, shapeOf, text, within } from './parts';
import { setValueFields, targetFields } from './sessions';

const routineItem = shapeOf<RoutineItem>({
  id: z.string(),
  variationId: id,
  ...targetFields,
  restSec: within(LIMITS.restSec),
  groupId: z.string().nullable(),
  note: text,
  targetsEditedAt: instant.nullable(),
  weightEditedAt: instant.nullable(),
  setPlan: z.array(shapeOf<SetValues>(setValueFields)),
});

const routine = shapeOf<Routine>({
  id,
  name: text,
  notes: text,
  items: z.array(routineItem),
  createdAt: instant,
  updatedAt: instant,
});

const progress = shapeOf<SkillProgress>({
  skillId: id,
  goal: shapeOf<NonNullable<SkillProgress['goal']>>({
    createdAt: instant,
    archived: z.boolean(),
  }).nullable(),
  decisions: z.record(id, shapeOf<MasteryDecision>({ mastered: z.boolean(), decidedAt: instant })),
});

const preferences = shapeOf<Preferences>({
  settings: shapeOf<Settings>({
    unit: z.enum(UNITS),
    defaultRestSec: within(LIMITS.restSec),
    restStartsMinimised: z.boolean(),
    holdLeadInSec: amount,
    holdReachSec: amount,
    holdBeepEverySec: amount,
  }),
  bands: z.array(
    shapeOf<Band>({
      id: z.string(),
      name: text,
      colour: z.enum(BAND_COLOURS),
      assistanceKg: amount,
    }),
  ),
  variationNotes: z.record(id, text),
  trainingSetup: shapeOf<NonNullable<Preferences['trainingSetup']>>({
    equipment: z.array(z.enum(EQUIPMENT)),
    minutes: amount,
  }).nullable(),
  importMatches: z.array(
    shapeOf<RememberedMatch>({
      name: text,
      variationId: id,
      weights: z.enum(WEIGHT_MEANINGS).optional(),
    }),
  ),
  lastBackupAt: instant.nullable(),
  seenHints: z.array(text),
});

const pastImport = shapeOf<PastImport>({
  id,
  fileName: text,
  importedAt: instant,
  workouts: amount,
  updated: amount,
  sets: amount,
  buildsOnIds: z.array(id),
  madeVariationIds: z.array(id),
});

export const librarySchema = shapeOf<Library>({
  exercises: z.array(exercise),
  variations: z.array(variation),
  skills: z.array(skill),
  routines: z.array(routine),
  progress: z.array(progress),
  weights: z.array(shapeOf<BodyWeightEntry>({ day, weightKg: within(LIMITS.bodyWeightKg) })),
  preferences,
  imports: z.array(pastImport),
  deletedWorkouts: z.array(importKey),
});
