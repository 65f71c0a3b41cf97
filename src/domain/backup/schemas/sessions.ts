import { z } from 'zod';
import { LIMITS } from '../../limits';
import { SET_KINDS } from '../../sessions/types';
import type { ActiveSession, Block, FinishedSession, HoldRun, Rest } from '../../sessions/types';
import type { EarlierVersion, ImportMarks } from '../../sessions/types';
import type { SessionTimers, SetEntry, SetValues, Sides, Targets } from '../../sessions/types';
import { BAND_COLOURS } from '../../settings/types';
import { amount, day, id, importKey, instant, shapeOf, text, wholeWithin, within } from './parts';

const weightKg = within(LIMITS.weightKg).nullable();

export const setValueFields = {
  kind: z.enum(SET_KINDS),
  reps: wholeWithin(LIMITS.reps).nullable(),
  weightKg,
  holdSec: wholeWithin(LIMITS.holdSec).nullable(),
  sides: shapeOf<Sides>({ left: amount.nullable(), right: amount.nullable() }).optional(),
  band: shapeOf<Required<SetValues>['band']>({
    name: text,
    colour: z.enum(BAND_COLOURS),
  }).optional(),
};

export const targetFields = {
  targetSets: wholeWithin({ min: 0, max: 1000 }),
  targetReps: amount.nullable(),
  targetRepsMax: amount.nullable(),
  targetHoldSec: amount.nullable(),
  targetWeightKg: weightKg,
};

const set = shapeOf<SetEntry>({
  id: z.string(),
  ...setValueFields,
  done: z.boolean(),
  doneAt: instant.optional(),
  rpe: within(LIMITS.rpe).optional(),
});

const block = shapeOf<Block>({
  id: z.string(),
  variationId: id,
  restSec: within(LIMITS.restSec).nullable(),
  targets: shapeOf<Targets>(targetFields).nullable(),
  note: text,
  groupId: z.string().nullable(),
  routineItemId: z.string().nullable(),
  sets: z.array(set),
});

const timers = shapeOf<SessionTimers>({
  rest: shapeOf<Rest>({ endsAt: instant, durationSec: amount, afterSetId: z.string() }).nullable(),
  restMinimised: z.boolean(),
  hold: shapeOf<HoldRun>({
    setId: z.string(),
    startsAt: instant,
    targetSec: amount.nullable(),
    side: z.enum(['left', 'right']).nullable(),
    leftSec: amount.nullable(),
  }).nullable(),
});

const sessionFields = {
  id,
  title: text,
  notes: text,
  startedAt: instant,
  day,
  bodyWeightKg: within(LIMITS.bodyWeightKg).nullable(),
  sourceRoutineId: id.nullable(),
  clonedFromSessionId: id.nullable(),
  blocks: z.array(block),
};

const importFields = {
  importId: id.optional(),
  importMarks: shapeOf<ImportMarks>({
    digest: id,
    sets: z.record(z.string(), id),
    notes: z.array(id),
  }).optional(),
};

const earlierVersion = shapeOf<EarlierVersion>({
  notes: text,
  blocks: z.array(block),
  ...importFields,
});

export const sessionsSchema = z.array(
  z.union([
    shapeOf<FinishedSession>({
      ...sessionFields,
      status: z.literal('finished'),
      endedAt: instant,
      importKey: importKey.optional(),
      ...importFields,
      beforeImports: z.array(earlierVersion).optional(),
    }),
    shapeOf<ActiveSession>({
      ...sessionFields,
      status: z.literal('active'),
      endedAt: z.null(),
      timers,
    }),
  ]),
);
