import { launch } from '../../../test/support/app';
import { ownSkill, standingIn, train } from '../../../test/support/skills';
import { catalogue, MONDAY_NOON, newId, reps } from '../../../test/support/workouts';
import { getAll } from '../../data/documents';
import { duplicateSkill } from '../../domain/skills/edit-skill';
import { deleteSkill, saveSkill } from './edit-skills';
import { markSteps, setGoal } from './progress';

const DIP = 'dip.standard';
const EIGHTS = [reps(8), reps(8), reps(8)];

let app;
beforeEach(async () => {
  app = await launch({ now: MONDAY_NOON });
});

const save = (...args) => saveSkill(app, { skill: ownSkill(...args) });

it('judges earlier workouts by a new skill, and again when its criterion changes', async () => {
  await train(app, DIP, EIGHTS);
  const skill = ownSkill('A', [DIP]);
  await saveSkill(app, { skill });
  expect((await standingIn(app, 'A')).reached).toBe(1);
  await saveSkill(app, { skill: { ...skill, steps: [{ ...skill.steps[0], criterionValue: 9 }] } });
  expect((await standingIn(app, 'A')).reached).toBe(0);
});

it('gives a copy the marks, evidence, unmasterings and goal of its original', async () => {
  await setGoal(app, 'pull-up');
  await train(app, 'pull-up.standard', EIGHTS);
  await markSteps(app, ['pull-up:scapular'], true);
  await markSteps(app, ['pull-up:standard'], false);
  const { masteries } = await standingIn(app, 'pull-up');

  const draft = duplicateSkill(catalogue.findSkill('pull-up'), newId);
  await saveSkill(app, draft);
  expect(await standingIn(app, draft.skill.id)).toMatchObject({
    skill: { name: 'Pull-up copy', builtIn: false },
    masteries,
    reached: 5,
    goalStatus: 'active',
  });
  expect(await standingIn(app, 'pull-up')).toMatchObject({ masteries, goalStatus: 'archived' });
});

it('refuses a cycle and names it', async () => {
  await save('A', [DIP]);
  await save('B', [DIP], ['A:1']);
  await save('C', [DIP], ['B:1']);
  await expect(save('A', [DIP], ['C:1'])).rejects.toThrow(
    'A needs C, which needs B, which needs A.',
  );
  expect((await standingIn(app, 'A')).prerequisites).toEqual([]);
});

it('refuses a skill with no steps, and any change to a bundled one', async () => {
  await expect(save('A', [])).rejects.toThrow('Add at least one step.');
  await expect(save('dip', [DIP])).rejects.toThrow('Duplicate to edit');
  await expect(deleteSkill(app, 'dip')).rejects.toThrow('Duplicate to edit');
});

it('leaves no prerequisite or mark pointing at a removed step', async () => {
  await save('A', [DIP, DIP]);
  await save('B', [DIP], ['A:1', 'A:2']);
  await markSteps(app, ['A:2'], true);
  await save('A', [DIP]);
  expect((await standingIn(app, 'B')).skill.requiredStepIds).toEqual(['A:1']);
  expect(await app.store.read((db) => getAll(db.progress))).toEqual([
    { skillId: 'A', goal: null, decisions: {} },
  ]);
});

it('archives a deleted skill for as long as another rests on it', async () => {
  await save('A', [DIP, DIP]);
  await save('B', [DIP], ['A:1']);
  await setGoal(app, 'A');
  await markSteps(app, ['A:1'], true);

  await deleteSkill(app, 'A');
  expect(await standingIn(app, 'A')).toMatchObject({
    skill: { archived: true },
    goalStatus: 'archived',
  });
  expect((await standingIn(app, 'B')).prerequisites).toMatchObject([{ met: true }]);

  await deleteSkill(app, 'B');
  expect([await standingIn(app, 'A'), await standingIn(app, 'B')]).toEqual([undefined, undefined]);
  expect(await app.store.read((db) => getAll(db.progress))).toEqual([]);
});
