import { getAll } from '../../src/data/documents';
import { getSummaries } from '../../src/data/history/cache-documents';
import { createStore } from '../../src/data/store';
import { createNodeServices } from '../node/node-services';
import { loadSample } from './load-sample';
import { twelveWeeks } from './twelve-weeks';

it('replaces what was stored, and what is derived from it', async () => {
  const services = createNodeServices({ path: ':memory:' });
  const store = createStore(services.openSql);
  await loadSample({ services, store }, { workouts: 50, seed: 1 });
  await loadSample({ services, store }, 'twelve-weeks');

  const sample = twelveWeeks({ now: services.clock.now() });
  await store.read(async (db) => {
    expect(await getAll(db.sessions)).toEqual(sample.sessions);
    expect(await getAll(db.weights)).toEqual(sample.bodyWeights);
    expect(await getAll(db.progress)).toEqual(sample.skillProgress);
    expect(await getAll(db.routines)).toHaveLength(3);
    const [pullUps] = await getSummaries(db, ['pull-up.standard']);
    expect(pullUps.sessionCount).toBe(12);
  });
  await store.close();
});
