import {
  completeSet,
  editActiveSession,
  finishSession,
  readHistoriesBefore,
} from '../../src/actions/active-session';
import { copyProgramme } from '../../src/actions/coaching/copy-programme';
import { moveUp } from '../../src/actions/coaching/next-steps';
import { startSession } from '../../src/actions/start-session';
import { programmes } from '../../src/catalogue/programmes';
import { getOffers, getTrainee } from '../../src/data/coaching';
import { observeDueRoutine } from '../../src/data/routines';
import { applyTarget } from '../../src/domain/coaching/target/apply-target';
import { todaysTarget } from '../../src/domain/coaching/target/todays-target';
import { positionOf } from '../../src/domain/history/log-entries';
import { editSet } from '../../src/domain/sessions/edit-sets';
import { variationsIn } from '../../src/domain/sessions/sets';
import { activeSession, look } from './app';
import { DAY, HOUR } from './workouts';

export const copy = (app, id) =>
  copyProgramme(
    app,
    programmes.find((programme) => programme.id === id),
  );

/**
 * One workout of the due routine, by someone who takes every target and every move up, and does
 * as much of each set as `canDo` allows. Resolves to the targets, by variation.
 */
export async function trainAsTold(app, canDo) {
  const { clock, newId, region } = app.services;
  const routine = await look(app, observeDueRoutine);
  const { session } = await startSession(app, { from: 'routine', routineId: routine.id });
  const histories = await readHistoriesBefore(app, positionOf(session), variationsIn(session));
  const trainee = await app.store.read((db) => getTrainee(db, region, clock.now()));

  const targets = {};
  for (const block of session.blocks) {
    const history = histories.get(block.variationId);
    const target = todaysTarget(block, history, 0, { ...trainee, ...session, bands: [] });
    if (!target) continue;
    targets[block.variationId] = target;
    await editActiveSession(app, applyTarget(block.id, target, newId));
  }

  for (const { variationId, sets } of (await activeSession(app)).blocks) {
    const practice = histories.get(variationId).sessionCount;
    for (const [index, set] of sets.entries()) {
      const measure = set.holdSec === null ? 'reps' : 'holdSec';
      const done = Math.min(set[measure], Math.floor(canDo({ variationId, set, index, practice })));
      await completeSet(
        app,
        set.id,
        editSet(set.id, (row) => ({ ...row, [measure]: Math.max(1, done) })),
      );
    }
  }

  clock.advance(HOUR);
  const finished = await finishSession(app);
  const { moveUps } = await app.store.read((db) => getOffers(db, finished, app.services));
  for (const { item, choices } of moveUps)
    if (item) await moveUp(app, routine.id, item.id, choices[0]);
  clock.advance((7 * DAY) / 3 - HOUR);
  return targets;
}
