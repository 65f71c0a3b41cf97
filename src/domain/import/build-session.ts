import type { Movement } from '../catalogue/catalogue';
import { groupBy, unique } from '../collections';
import { isWithin, LIMITS, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../limits';
import { newBlock } from '../sessions/add-exercise';
import { tidyGroups } from '../sessions/groups';
import { defaultTitle } from '../sessions/start';
import type { Block, SetEntry } from '../sessions/types';
import type { Unit } from '../units/types';
import type { DatedWorkout } from './date-workouts';
import { clip } from './read/text';
import type { Marker } from './repeat/marks';
import { linesOf } from './repeat/notes';
import type { SettledName, SettledWorkout } from './settle';
import type { ImportedSession, SkippedRow, SourceBlock, SourceName, SourceSet } from './types';
import { addedKg, toKg } from './weights';

const YEAR_SEC = 365 * 86_400;

/** What all the workouts of one import are built with. */
export interface Building {
  importId: string;
  unit: Unit;
  marker: Marker;
  placements: ReadonlyMap<SourceName, SettledName>;
  /** The variation for a set, by whether it had help that the file does not measure. */
  variationIdFor: (movement: Movement, unmeasuredHelp: boolean) => string;
  skip: (row: SkippedRow) => void;
}

const byNumber = (a: { number: number | null }, b: { number: number | null }): number =>
  (a.number ?? 0) - (b.number ?? 0);

/** Lists notes that are too long, at the first line of these blocks. */
export function longNotes(blocks: readonly SourceBlock[], outcome: string): SkippedRow {
  const line = blocks.flatMap(({ sets }) => sets)[0]?.line ?? 1;
  return {
    line,
    name: 'Notes',
    reason: `A note can have ${MAX_NOTES_LENGTH} characters. ${outcome}`,
  };
}

function joinNotes(notes: readonly string[], blocks: SourceBlock[], { skip }: Building): string {
  if (notes.length === 0) return '';
  const whole = unique(notes).join('\n');
  const kept = clip(whole, MAX_NOTES_LENGTH);
  if (kept !== whole) skip(longNotes(blocks, 'Only the rest of this one is left out.'));
  return kept;
}

/** The weight to store, or the reason why it cannot be. */
function weigh(
  { weight }: SourceSet,
  { movement, weights }: SettledName,
  { bodyWeightKg }: SettledWorkout,
  unit: Unit,
): number | null | string {
  if (!weight) return null;
  const meaning = weight.isAdded && weights === 'total' ? 'added' : weights;
  const kg = addedKg(toKg(weight, unit), meaning, bodyWeightKg);
  if (!isWithin(kg, LIMITS.weightKg)) {
    return `A weight of ${weight.value} ${weight.unit ?? unit} is beyond the limit.`;
  }
  if (kg >= 0 || movement.exercise.usesBodyWeight) return kg;
  return 'The weight is negative, and the exercise does not use body weight.';
}

function buildBlocks(workout: SettledWorkout, building: Building): Block[] {
  // These ids need only be unique within the session, and short ones keep a long history small.
  let count = 0;
  const newId = (): string => `i${++count}`;

  function build(source: SourceBlock): Block[] {
    const placement = building.placements.get(source.name);
    if (!placement) return [];
    const repsAreSeconds =
      source.name.repsMayBeSeconds && placement.movement.exercise.type === 'hold';
    const blocks: Block[] = [];
    for (const set of source.number === null ? source.sets : [...source.sets].sort(byNumber)) {
      const weightKg = weigh(set, placement, workout, building.unit);
      if (typeof weightKg === 'string') {
        building.skip({ line: set.line, name: source.name.text, reason: weightKg });
        continue;
      }
      const unmeasured = placement.weights === 'assistance' && !weightKg;
      const variationId = building.variationIdFor(placement.movement, unmeasured);
      let block = blocks.find((one) => one.variationId === variationId);
      if (!block) {
        block = newBlock(variationId, [], newId);
        block.restSec = source.restSec;
        block.groupId = source.group && `g${source.group}`;
        block.note = blocks.length === 0 ? joinNotes(source.notes, [source], building) : '';
        blocks.push(block);
      }
      const entry: SetEntry = { id: newId(), weightKg, ...set.values };
      if (repsAreSeconds && !entry.holdSec) [entry.holdSec, entry.reps] = [entry.reps, null];
      if (set.doneAfterSec !== null && Math.abs(set.doneAfterSec) < 100 * YEAR_SEC) {
        entry.doneAt = workout.startedAt + Math.round(set.doneAfterSec * 1000);
      }
      block.sets.push(entry);
    }
    return blocks;
  }

  // A pair or circuit has to stand together.
  const runs = groupBy([...workout.blocks].sort(byNumber), (block) => block.group ?? block);
  return tidyGroups([...runs.values()].flat().flatMap(build));
}

export function titleOf({ title, start, startedAt }: DatedWorkout): string {
  if (title) return clip(title, MAX_NAME_LENGTH);
  return start.secondOfDay === null ? 'Workout' : defaultTitle(startedAt);
}

export function buildSession(
  id: string,
  workout: SettledWorkout,
  building: Building,
): ImportedSession {
  const { title, startedAt } = workout;
  const blocks = buildBlocks(workout, building);
  const written =
    clip(title, MAX_NAME_LENGTH) === title ? workout.notes : [title, ...workout.notes];
  const notes = joinNotes(written, workout.blocks, building);
  const { importId, marker } = building;
  return {
    id,
    status: 'finished',
    title: titleOf(workout),
    notes,
    startedAt,
    endedAt: workout.endedAt,
    day: workout.day,
    bodyWeightKg: workout.bodyWeightKg,
    sourceRoutineId: null,
    clonedFromSessionId: null,
    importKey: workout.importKey,
    importId,
    importMarks: {
      digest: marker.written(workout),
      sets: marker.stored(blocks),
      notes: [...linesOf({ notes, blocks }).keys()],
    },
    blocks,
  };
}
