import { combineLatest, map, of, switchMap, type Observable } from 'rxjs';
import type { Histories, TrainedHistories, VariationHistory } from '../domain/history/types';
import type { SkillStanding } from '../domain/skills/standing';
import type { JourneySources } from '../domain/stats/journey';
import { FEWEST_SESSIONS, usefulVariation } from '../domain/stats/metrics';
import type { Training } from '../domain/stats/overview';
import { rangeStart, type TimeRange } from '../domain/stats/ranges';
import type { SessionPoint } from '../domain/stats/session-point';
import { byDay } from '../domain/time/day';
import { shiftDay } from '../domain/time/day';
import type { Day } from '../domain/time/types';
import type { Database } from './database';
import { getByIds, observeAll } from './documents';
import { idsFrom, isPoints, pointsId, quarterOf } from './history/cache-documents';
import { includingActive } from './history/live-queries';
import { observeFirstDay } from './history/months';
import { unpackPoint } from './history/packing';
import { observeLog, observeSummaries, observeTrainedHistories } from './history/queries';
import { observeChosen, observeStandings } from './skills';

/** The variation's finished sessions, in the order of their days. */
export function observePoints(db: Database, variationId: string): Observable<SessionPoint[]> {
  return observeSummaries(db, [variationId]).pipe(
    map(([summary]) => summary?.quarters.map((quarter) => pointsId(variationId, quarter)) ?? []),
    switchMap((ids) => getByIds(db.cache, ids)),
    map((documents) =>
      documents
        .filter(isPoints)
        .sort((a, b) => a.quarter - b.quarter)
        .flatMap(({ points }) => points.map(unpackPoint))
        // After a flight to the west, a later workout can have an earlier day.
        .sort(byDay),
    ),
  );
}

/** About those of the last workout or two. */
const LATELY_TRAINED = 8;

function observeUsefulVariation(db: Database): Observable<string | null> {
  const hasChart = (histories: TrainedHistories): boolean =>
    [...histories.values()].some(({ sessionCount }) => sessionCount >= FEWEST_SESSIONS);
  return observeTrainedHistories(db, LATELY_TRAINED).pipe(
    switchMap((lately) => (hasChart(lately) ? of(lately) : observeTrainedHistories(db))),
    map(usefulVariation),
  );
}

interface Charted {
  variationId: string;
  points: SessionPoint[];
}

/** Of the chosen variation, or else of the staple among those trained lately, if there is any. */
export function observeCharted(db: Database, chosen: string | null): Observable<Charted | null> {
  return (chosen === null ? observeUsefulVariation(db) : of(chosen)).pipe(
    switchMap((variationId) =>
      variationId === null
        ? of(null)
        : observePoints(db, variationId).pipe(map((points) => ({ variationId, points }))),
    ),
  );
}

/** Null when there is no workout at all. */
export function observeTraining(
  db: Database,
  range: TimeRange,
  today: Day,
): Observable<Training | null> {
  const from = rangeStart(range, today);
  // Quarters are cut in UTC, where the morning of the range's first day can still be the day before.
  const fromQuarter = from && String(quarterOf(Date.parse(shiftDay(from, -1))));
  const quarters$ = observeAll(db.cache, { selector: idsFrom('points', fromQuarter) });
  return combineLatest([observeFirstDay(db), quarters$]).pipe(
    map(([firstDay, quarters]) => {
      const variations = quarters
        .filter(isPoints)
        .map(({ variationId, points }) => ({ variationId, points: points.map(unpackPoint) }));
      return firstDay === null ? null : { range, today, firstDay, variations };
    }),
  );
}

/** The variations that have a standing best, the active session included, the latest first. */
export function observeAllBests(db: Database): Observable<Histories> {
  const hasBest = ([, { bests }]: [string, VariationHistory]): boolean =>
    bests.repsByLoad.length + bests.holdsByLoad.length > 0;
  const trainedAt = ([, { recent }]: [string, VariationHistory]): number =>
    recent.at(-1)?.startedAt ?? 0;
  return includingActive(db, observeTrainedHistories(db)).pipe(
    map((all) => new Map([...all].filter(hasBest).sort((a, b) => trainedAt(b) - trainedAt(a)))),
  );
}

/** Null once the skill is deleted. */
export function observeJourney(db: Database, skillId: string): Observable<JourneySources | null> {
  return observeChosen(db, ({ skills }) => skills.filter(({ id }) => id === skillId)).pipe(
    switchMap(([standing]) => {
      if (!standing) return of(null);
      const logs = standing.skill.steps.map((step) => observeLog(db, step.variationId));
      return combineLatest(logs).pipe(map((logs) => ({ standing, logs })));
    }),
  );
}

/** The skills with a mastered or a trained step: goals first, and then the furthest along. */
export function observeBegunSkills(db: Database): Observable<SkillStanding[]> {
  const rank = ({ goalStatus, reached, skill }: SkillStanding): number =>
    2 * Number(goalStatus === 'active') + reached / skill.steps.length;
  return combineLatest([observeStandings(db), observeTrainedHistories(db)]).pipe(
    map(([standings, trained]) =>
      [...standings.values()]
        .filter(({ skill }) => !skill.archived)
        .filter(
          ({ skill, reached }) =>
            reached > 0 || skill.steps.some(({ variationId }) => trained.has(variationId)),
        )
        .sort((a, b) => rank(b) - rank(a)),
    ),
  );
}
