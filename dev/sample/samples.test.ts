import { bundledCatalogue } from '../../src/catalogue/bundled-catalogue';
import { createCatalogue } from '../../src/domain/catalogue/catalogue';
import { groupBy, unique } from '../../src/domain/collections';
import { emptyHistory, fold, newRecordsFrom, openSteps } from '../../src/domain/history/fold';
import { logEntriesOf } from '../../src/domain/history/log-entries';
import { dayOf, daysBetween } from '../../src/domain/time/day';
import { longHistory } from './long-history';
import { IN_EVERY_WORKOUT } from './long-history-plan';
import { sampleData } from './samples';
import { twelveWeeks } from './twelve-weeks';

const now = new Date(2026, 5, 15, 0, 5).getTime();
const catalogue = createCatalogue(bundledCatalogue);
const setsOf = ({ blocks }) => blocks.flatMap(({ sets }) => sets);

function historiesOf(sessions) {
  const entries = sessions.flatMap((session) => [...logEntriesOf(session)]);
  return [...groupBy(entries, ([id]) => id)].map(([id, pairs]) => {
    const log = pairs.map(([, entry]) => entry);
    return fold(emptyHistory(id), log, catalogue.movement(id), openSteps(id, catalogue, []))
      .history;
  });
}

it.each(['twelve-weeks', 'ten-years', { workouts: 2000, seed: 9 }])(
  '%j uses the bundled catalogue, and measures each exercise in its own way',
  (sample) => {
    const { sessions, skillProgress } = sampleData(sample, now);
    const misfits = sessions
      .flatMap(({ blocks }) => blocks)
      .filter(({ variationId, sets }) => {
        const isHold = catalogue.movement(variationId).exercise.type === 'hold';
        return !sets.every((set) => (isHold ? set.holdSec : set.reps) >= 1);
      });
    expect(misfits).toEqual([]);
    expect(skillProgress.filter(({ skillId }) => catalogue.findSkill(skillId))).toHaveLength(2);
  },
);

describe('twelve weeks', () => {
  const histories = () => historiesOf(twelveWeeks({ now }).sessions);

  it('leave the trainee part of the way to both goals', () => {
    const earned = histories().flatMap((history) => Object.keys(history.earned));
    const stepsOf = (skillId) =>
      catalogue.findSkill(skillId).steps.map(({ id }) => earned.includes(id));
    expect(stepsOf('front-lever').slice(0, 2)).toEqual([true, false]);
    expect(stepsOf('handstand').slice(0, 5)).toEqual([true, true, true, true, false]);
  });

  it('end in a week with a few records', () => {
    const records = histories()
      .flatMap(({ latestRecords }) => latestRecords)
      .filter(({ day }) => day >= newRecordsFrom(dayOf(now)));
    expect(unique(records.map(({ variationId }) => variationId)).sort()).toEqual([
      'front-lever.advanced-tuck',
      'handstand.freestanding',
      'pull-up.standard',
    ]);
  });
});

describe('a long history', () => {
  it.each([
    [200, 1],
    [2000, 10],
    [20_000, 10],
  ])('fits %i workouts of 25 sets into %i years, one after another', (workouts, years) => {
    const { sessions, bodyWeights } = longHistory({ now, workouts, seed: 3 });
    expect(unique(sessions.map(({ id }) => id))).toHaveLength(workouts);
    expect(daysBetween(sessions[0].day, dayOf(now)) / 365.25).toBeCloseTo(years, 1);
    expect(unique(sessions.map((session) => setsOf(session).length))).toEqual([25]);
    expect(unique(bodyWeights.map(({ day }) => day))).toHaveLength(bodyWeights.length);

    const overlaps = ({ endedAt }, index) => endedAt >= (sessions[index + 1]?.startedAt ?? now);
    const lacksStaple = ({ blocks }) => blocks.every((b) => b.variationId !== IN_EVERY_WORKOUT);
    expect(sessions.find(overlaps)).toBeUndefined();
    expect(sessions.find(lacksStaple)).toBeUndefined();
  });

  it('depends on its seed and nothing else', () => {
    const generate = (seed) => longHistory({ now, workouts: 20, seed });
    expect(generate(1)).toEqual(generate(1));
    expect(generate(1)).not.toEqual(generate(2));
  });
});
