import type { Exercise, Variation } from '../catalogue/types';
import { sumBy, unique } from '../collections';
import type { NewId } from '../new-id';
import type { Pace } from '../pace';
import type { FinishedSession } from '../sessions/types';
import type { Instant } from '../time/types';
import { buildSession, type Building } from './build-session';
import type { DatedWorkout } from './date-workouts';
import { createMovementMaker } from './match/new-movements';
import type { Question } from './questions';
import { settle, type Known, type SettledName } from './settle';
import type { RememberedMatch } from '../settings/types';
import type { ImportChoices, SkippedRow, SourceLog } from './types';

const WORKOUTS_BETWEEN_PAUSES = 100;

export interface ImportContext extends Known {
  /** The keys of the file's workouts that are in the log already. */
  knownKeys: ReadonlySet<string>;
  newId: NewId;
  now: Instant;
}

/** Exactly what an import would store, for the preview and then for storing. */
export interface ImportPlan {
  id: string;
  /** Oldest first. */
  sessions: FinishedSession[];
  sets: number;
  /** The file's workouts that are in the log already. */
  alreadyThere: number;
  names: SettledName[];
  skipped: SkippedRow[];
  /** Every variation that the sessions use. */
  variationIds: string[];
  /** The entries that it adds to the catalogue. */
  exercises: Exercise[];
  variations: Variation[];
  remembered: RememberedMatch[];
}

/** A line can stand for many sets, and for several exercises. */
function listOnce(skipped: readonly SkippedRow[]): SkippedRow[] {
  const lines = new Map(skipped.map((row) => [`${row.line} ${row.name}`, row]));
  return [...lines.values()].sort((a, b) => a.line - b.line);
}

export async function planImport(
  log: Omit<SourceLog, 'workouts'> & { workouts: DatedWorkout[] },
  choices: ImportChoices,
  context: ImportContext,
  pace: Pace,
): Promise<ImportPlan | Question> {
  const { catalogue, knownKeys, newId, now } = context;
  const fresh = log.workouts.filter(({ importKey }) => !knownKeys.has(importKey));
  const maker = createMovementMaker(catalogue, newId, now);
  const settled = settle({ fresh, all: log.workouts }, choices, context, maker);
  if ('about' in settled) return settled;
  const { workouts, names, unit } = settled;

  const skipped = [...log.skipped];
  const used = new Map<Variation, Exercise>();
  const building: Building = {
    importId: newId(),
    unit,
    placements: new Map(names.map((one) => [one.name, one])),
    skip: (row) => void skipped.push(row),
    variationIdFor(movement, unmeasuredHelp) {
      const variation = unmeasuredHelp ? maker.unmeasured(movement) : movement.variation;
      used.set(variation, movement.exercise);
      return variation.id;
    },
  };

  // Workouts that start together are replayed by id, so the ids follow the file's order.
  const ids = workouts.map(() => newId()).sort();
  const sessions: FinishedSession[] = [];
  for (const [index, workout] of workouts.entries()) {
    const session = buildSession(ids[index] ?? newId(), workout, building);
    if (session.blocks.length > 0) sessions.push(session);
    if (index % WORKOUTS_BETWEEN_PAUSES === 0) await pace(index / workouts.length);
  }

  const variations = [...used.keys()].filter(({ id }) => !catalogue.findMovement(id));
  return {
    id: building.importId,
    sessions,
    sets: sumBy(sessions, ({ blocks }) => sumBy(blocks, ({ sets }) => sets.length)),
    alreadyThere: log.workouts.length - fresh.length,
    names,
    skipped: listOnce(skipped),
    variationIds: [...used.keys()].map(({ id }) => id),
    exercises: unique(used.values()).filter(({ id }) => !catalogue.findExercise(id)),
    variations,
    // New exercises too, so that a later file still finds one that has been renamed.
    remembered: names
      .filter(
        (one) => choices.matches?.has(one.name.key) || variations.includes(one.movement.variation),
      )
      .map(({ name, movement, weights }) => ({
        name: name.key,
        variationId: movement.variation.id,
        weights,
      })),
  };
}
