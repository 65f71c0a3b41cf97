import fc from 'fast-check';
import { catalogue, hold, inKg, reps } from '../../../test/support/workouts';
import { describeRecord } from './describe-record';
import { bestRecords, headlineBests } from './headline';
import { NO_BESTS, replay } from './replay';

function judge(variationId, sets, bodyWeightKg = null) {
  const movement = catalogue.movement(variationId);
  const numbered = sets.map((set, index) => ({ ...set, id: String(index) }));
  const effort = { sessionId: 's', day: '2026-06-15', bodyWeightKg, sets: numbered };
  const { bests, records } = replay(NO_BESTS, effort, movement);
  return {
    records,
    metrics: numbered.map(({ id }) =>
      records.filter((r) => r.setEntryId === id).map((r) => r.metric),
    ),
    words: records.map((record) => describeRecord(record, movement, inKg).sentence),
    headline: Object.fromEntries(headlineBests(bests).map(({ metric, value }) => [metric, value])),
  };
}

const PULL_UP = 'pull-up.standard';
const SQUAT = 'back-squat.barbell';

test('of 5, 6 and 7 reps in a first workout, only the 5 is no record', () => {
  expect(judge(PULL_UP, [reps(5)]).headline.maxReps).toBe(5);
  const { metrics, records } = judge(PULL_UP, [reps(5), reps(6), reps(7)]);
  expect(metrics).toEqual([[], ['maxReps'], ['maxReps']]);
  expect(bestRecords(records).map((record) => record.value)).toEqual([7]);
});

test('reps are compared with earlier sets at this weight or heavier', () => {
  const sets = [reps(8, 0), reps(12, -30), reps(9, 0), reps(9, 0), reps(5, 20), reps(6, 20)];
  const { metrics, words } = judge(PULL_UP, sets);
  expect(metrics).toEqual([[], ['maxReps'], ['maxReps'], [], ['maxWeight'], ['maxReps']]);
  expect(words).toEqual([
    'Most reps: 12 reps at −30 kg, was 8 reps at body weight',
    'Most reps: 9 reps at body weight, was 8 reps',
    'Heaviest weight: +20 kg, was body weight',
    'Most reps: 6 reps at +20 kg, was 5 reps',
  ]);
  expect(judge(PULL_UP, sets.slice(0, 2)).headline.maxReps).toBe(8);
});

test('less assistance and the first unassisted set are weight records', () => {
  const sets = [reps(5, -30), reps(5, -20), reps(5)];
  expect(judge(PULL_UP, sets).words).toEqual([
    'Less assistance: −20 kg, was −30 kg',
    'First unassisted: body weight, was −20 kg',
  ]);
  expect(judge('pull-up.band-assisted', sets).words.join()).not.toMatch(/unassisted|body weight/);
});

test('a weight lifted for no reps, and a warm-up, set no record', () => {
  const sets = [reps(5, 100), reps(0, 140, { holdSec: 3 }), reps(9, 120, { kind: 'warmup' })];
  expect(judge(SQUAT, sets).records).toEqual([]);
});

test('225 lb ties with the same weight imported as 102.06 kg', () => {
  expect(judge(SQUAT, [reps(5, 102.06), reps(5, 102.1)]).records).toEqual([]);
});

describe('estimated one-rep max', () => {
  test('leaves the body out of other lifts', () => {
    expect(inKg.estimate(judge(SQUAT, [reps(5, 100)], 80).headline.e1rm)).toBe('116.7 kg');
  });

  test('includes the body where it moves, and needs a body weight there', () => {
    expect(judge(PULL_UP, [reps(6, 20)], 80).headline.e1rm).toBeCloseTo(120);
    expect(judge(PULL_UP, [reps(6, 20)]).headline.e1rm).toBeUndefined();
  });

  test('counts for 1 to 12 reps, and the first one is a baseline', () => {
    const { metrics, headline } = judge(SQUAT, [reps(13, 100), reps(12, 100)]);
    expect(metrics).toEqual([[], []]);
    expect(headline.e1rm).toBeCloseTo(140);
  });

  test('is kept but not announced without added weight', () => {
    const { metrics, headline } = judge(PULL_UP, [reps(5), reps(6)], 80);
    expect(metrics).toEqual([[], ['maxReps']]);
    expect(headline.e1rm).toBeCloseTo(96);
    expect(judge(PULL_UP, [reps(5, 5), reps(6, 5)], 80).metrics[1]).toEqual(['maxReps', 'e1rm']);
  });

  test('80 × 10 ties with 100 × 2', () => {
    expect(judge(SQUAT, [reps(10, 80), reps(2, 100)]).metrics[1]).toEqual(['maxWeight']);
    expect(judge(SQUAT, [reps(2, 100), reps(10, 80)]).metrics[1]).toEqual(['maxReps']);
  });
});

test('a banded hold hides neither the first unassisted one nor the next', () => {
  const { words, headline } = judge('front-lever.full', [hold(15, -25), hold(4), hold(5), hold(5)]);
  expect(words).toEqual([
    'First unassisted: 4 s at body weight, was 15 s at −25 kg',
    'Longest hold: 5 s at body weight, was 4 s',
  ]);
  expect(headline).toEqual({ maxHold: 5 });
});

test('keeping only the standing bests gives the same records as comparing with every set', () => {
  const set = fc.tuple(fc.integer({ min: 1, max: 15 }), fc.integer({ min: -4, max: 6 }));
  const property = fc.property(fc.array(set, { maxLength: 40, size: 'max' }), (pairs) => {
    const sets = pairs.map(([count, plates]) => reps(count, plates * 2.5));
    const expected = sets.map((current, index) => {
      const rivals = sets.slice(0, index).filter((other) => other.weightKg >= current.weightKg);
      if (rivals.length === 0) return index === 0 ? [] : ['maxWeight'];
      return rivals.every((other) => other.reps < current.reps) ? ['maxReps'] : [];
    });
    expect(judge(PULL_UP, sets).metrics).toEqual(expected);
  });
  fc.assert(property, { seed: 2 });
});
