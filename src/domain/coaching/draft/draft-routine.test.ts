import fc from 'fast-check';
import { traineeAt } from '../../../../test/support/placed';
import { catalogue, newId } from '../../../../test/support/workouts';
import { EQUIPMENT } from '../../catalogue/types';
import { isWithin, LIMITS } from '../../limits';
import { estimateMinutes } from '../../routines/duration';
import { runsOf } from '../../sessions/groups';
import { warmUpMinutes } from './choose';
import { draftRoutine } from './draft-routine';

const BASICS_DONE = {
  'pull-up': 6,
  'push-up': 6,
  dip: 4,
  row: 5,
  squat: 5,
  plank: 3,
  hollow: 3,
  crow: 2,
  'skin-the-cat': 3,
};

function draft(goals, reached, more = {}) {
  const { routine, shortfalls } = draftRoutine(goals, traineeAt(reached, more), newId);
  const runs = runsOf(routine.items).map((run) => run.map((item) => item.variationId));
  return { ...routine, shortfalls, runs, variations: runs.flat() };
}

test('any draft is valid, uses only the equipment at hand and fits the time', () => {
  const skillIds = catalogue.skills.map(({ id }) => id);
  const setting = fc.record({
    equipment: fc.subarray([...EQUIPMENT]),
    minutes: fc.integer({ min: 15, max: 120 }),
    bodyWeightKg: fc.option(fc.integer(LIMITS.bodyWeightKg)),
    unit: fc.constantFrom('kg', 'lb'),
  });
  const progress = fc.dictionary(fc.constantFrom(...skillIds), fc.nat(7), {
    maxKeys: 40,
    size: 'max',
  });

  fc.assert(
    fc.property(
      fc.shuffledSubarray(skillIds, { maxLength: 6 }),
      progress,
      setting,
      (goals, reached, given) => {
        const { standings } = traineeAt(reached);
        const active = goals.filter((id) => standings.get(id).current);
        const { name, items, variations, shortfalls } = draft(active, reached, given);

        expect(isWithin(name.length, { min: 1, max: 60 })).toBe(true);
        expect(items.length).toBeGreaterThan(0);
        expect(new Set(variations).size).toBe(items.length);
        expect(
          estimateMinutes(items, catalogue) + warmUpMinutes(given.minutes),
        ).toBeLessThanOrEqual(given.minutes);
        expect(runsOf(items).filter((run) => run.length === 1 && run[0].groupId)).toEqual([]);

        for (const item of items) {
          const { exercise, variation } = catalogue.findMovement(item.variationId);
          const needed = [
            ...variation.equipment,
            ...(item.targetWeightKg ? [['weight-belt']] : []),
          ];
          const checks = {
            equipment: needed.every((options) =>
              options.some((one) => given.equipment.includes(one)),
            ),
            limits:
              isWithin(item.targetSets, LIMITS.sets) &&
              isWithin(item.restSec, LIMITS.restSec) &&
              isWithin(item.targetWeightKg ?? 0, LIMITS.weightKg),
            amount: (exercise.type === 'hold' ? item.targetHoldSec : item.targetReps) >= 1,
            range: (item.targetRepsMax ?? Infinity) >= item.targetReps,
            reason: item.note !== '',
            notBelowMastered: catalogue
              .stepsUsing(variation.id)
              .some(({ skill, number }) => number >= standings.get(skill.id).reached),
          };
          expect(Object.keys(checks).filter((check) => !checks[check])).toEqual([]);
        }

        const count = (category) =>
          variations.filter((id) => catalogue.movement(id).exercise.category === category).length;
        if (!shortfalls.join().includes('nothing to pull on')) {
          expect(Math.abs(count('push') - count('pull'))).toBeLessThanOrEqual(1);
        }
      },
    ),
    { seed: 7, numRuns: 200 },
  );
});

test('an unmet prerequisite is trained in place of what rests on it', () => {
  const { items, variations } = draft(['front-lever'], { ...BASICS_DONE, row: 3 });
  expect(variations).not.toContain('front-lever.tuck');
  expect(items[0]).toMatchObject({
    variationId: 'australian-pull-up.standard',
    note: 'Front lever rests on this.',
  });
});

test('balance comes first and alone, then the holds as a push and pull pair', () => {
  expect(draft(['front-lever', 'planche', 'handstand'], BASICS_DONE).runs.slice(0, 2)).toEqual([
    ['handstand.pike-feet-on-box'],
    ['planche.lean', 'front-lever.tuck'],
  ]);
});

test('a pulling goal gets a push to balance it', () => {
  const { items } = draft(['pull-up'], {}, { equipment: ['bar', 'wall'], minutes: 15 });
  expect(items).toMatchObject([
    { variationId: 'bar-hang.dead-hang', note: 'For your goal: Pull-up.' },
    { variationId: 'push-up.wall', note: 'Balances the pulling.' },
  ]);
});

test('pushing goals do not outrun the one pull that the equipment allows', () => {
  const { variations } = draft(
    ['dip', 'planche'],
    { planche: 1, dip: 1 },
    { equipment: ['low-bar', 'parallel-bars'] },
  );
  expect(
    variations.filter((id) => catalogue.movement(id).exercise.category === 'push'),
  ).toHaveLength(2);
});

test('someone with a tuck lever is not sent to upright rows', () => {
  expect(draft(['front-lever'], { 'front-lever': 1 }).variations).toContain(
    'australian-pull-up.wide',
  );
});

test.each([
  [
    ['front-lever'],
    { equipment: ['low-bar'] },
    'Front lever cannot be trained with this equipment: Front lever (tuck) needs a pull-up bar or rings.',
  ],
  [
    ['weighted-pull-up'],
    { equipment: ['bar'] },
    'Weighted pull-up cannot be trained with this equipment: Pull-up needs a weight belt.',
  ],
  [
    ['handstand', 'l-sit', 'pistol'],
    { minutes: 15 },
    expect.stringContaining('no room for Pistol squat'),
  ],
])('says what it could not do for %j with %j', (goals, setting, shortfall) => {
  expect(draft(goals, BASICS_DONE, setting).shortfalls).toEqual([shortfall]);
});
