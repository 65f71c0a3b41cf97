import { launch } from '../../../test/support/app';
import { copy, trainAsTold } from '../../../test/support/trainee';
import { catalogue, routine } from '../../../test/support/workouts';
import { getStandings } from '../../data/skills';
import { loadPlates } from '../../domain/units/plates';
import { toShown, toStoredKg } from '../../domain/units/weight';
import { logBodyWeight } from '../body-weight';
import { changeSettings } from '../preferences';
import { readRoutines, saveRoutine } from '../routines/edit-routines';

const PATIENCE_MS = 120_000;

async function train(app, workouts, canDo) {
  const targets = [];
  for (let done = 0; done < workouts; done++) targets.push(await trainAsTold(app, canDo));
  return targets;
}

test(
  'a beginner moves up in every line of a programme in twelve weeks, without the editor',
  async () => {
    const app = await launch();
    const [before] = await copy(app, 'foundations');

    await train(app, 36, ({ set, index, practice }) =>
      set.holdSec === null ? 6 + practice * 0.7 - index : 18 + practice * 2.5 - index * 3,
    );

    const [after] = await readRoutines(app);
    const standings = await app.store.read(getStandings);
    const layout = ({ items }) =>
      items.map(({ id, groupId, restSec }) => ({ id, groupId, restSec }));
    expect(layout(after)).toEqual(layout(before));
    for (const [index, { variationId }] of before.items.entries()) {
      const { reached, current } = standings.get(catalogue.stepsUsing(variationId)[0].skill.id);
      expect(reached).toBeGreaterThanOrEqual(2);
      expect(after.items[index].variationId).not.toBe(variationId);
      if (current) expect(after.items[index].variationId).toBe(current.step.variationId);
    }
  },
  PATIENCE_MS,
);

test(
  'an intermediate who follows the hold targets masters the tuck front lever',
  async () => {
    const app = await launch();
    await saveRoutine(
      app,
      routine([{ variationId: 'front-lever.tuck', targetSets: 5, targetHoldSec: 7 }]),
    );

    const targets = await train(
      app,
      30,
      ({ index, practice }) => (11 + practice * 0.6) * (1 - index * 0.07),
    );

    const kinds = targets.flatMap((target) => target['front-lever.tuck']?.kind ?? []);
    expect(kinds.filter((kind) => kind === 'dose').length).toBeGreaterThan(kinds.length / 2);
    expect(kinds.at(-1)).toBe('attempt');
    const { masteries } = (await app.store.read(getStandings)).get('front-lever');
    expect(masteries[0].source).toBe('auto');
    expect((await readRoutines(app))[0].items[0].variationId).toBe('front-lever.advanced-tuck');
  },
  PATIENCE_MS,
);

test.each([
  ['five-by-five', 'back-squat.barbell', 45, 95],
  ['belt-and-plates', 'pull-up.standard', null, 30],
])(
  'a lifter in pounds on %s is only offered loads that plates make',
  async (id, lift, bar, limit) => {
    const app = await launch();
    await changeSettings(app, { unit: 'lb' });
    await logBodyWeight(app, { day: '2026-06-01', weightKg: toStoredKg(173, 'lb') });
    await copy(app, id);
    const pounds = (set) => toShown(set.weightKg ?? 0, 'lb');

    const targets = await train(app, bar ? 20 : 12, ({ set }) => (pounds(set) > limit ? 4 : 12));

    const offered = targets
      .flatMap(Object.values)
      .flatMap(({ sets }) => sets.map(pounds))
      .filter(Boolean);
    expect(offered.filter((load) => loadPlates(load, 'lb', bar).remainder !== 0)).toEqual([]);
    expect(Math.max(...offered)).toBeGreaterThan(limit);
    expect(targets.map((target) => target[lift]?.kind)).toEqual(
      expect.arrayContaining(['load', 'easier']),
    );
  },
  PATIENCE_MS,
);
