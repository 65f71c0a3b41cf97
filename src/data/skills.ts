import { combineLatest, map, of, switchMap, type Observable } from 'rxjs';
import type { Catalogue } from '../domain/catalogue/catalogue';
import type { Skill } from '../domain/catalogue/types';
import { unique } from '../domain/collections';
import { variationsIn } from '../domain/sessions/sets';
import { earningsOf, type Earnings } from '../domain/skills/earnings';
import { standingOf, variationsBehind } from '../domain/skills/standing';
import type { SkillStanding, Standings } from '../domain/skills/standing';
import type { SkillProgress } from '../domain/skills/types';
import { getCatalogue, observeCatalogue } from './catalogue';
import type { Database } from './database';
import { getAll, observeAll } from './documents';
import { getHistories, observeHistories } from './history/queries';
import { observeFinishedSession } from './sessions';

type ChooseSkills = (catalogue: Catalogue, progress: readonly SkillProgress[]) => readonly Skill[];

const bySkillId = (standings: readonly SkillStanding[]): Standings =>
  new Map(standings.map((standing) => [standing.skill.id, standing]));

/** Reads the history of the chosen skills' variations, and no other. */
export function observeChosen(db: Database, choose: ChooseSkills): Observable<SkillStanding[]> {
  return combineLatest([observeCatalogue(db), observeAll(db.progress)]).pipe(
    switchMap(([catalogue, progress]) => {
      const skills = choose(catalogue, progress);
      if (skills.length === 0) return of([]);
      const variationIds = skills.flatMap((skill) => variationsBehind(skill, catalogue));
      return observeHistories(db, variationIds).pipe(
        map((histories) =>
          skills.map((skill) => standingOf(skill, { catalogue, progress, histories })),
        ),
      );
    }),
  );
}

/** Of every skill, archived ones included. */
export async function getStandings(db: Database): Promise<Standings> {
  const [catalogue, progress] = await Promise.all([getCatalogue(db), getAll(db.progress)]);
  const variationIds = catalogue.skills.flatMap((skill) => variationsBehind(skill, catalogue));
  const sources = { catalogue, progress, histories: await getHistories(db, variationIds) };
  return bySkillId(catalogue.skills.map((skill) => standingOf(skill, sources)));
}

export function observeStandings(db: Database): Observable<Standings> {
  return observeChosen(db, ({ skills }) => skills).pipe(map(bySkillId));
}

/** The goals that are neither achieved nor removed, in the order they were set. */
export function observeActiveGoals(db: Database): Observable<SkillStanding[]> {
  return observeChosen(db, (catalogue, progress) =>
    progress
      .flatMap(({ skillId, goal }) => (goal && !goal.archived ? { skillId, ...goal } : []))
      .sort((a, b) => a.createdAt - b.createdAt)
      .flatMap(({ skillId }) => catalogue.findSkill(skillId) ?? [])
      .filter((skill) => !skill.archived),
  ).pipe(map((goals) => goals.filter(({ goalStatus }) => goalStatus === 'active')));
}

function observeSkillsUsing(
  db: Database,
  variationIds: readonly string[],
): Observable<SkillStanding[]> {
  return observeChosen(db, ({ stepsUsing }) =>
    unique(variationIds.flatMap(stepsUsing).map(({ skill }) => skill)),
  );
}

/** Of the skills that have a step on one of these variations. */
export function observeStandingsOn(
  db: Database,
  variationIds: readonly string[],
): Observable<Standings> {
  return observeSkillsUsing(db, variationIds).pipe(map(bySkillId));
}

/** The steps that a finished workout mastered, and the goals that this achieved. */
export function observeEarnings(db: Database, sessionId: string): Observable<Earnings> {
  return observeFinishedSession(db, sessionId).pipe(
    switchMap((session) => observeSkillsUsing(db, session ? variationsIn(session) : [])),
    map((standings) => earningsOf(sessionId, standings)),
  );
}
