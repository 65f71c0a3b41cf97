import fc from 'fast-check';
import { launch, look } from '../../../test/support/app';
import { rebuildCache } from '../../../test/support/rebuild-cache';
import { block, catalogue, DAY, MONDAY_NOON, reps, workout } from '../../../test/support/workouts';
import { deleteSession, savePastSession } from '../../actions/past-sessions';
import { emptyHistory, fold, openSteps } from '../../domain/history/fold';
import { compareEntries, logEntriesOf, positionOf } from '../../domain/history/log-entries';
import { digestOf } from '../../domain/stats/session-digest';
import { pointOf } from '../../domain/stats/session-point';
import { getAll } from '../documents';
import { observePoints } from '../stats';
import { putFinishedSessions } from './finished-sessions';
import { observeMonths } from './months';
import { observeHistories, observeLog } from './queries';

const VARIATIONS = ['pull-up.standard', 'pull-up.negative'];
const EXTRAS = {
  1: { kind: 'warmup' },
  2: { sides: { left: 12, right: 12 } },
  3: { band: { name: 'Thin', colour: 'red' } },
};

const anySet = fc
  .tuple(fc.integer({ min: 1, max: 12 }), fc.constantFrom(null, -10, 10, 20), fc.nat(5))
  .map(([count, weightKg, roll]) => reps(count, weightKg, { done: roll > 0, ...EXTRAS[roll] }));
const anyBlock = fc
  .tuple(fc.constantFrom(...VARIATIONS), fc.array(anySet, { maxLength: 4 }))
  .map(([variationId, sets]) => block(variationId, sets));
const anyChange = fc.record({
  id: fc.constantFrom('a', 'b', 'c', 'past-3', 'past-60', 'past-79'),
  deleted: fc.nat(3).map((roll) => roll === 0),
  startedAt: fc.nat(8).map((seasons) => MONDAY_NOON - seasons * 150 * DAY),
  blocks: fc.array(anyBlock, { maxLength: 3 }),
});

/** The oldest, `past-79`, holds every best for good. */
const fourSteadyYears = () =>
  Array.from({ length: 80 }, (_, age) =>
    workout([block(VARIATIONS[0], [reps(age === 79 ? 11 : 6, 20)])], {
      id: `past-${age}`,
      startedAt: MONDAY_NOON - age * 18 * DAY,
      bodyWeightKg: 80,
    }),
  );

test('a change to an old workout rewrites later years only if it has an effect on them', async () => {
  const app = await launch();
  await app.store.write((db) => putFinishedSessions(db, fourSteadyYears()));
  async function logsWrittenByDeleting(id) {
    app.services.sql.startLog();
    await deleteSession(app, id);
    const values = app.services.sql.writes.flatMap(({ params }) => params);
    return values.filter((value) => String(value).startsWith('log/')).length;
  }
  expect(await logsWrittenByDeleting('past-70')).toBeLessThanOrEqual(3);
  expect(await logsWrittenByDeleting('past-79')).toBeGreaterThanOrEqual(16);
});

test('after any adding, editing, back-dating and deleting, the cache equals one replay', async () => {
  const changes = fc.array(anyChange, { minLength: 4, maxLength: 12 });
  const property = fc.asyncProperty(fc.boolean(), changes, async (hasPast, steps) => {
    const app = await launch();
    await app.store.erase();
    const past = hasPast ? fourSteadyYears() : [];
    await app.store.write((db) => putFinishedSessions(db, past));
    const sessions = new Map(past.map((session) => [session.id, session]));
    for (const { id, deleted, startedAt, blocks } of steps) {
      if (deleted) {
        sessions.delete(id);
        await deleteSession(app, id);
      } else {
        sessions.set(id, workout(blocks, { id, startedAt, bodyWeightKg: 80 }));
        await savePastSession(app, sessions.get(id));
      }
    }
    for (const id of VARIATIONS) {
      const log = [...sessions.values()].flatMap((session) => logEntriesOf(session).get(id) ?? []);
      const steps = openSteps(id, catalogue, []);
      const fresh = fold(emptyHistory(id), log.sort(compareEntries), catalogue.movement(id), steps);
      const cached = (await look(app, observeHistories, [id])).get(id);
      expect(cached).toEqual(
        log.length ? { ...fresh.history, sessionCount: log.length } : undefined,
      );
      expect(await look(app, observeLog, id)).toEqual(fresh.entries);
      const points = fresh.entries.flatMap(
        (e) => pointOf(e, catalogue.movement(id).exercise) ?? [],
      );
      expect(await look(app, observePoints, id)).toEqual(points);
    }
    const newestFirst = [...sessions.values()].sort((a, b) =>
      compareEntries(positionOf(b), positionOf(a)),
    );
    expect((await look(app, observeMonths, null)).flat()).toEqual(newestFirst.map(digestOf));

    const documents = () => app.store.read((db) => getAll(db.cache));
    const refreshed = await documents();
    await rebuildCache(app);
    expect(refreshed).toEqual(await documents());
  });
  await fc.assert(property, { seed: 3, numRuns: 25 });
});
