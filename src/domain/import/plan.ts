import type { Exercise, Variation } from '../catalogue/types';
import { sumBy, unique } from '../collections';
import type { NewId } from '../new-id';
import type { Pace } from '../pace';
import type { FinishedSession } from '../sessions/types';
import type { Instant } from '../time/types';
import { buildSession, longNotes, type Building } from './build-session';
import type { DatedWorkout } from './date-workouts';
import { createMovementMaker } from './match/new-movements';
import type { Question } from './questions';
import { compare, type Comparison } from './repeat/compare';
import { createMarker } from './repeat/marks';
import { notesFit } from './repeat/notes';
import { sift, type DeletedWorkout, type Sifted, type Seen } from './repeat/sift';
import { planUpdates, type Update } from './repeat/updates';
import { settle, type Known, type SettledName } from './settle';
import type { RememberedMatch } from '../settings/types';
import type { ImportChoices, SkippedRow, SourceLog } from './types';

const WORKOUTS_BETWEEN_PAUSES = 100;
const NO_ROOM = 'With your own, this workout’s would have more, so it stays as it is.';

type DatedLog = Omit<SourceLog, 'workouts'> & { workouts: DatedWorkout[] };

export interface ImportContext extends Known, Seen {
  newId: NewId;
  now: Instant;
}

/** Exactly what an import would store, for the preview and then for storing. */
export interface ImportPlan {
  id: string;
  /** The new workouts, oldest first. */
  sessions: FinishedSession[];
  updates: Update[];
  /** How many it adds, to new and updated workouts. */
  sets: number;
  /** The file's workouts that are in the log already, and stay as they are. */
  alreadyThere: number;
  deleted: DeletedWorkout[];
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

async function planFor(
  { fresh, ...log }: DatedLog & Sifted,
  choices: ImportChoices,
  context: ImportContext,
  pace: Pace,
): Promise<ImportPlan | Question> {
  const { catalogue, knownSessions, newId, now } = context;
  const maker = createMovementMaker(catalogue, newId, now);
  const settled = settle({ fresh, all: log.workouts }, choices, context, maker);
  if ('about' in settled) return settled;
  const { workouts, names, unit } = settled;

  const skipped = [...log.skipped];
  const used = new Map<Variation, Exercise>();
  const building: Building = {
    importId: newId(),
    unit,
    marker: createMarker(),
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
  const comparisons: Comparison[] = [];
  for (const [index, workout] of workouts.entries()) {
    const session = buildSession(ids[index] ?? newId(), workout, building);
    const stored = knownSessions.get(workout.importKey);
    if (session.blocks.length > 0) {
      if (stored?.status === 'finished')
        comparisons.push(compare(stored, session, building.marker));
      else sessions.push(session);
    }
    if (index % WORKOUTS_BETWEEN_PAUSES === 0) await pace(index / workouts.length);
  }

  const wanted = planUpdates(comparisons, { ...choices, exact: log.exact }, newId);
  if ('about' in wanted) return wanted;
  const updates = wanted.filter(({ session }) => notesFit(session));
  // Workouts that turn out to stay as they are must not bring names or exercises into the plan.
  if (updates.length < comparisons.length) {
    const staying = new Set(comparisons.map(({ incoming }) => incoming.importKey));
    for (const { importKey } of updates) staying.delete(importKey);
    const others = fresh.filter(({ importKey }) => !staying.has(importKey));
    const unfit = new Set(
      wanted.map(({ importKey }) => importKey).filter((key) => staying.has(key)),
    );
    const listed = fresh
      .filter(({ importKey }) => unfit.has(importKey))
      .map(({ blocks }) => longNotes(blocks, NO_ROOM));
    return planFor(
      { ...log, fresh: others, skipped: [...log.skipped, ...listed] },
      choices,
      context,
      pace,
    );
  }

  const variations = [...used.keys()].filter(({ id }) => !catalogue.findMovement(id));
  return {
    id: building.importId,
    sessions,
    updates,
    sets:
      sumBy(sessions, ({ blocks }) => sumBy(blocks, ({ sets }) => sets.length)) +
      sumBy(updates, ({ added }) => added),
    alreadyThere:
      log.workouts.length - fresh.length - log.deleted.filter(({ isBack }) => !isBack).length,
    deleted: log.deleted,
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

export function planImport(
  log: DatedLog,
  choices: ImportChoices,
  context: ImportContext,
  pace: Pace,
): Promise<ImportPlan | Question> {
  return planFor({ ...log, ...sift(log.workouts, choices, context) }, choices, context, pace);
}
