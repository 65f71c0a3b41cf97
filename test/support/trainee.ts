import {
  editActiveSession,
  finishSession,
  readHistoriesBefore,
} from '../../src/actions/active-session';
import { copyProgramme } from '../../src/actions/coaching/copy-programme';
import { moveUp } from '../../src/actions/coaching/next-steps';
import { startSession } from '../../src/actions/start-session';
import { programmes } from '../../src/catalogue/programmes';
import { getOffers, getTrainee } from '../../src/data/coaching';
import { getHistories } from '../../src/data/history/queries';
import { observeDueRoutine } from '../../src/data/routines';
import { applyTarget } from '../../src/domain/coaching/target/apply-target';
import { todaysTarget } from '../../src/domain/coaching/target/todays-target';
import { positionOf } from '../../src/domain/history/log-entries';
import { editBlocks } from '../../src/domain/sessions/edit-blocks';
import { variationsIn } from '../../src/domain/sessions/sets';
import { look } from './app';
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
  const trained = await app.store.read((db) => getHistories(db, variationsIn(session)));
  const trainee = await app.store.read((db) => getTrainee(db, region, clock.now()));

  const targets = {};
  for (const block of session.blocks) {
    const history = histories.get(block.variationId);
    const target = todaysTarget(block, history, 0, { ...trainee, ...session, routine, bands: [] });
    if (!target) continue;
    targets[block.variationId] = target;
    await editActiveSession(app, applyTarget(block.id, target, newId));
  }

  const perform = ({ variationId, sets }) =>
    sets.map((set, index) => {
      const measure = set.holdSec === null ? 'reps' : 'holdSec';
      const most = canDo({ set, index, practice: trained.get(variationId)?.sessionCount ?? 0 });
      return { ...set, [measure]: Math.min(set[measure], Math.floor(most)) };
    });
  await editActiveSession(
    app,
    editBlocks((all) => all.map((block) => ({ ...block, sets: perform(block) }))),
  );

  clock.advance(HOUR);
  const finished = await finishSession(app, { tickOpenSets: true });
  const { moveUps } = await app.store.read((db) => getOffers(db, finished, app.services));
  for (const { item, choices } of moveUps)
    if (item) await moveUp(app, routine.id, item.id, choices[0]);
  clock.advance((7 * DAY) / 3 - HOUR);
  return targets;
}
