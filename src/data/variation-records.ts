import { combineLatest, map, switchMap, type Observable } from 'rxjs';
import type { Movement } from '../domain/catalogue/catalogue';
import {
  settlesRecords,
  variationRecordsOf,
  type VariationRecords,
} from '../domain/catalogue/variation-records';
import { emptyHistory } from '../domain/history/fold';
import { compareEntries, logEntriesOf } from '../domain/history/log-entries';
import type { Histories, LogEntry } from '../domain/history/types';
import { observeCatalogue } from './catalogue';
import type { Database } from './database';
import { includingActive } from './history/live-queries';
import { observeHistories, observeLog } from './history/queries';
import { observeActiveSession } from './sessions';

export interface VariationReport extends VariationRecords {
  movement: Movement;
  /** Newest first. */
  recent: LogEntry[];
}

/** The histories of those of the variations that have a done set, the active session included. */
export function observeLiveHistories(
  db: Database,
  variationIds: readonly string[],
): Observable<Histories> {
  return includingActive(db, observeHistories(db, variationIds)).pipe(
    map((histories) => new Map([...histories].filter(([id]) => variationIds.includes(id)))),
  );
}

export function observeVariationReport(
  db: Database,
  variationId: string,
): Observable<VariationReport> {
  return combineLatest([
    observeLiveHistories(db, [variationId]),
    observeCatalogue(db).pipe(
      switchMap(({ movement }) =>
        observeLog(db, variationId, (first, { bests }) =>
          settlesRecords(first, bests, movement(variationId)),
        ),
      ),
    ),
    observeActiveSession(db),
    observeCatalogue(db),
  ]).pipe(
    map(([histories, finished, session, catalogue]) => {
      const movement = catalogue.movement(variationId);
      const { bests, recent } = histories.get(variationId) ?? emptyHistory(variationId);
      const active = session && logEntriesOf(session).get(variationId);
      const log = active ? [...finished, active].sort(compareEntries) : finished;
      return {
        ...variationRecordsOf(bests, log, movement),
        movement,
        recent: [...recent].reverse(),
      };
    }),
  );
}
