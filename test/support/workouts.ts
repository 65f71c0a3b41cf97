import { BRITAIN, MONDAY_NOON } from '../../dev/node/node-services';
import { bundledCatalogue } from '../../src/catalogue/bundled-catalogue';
import { createCatalogue } from '../../src/domain/catalogue/catalogue';
import { createFormat } from '../../src/domain/format/format';
import { newBlock } from '../../src/domain/sessions/add-exercise';
import { finish } from '../../src/domain/sessions/finish';
import { BLANK_SET } from '../../src/domain/sessions/sets';
import { openSession } from '../../src/domain/sessions/start';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export { BRITAIN, MONDAY_NOON };

export const catalogue = createCatalogue(bundledCatalogue);

export const inKg = createFormat('kg', BRITAIN);
export const inLb = createFormat('lb', BRITAIN);

let made = 0;
export const newId = () => `t${String(++made).padStart(7, '0')}`;

export const reps = (count, weightKg = null, more = {}) => ({
  ...BLANK_SET,
  reps: count,
  weightKg,
  ...more,
});
export const hold = (holdSec, weightKg = null, more = {}) => ({
  ...BLANK_SET,
  holdSec,
  weightKg,
  ...more,
});

/** Its sets are done unless they say otherwise. */
export function block(variationId, sets, more = {}) {
  const rows = sets.map((set) => ({ id: newId(), done: true, ...set }));
  return { ...newBlock(variationId, [], newId), sets: rows, ...more };
}

export function activeWorkout(blocks, { startedAt = MONDAY_NOON, ...more } = {}) {
  return { ...openSession({ id: newId(), startedAt, bodyWeightKg: null }, { blocks }), ...more };
}

export function workout(blocks, { startedAt = MONDAY_NOON - DAY, ...more } = {}) {
  const active = activeWorkout(blocks, { startedAt });
  return { ...finish(active, { endedAt: startedAt + HOUR, tickOpenSets: false }), ...more };
}

export function routine(items, more = {}) {
  return {
    id: newId(),
    name: 'Pull day',
    notes: '',
    createdAt: 0,
    updatedAt: 0,
    items: items.map((item) => ({
      id: newId(),
      targetSets: 3,
      targetReps: null,
      targetRepsMax: null,
      targetHoldSec: null,
      targetWeightKg: null,
      restSec: 90,
      groupId: null,
      note: '',
      targetsEditedAt: null,
      weightEditedAt: null,
      setPlan: [],
      ...item,
    })),
    ...more,
  };
}
