import fc from 'fast-check';
import { catalogue, hold, inKg, inLb, reps } from '../../../test/support/workouts';
import { toStoredKg } from '../units/weight';
import { describeEvidence } from './describe-step';
import { describeLiveAttempt } from './live-attempt';
import { nearnessOf } from './nearness';

const WARM_UP = { kind: 'warmup' };
const attempt = (sets, more = {}) => ({ sets, bodyWeightKg: null, endedAt: null, ...more });

/** Non-breaking spaces would not show in the expectations. */
const plain = (value) => JSON.parse(JSON.stringify(value).replaceAll('\u00A0', ' '));

function near(stepId, sets, more = {}, format = inKg) {
  const { step } = catalogue.findStep(stepId);
  return plain(nearnessOf(attempt(sets, more), step, catalogue.movement(step.variationId), format));
}

describe('nearness', () => {
  it('sets the workout beside the criterion', () => {
    expect(near('front-lever:advanced-tuck', [hold(12), hold(11), hold(10)])).toEqual({
      summary: '12, 11, 10 s of 3 × 15 s',
      share: 33 / 45,
      reason: null,
    });
  });

  it('takes the best sets in the order done, and a surplus makes up for nothing', () => {
    expect(near('pull-up:standard', [reps(7), reps(5), reps(12), reps(12)])).toMatchObject({
      summary: '7, 12, 12 of 3 × 8',
      share: 23 / 24,
    });
  });

  it.each([
    ['pull-up:standard', [reps(8, -30), reps(8, -30), reps(6)], 80, '2 sets', 'assisted'],
    ['pull-up:standard', [reps(8, null, WARM_UP)], 80, '1 set', 'warm-up'],
    ['weighted-pull-up:plus-25', [reps(5, 17.5)], 80, '1 set', 'under +20 kg'],
    ['weighted-pull-up:plus-25', [reps(5, 30)], null, '1 set', 'no body weight given'],
  ])('says why sets of %s did not count', (stepId, sets, bodyWeightKg, count, why) => {
    expect(near(stepId, sets, { bodyWeightKg }).reason).toBe(`${count} did not count: ${why}`);
  });

  it('does not mention the warm-ups before work sets', () => {
    expect(near('pull-up:standard', [reps(8, -30, WARM_UP), reps(6)])).toMatchObject({
      summary: '6 of 3 × 8',
      reason: null,
    });
  });

  it('names a weight that counts when it is typed in, in either unit', () => {
    const steps = catalogue.findSkill('weighted-dip').steps.map(({ id }) => id);
    fc.assert(
      fc.property(
        fc.constantFrom(...steps),
        fc.constantFrom(inKg, inLb),
        fc.integer({ min: 4000, max: 15000 }),
        (stepId, format, hundredths) => {
          const body = { bodyWeightKg: hundredths / 100 };
          const [, named] = /under \+([\d.]+)/.exec(near(stepId, [reps(5)], body, format).reason);
          const typed = toStoredKg(Number(named), format.unit);
          expect(near(stepId, [reps(5, typed)], body, format).reason).toBeNull();
        },
      ),
      { seed: 7, numRuns: 500 },
    );
  });
});

describe('a live block', () => {
  const placed = catalogue.findStep('pull-up:standard');
  const TOWARDS = 'Towards step 6 of Pull-up';
  const eights = [reps(8), reps(8), reps(8)];

  it.each([
    [[], undefined, ['Needs 3 × 8', TOWARDS]],
    [[], [reps(7), reps(6)], ['Last time 7, 6 of 3 × 8', TOWARDS]],
    [[], [reps(8, -30)], ['Needs 3 × 8', 'Last time 1 set did not count: assisted']],
    [[], eights, ['Needs 3 × 8', TOWARDS]],
    [[reps(8)], [reps(7)], ['Today 8 of 3 × 8', TOWARDS]],
    [[reps(8, -30)], [reps(7)], ['Needs 3 × 8', '1 set did not count: assisted']],
    [eights, [reps(7)], ['Today 8, 8, 8 of 3 × 8', 'Finishing masters step 6 of Pull-up']],
  ])('speaks of today, or else of last time (%#)', (today, last, lines) => {
    const attempts = { today: attempt(today), previous: last && attempt(last, { endedAt: 1 }) };
    const movement = catalogue.movement('pull-up.standard');
    expect(plain(describeLiveAttempt(attempts, placed, movement, inKg))).toEqual({
      lines,
      met: today === eights,
    });
  });
});

it('lists the sets that earned a step with their weights', () => {
  const { step } = catalogue.findStep('weighted-pull-up:plus-10');
  const sets = [20, 20, 22.5].map((weightKg, index) => ({ value: 7 - index, weightKg }));
  const { exercise } = catalogue.movement(step.variationId);
  expect(describeEvidence({ sets }, step, exercise, inKg)).toBe(
    '7, 6 reps at +20 kg, 5 reps at +22.5 kg',
  );
});
