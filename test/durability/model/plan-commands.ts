import { copyProgramme } from '../../../src/actions/coaching/copy-programme';
import { moveUp, updateRoutine } from '../../../src/actions/coaching/next-steps';
import * as routines from '../../../src/actions/routines/edit-routines';
import { importSteps } from '../../../src/actions/routines/import-steps';
import { deleteSkill, saveSkill } from '../../../src/actions/skills/edit-skills';
import { markSteps, putDecisions, removeGoal, setGoal } from '../../../src/actions/skills/progress';
import { programmes } from '../../../src/catalogue/programmes';
import { duplicateSkill, newSkill } from '../../../src/domain/skills/edit-skill';
import { catalogue, routine } from '../../support/workouts';
import { anySkill, anyVariation, copyOf, exerciseOf, finishedIn, onOne, remove } from './world';

function progressOf({ progress }, skillId) {
  if (!progress.some((one) => one.skillId === skillId))
    progress.push({ skillId, goal: null, decisions: {} });
  return progress.find((one) => one.skillId === skillId);
}

function anyStep(world) {
  const { dice, model, newId } = world;
  const variationId = anyVariation(world);
  return {
    id: newId(),
    variationId,
    criterionType: exerciseOf(model, variationId).type === 'hold' ? 'hold' : 'reps',
    criterionValue: dice.between(3, 10),
    criterionSets: dice.between(1, 3),
    bodyWeightShare: dice.pick([null, null, 0.25]),
    note: '',
  };
}

const outlineOf = ({ id, name, items }) => ({
  id,
  name,
  items: items.map(({ id, variationId, targetSets }) => ({ id, variationId, targetSets })),
});

const onSkill = (command) => (world) => command(world, anySkill(world));
const onOwnSkill = (command) => onOne(({ skills }) => skills, command);
const onRoutine = (command) => onOne((model) => model.routines, command);

export const planCommands = {
  'set goal': [
    2,
    onSkill(async ({ app, model }, { id }) => {
      await setGoal(app, id);
      progressOf(model, id).goal = { archived: false };
    }),
  ],
  'remove goal': [
    1,
    onOne(
      ({ progress }) => progress,
      async ({ app }, { skillId, goal }) => {
        await removeGoal(app, skillId);
        if (goal) goal.archived = true;
      },
    ),
  ],
  'mark step': [
    6,
    onSkill(async ({ app, dice, model }, skill) => {
      const { id, variationId } = dice.pick(skill.steps);
      const mastered = dice.chance(0.3);
      await markSteps(app, [id], mastered);
      const trainsIt = (block) =>
        block.variationId === variationId && block.sets.some(({ done }) => done);
      const disowned = mastered
        ? []
        : finishedIn(model).filter(({ blocks }) => blocks.some(trainsIt));
      const decidedAt = Math.max(
        app.services.clock.now(),
        ...disowned.map(({ endedAt }) => endedAt),
      );
      progressOf(model, skill.id).decisions[id] = { mastered, decidedAt };
    }),
  ],
  'undo marks': [
    1,
    onOne(
      ({ progress }) => progress,
      async ({ app }, progress) => {
        await putDecisions(
          app,
          Object.fromEntries(Object.keys(progress.decisions).map((id) => [id, null])),
        );
        progress.decisions = {};
      },
    ),
  ],
  'create skill': [
    2,
    async (world) => {
      const { app, dice, model, newId } = world;
      const skill = {
        ...newSkill(newId()),
        name: newId(),
        steps: dice.some(1, 3, () => anyStep(world)),
      };
      await saveSkill(app, { skill });
      model.skills.push(copyOf(skill));
    },
  ],
  'edit skill': [
    2,
    onOwnSkill(async (world, skill) => {
      const kept = skill.steps.slice(1).map(({ id }) => ({ ...anyStep(world), id }));
      const steps = [...kept, anyStep(world)];
      await saveSkill(world.app, { skill: copyOf({ ...skill, steps }) });
      const progress = world.model.progress.find(({ skillId }) => skillId === skill.id);
      if (progress) Reflect.deleteProperty(progress.decisions, skill.steps[0].id);
      skill.steps = steps;
    }),
  ],
  'duplicate skill': [
    1,
    onSkill(async ({ app, model, newId }, original) => {
      const draft = duplicateSkill(copyOf(original), newId);
      await saveSkill(app, draft);
      model.skills.push(copyOf(draft.skill));
      const old = model.progress.find(({ skillId }) => skillId === original.id);
      if (!old) return;
      const decisions = draft.skill.steps.map(({ id }, at) => [
        id,
        old.decisions[original.steps[at].id],
      ]);
      model.progress.push(
        copyOf({ ...old, skillId: draft.skill.id, decisions: Object.fromEntries(decisions) }),
      );
      if (old.goal) old.goal.archived = true;
    }),
  ],
  'delete skill': [
    2,
    onOwnSkill(async ({ app, model }, skill) => {
      await deleteSkill(app, skill.id);
      remove(model.skills, (one) => one === skill);
      remove(model.progress, ({ skillId }) => skillId === skill.id);
    }),
  ],
  'save routine': [
    2,
    async (world) => {
      const { app, dice, model, newId } = world;
      const items = dice.some(1, 3, () => ({
        variationId: anyVariation(world),
        targetSets: dice.between(1, 4),
      }));
      const saved = routine(items, { id: dice.pick([...model.routines, { id: newId() }]).id });
      await routines.saveRoutine(app, saved);
      remove(model.routines, ({ id }) => id === saved.id);
      model.routines.push(outlineOf(saved));
    },
  ],
  'duplicate routine': [
    1,
    onRoutine(async ({ app, model }, { id }) => {
      model.routines.push(outlineOf(await routines.duplicateRoutine(app, id)));
    }),
  ],
  'delete routine': [
    3,
    onRoutine(async ({ app, model }, { id }) => {
      await routines.deleteRoutine(app, id);
      remove(model.routines, (one) => one.id === id);
    }),
  ],
  'import steps': [
    1,
    onRoutine(async (world, { id, items }) => {
      const steps = copyOf(anySkill(world).steps.slice(0, 2));
      await importSteps(world.app, steps, { routineId: id });
      for (const { variationId, criterionSets } of steps)
        items.push({ variationId, targetSets: Math.max(3, criterionSets) });
    }),
  ],
  'move up': [
    1,
    onRoutine(async ({ app }, old) => {
      const [to] = catalogue.stepsUsing('pull-up.negative');
      Object.assign(old, outlineOf(await moveUp(app, old.id, old.items[0].id, to)));
    }),
  ],
  'update routine': [
    1,
    onRoutine(async ({ app }, old) => {
      const stored = (await routines.readRoutines(app)).find(({ id }) => id === old.id);
      const items = stored.items.map((item) => ({ ...item, targetSets: 2 }));
      await updateRoutine(app, { routine: stored, items });
      for (const item of old.items) item.targetSets = 2;
    }),
  ],
  'copy programme': [
    0.3,
    async ({ app, dice, model }) => {
      model.routines.push(...(await copyProgramme(app, dice.pick(programmes))).map(outlineOf));
    },
  ],
};
