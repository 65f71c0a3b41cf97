import { firstValueFrom } from 'rxjs';
import { getCatalogue } from '../../../src/data/catalogue';
import { observeMonths } from '../../../src/data/history/months';
import { observeLog, observeTrainedHistories } from '../../../src/data/history/queries';
import { getStandings } from '../../../src/data/skills';
import { observeAllBests, observePoints } from '../../../src/data/stats';
import { headlineBests } from '../../../src/domain/records/headline';
import { userData } from '../../support/transfer';
import { countedSets, inStartOrder, judge, masteryOf } from './naive-rules';

// All that History, Stats, records and skills derive from the workouts, as sorted lines of text.

export const nameRecord = ({ sessionId, setEntryId, metric }) =>
  `${sessionId} ${setEntryId} ${metric}`;

/** As the screens' own queries give it. */
export function derivedByApp(app) {
  return app.store.read(async (db) => {
    const lines = [];
    for (const { id, day, title } of (await firstValueFrom(observeMonths(db, null))).flat()) {
      lines.push(`history ${day} ${id} ${title}`);
    }
    for (const id of (await firstValueFrom(observeTrainedHistories(db))).keys()) {
      for (const { records } of await firstValueFrom(observeLog(db, id))) {
        lines.push(...records.map((record) => `record ${id} ${nameRecord(record)}`));
      }
      for (const { sessionId, sets } of await firstValueFrom(observePoints(db, id))) {
        lines.push(`point ${id} ${sessionId} ${sets}`);
      }
    }
    for (const [id, { bests }] of await firstValueFrom(observeAllBests(db))) {
      for (const { metric, value } of headlineBests(bests)) {
        lines.push(`best ${id} ${metric} ${value.toFixed(1)}`);
      }
    }
    for (const { skill, masteries, goalStatus } of (await getStandings(db)).values()) {
      for (const [at, mastery] of masteries.entries()) {
        const by = mastery?.evidence?.sessionId ?? mastery?.source;
        if (by) lines.push(`mastered ${skill.steps[at].id} ${by}`);
      }
      if (goalStatus) lines.push(`goal ${skill.id} ${goalStatus}`);
    }
    return lines.sort();
  });
}

/** As the rules give it for this data, whose lists include the bundled entries. */
export function derivedByRules({ sessions, exercises, variations, skills, progress }) {
  const variationOf = new Map(variations.map((variation) => [variation.id, variation]));
  const finished = inStartOrder(sessions.filter(({ status }) => status === 'finished'));
  const used = new Set(sessions.flatMap(({ blocks }) => blocks.map((block) => block.variationId)));
  const lines = finished.map(({ id, day, title }) => `history ${day} ${id} ${title}`);

  for (const id of used) {
    const exercise = exercises.find((one) => one.id === variationOf.get(id).exerciseId);
    lines.push(...judge(finished, id, exercise).records.map((record) => `record ${id} ${record}`));
    for (const session of finished) {
      const { length } = countedSets(session, id);
      if (length > 0) lines.push(`point ${id} ${session.id} ${length}`);
    }
    for (const [metric, value] of Object.entries(judge(sessions, id, exercise).headline ?? {})) {
      lines.push(`best ${id} ${metric} ${value.toFixed(1)}`);
    }
  }

  for (const skill of skills) {
    const { goal, decisions = {} } = progress.find(({ skillId }) => skillId === skill.id) ?? {};
    let by = null;
    for (const step of skill.steps) {
      const workouts = used.has(step.variationId) ? finished : [];
      by = masteryOf(step, variationOf.get(step.variationId), decisions[step.id], workouts);
      if (by) lines.push(`mastered ${step.id} ${by}`);
    }
    if (goal)
      lines.push(`goal ${skill.id} ${goal.archived ? 'archived' : by ? 'achieved' : 'active'}`);
  }
  return lines.sort();
}

export async function expectTrueToRules(app) {
  const byApp = await derivedByApp(app);
  const data = { ...(await userData(app)), ...(await app.store.read(getCatalogue)) };
  expect(byApp).toEqual(derivedByRules(data));
}
