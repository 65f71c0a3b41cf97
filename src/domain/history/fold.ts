import type { Catalogue, Movement } from '../catalogue/catalogue';
import type { SkillStep } from '../catalogue/types';
import { NO_BESTS, replay } from '../records/replay';
import { findEvidence } from '../skills/criterion';
import type { SkillProgress } from '../skills/types';
import { shiftDay } from '../time/day';
import type { Day, Instant } from '../time/types';
import type { LogEntry, VariationHistory } from './types';

const RECENT_ENTRIES = 8;

/** The first of the seven days that end with `today`. */
export function newRecordsFrom(today: Day): Day {
  return shiftDay(today, -6);
}

interface OpenStep {
  step: SkillStep;
  /** After a manual unmastering, only workouts finished later count. */
  countsAfter: Instant;
}

export function openSteps(
  variationId: string,
  catalogue: Catalogue,
  progress: readonly SkillProgress[],
): OpenStep[] {
  return catalogue.stepsUsing(variationId).map(({ skill, step }) => {
    const decision = progress.find(({ skillId }) => skillId === skill.id)?.decisions[step.id];
    return { step, countsAfter: decision && !decision.mastered ? decision.decidedAt : -Infinity };
  });
}

export function emptyHistory(variationId: string): VariationHistory {
  return {
    variationId,
    bests: NO_BESTS,
    recent: [],
    lastByRoutine: {},
    latestRecords: [],
    earned: {},
  };
}

/** Carries a history forward over later entries, oldest first, and gives each its records. */
export function fold(
  before: VariationHistory,
  unjudged: readonly LogEntry[],
  movement: Movement,
  steps: readonly OpenStep[] = [],
): { history: VariationHistory; entries: LogEntry[] } {
  let bests = before.bests;
  const lastByRoutine = { ...before.lastByRoutine };
  const earned = { ...before.earned };

  const entries = unjudged.map((bare) => {
    const outcome = replay(bests, bare, movement);
    const entry = { ...bare, records: outcome.records };
    bests = outcome.bests;
    if (entry.routineId !== null) lastByRoutine[entry.routineId] = entry;
    for (const { step, countsAfter } of steps) {
      if (earned[step.id] || entry.endedAt === null || entry.endedAt <= countsAfter) continue;
      const evidence = findEvidence(entry, step, movement.variation);
      if (evidence) earned[step.id] = evidence;
    }
    return entry;
  });

  const last = entries.at(-1);
  if (!last) return { history: before, entries };
  const since = newRecordsFrom(last.day);
  const records = [...before.latestRecords, ...entries.flatMap((entry) => entry.records)];
  const history: VariationHistory = {
    variationId: before.variationId,
    bests,
    recent: [...before.recent, ...entries].slice(-RECENT_ENTRIES),
    lastByRoutine,
    latestRecords: records.filter((record) => record.day >= since),
    earned,
  };
  return { history, entries };
}
