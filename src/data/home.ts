import { combineLatest, type Observable } from 'rxjs';
import type { PersonalRecord } from '../domain/records/types';
import type { Routine } from '../domain/routines/types';
import type { FinishedSession } from '../domain/sessions/types';
import type { SkillStanding } from '../domain/skills/standing';
import type { Day } from '../domain/time/types';
import type { Database } from './database';
import { observeNewRecords } from './history/live-queries';
import { observeDueRoutine } from './routines';
import { observeRecentSessions } from './sessions';
import { observeActiveGoals } from './skills';

interface Home {
  recent: FinishedSession[];
  records: PersonalRecord[];
  goals: SkillStanding[];
  dueRoutine: Routine | null;
}

/** One answer for the whole screen, so that no section arrives late and moves the others. */
export function observeHome(db: Database, today: Day): Observable<Home> {
  return combineLatest({
    recent: observeRecentSessions(db, 3),
    records: observeNewRecords(db, today),
    goals: observeActiveGoals(db),
    dueRoutine: observeDueRoutine(db),
  });
}
