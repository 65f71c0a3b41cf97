import { loadingMethod } from '../catalogue/loading-method';
import { EQUIPMENT, type Level } from '../catalogue/types';
import type { NewId } from '../new-id';
import { newItem, newRoutine } from '../routines/items';
import type { Routine, RoutineItem } from '../routines/types';
import { tidyGroups } from '../sessions/groups';
import type { Targets } from '../sessions/types';
import { stepsOfLadder, stepToTrain } from './ladder';
import { lightestLoadKg } from './loads';
import { startOfStep, type Trainee } from './starting-targets';

/** A ladder of skills to climb, or one variation that stays. */
type ProgrammeLine = { ladder: string[] } | ({ variationId: string } & Partial<Targets>);

export interface Programme {
  id: string;
  name: string;
  level: Level;
  summary: string;
  schedule: string;
  needs: string;
  /** How to run it. Each copied routine keeps this as its notes. */
  guidance: string;
  /** Several lines in one group are a pair or circuit. */
  days: { name: string; groups: { restSec: number; lines: ProgrammeLine[] }[] }[];
}

function startOfLine(
  line: ProgrammeLine,
  trainee: Trainee,
): (Partial<RoutineItem> & { variationId: string })[] {
  if ('ladder' in line) {
    const placed = stepToTrain(stepsOfLadder(line.ladder, trainee), trainee, EQUIPMENT);
    return placed ? [startOfStep(placed, trainee)] : [];
  }
  const movement = trainee.catalogue.movement(line.variationId);
  const onBar = loadingMethod(movement) === 'barbell';
  return [{ ...line, targetWeightKg: onBar ? lightestLoadKg(movement, trainee.unit) : null }];
}

/** One routine for each day, with every ladder at the trainee's current step. */
export function routinesOf(programme: Programme, trainee: Trainee, newId: NewId): Routine[] {
  return programme.days.map(({ name, groups }, index) => {
    const items = groups.flatMap(({ restSec, lines }) => {
      const groupId = newId();
      return lines
        .flatMap((line) => startOfLine(line, trainee))
        .map((start) => newItem({ ...start, id: newId(), restSec, groupId }));
    });
    const fields = { name, notes: programme.guidance, items: tidyGroups(items) };
    // Routines are listed, and first fall due, in the order of their creation.
    return { ...newRoutine(newId(), trainee.now, fields), createdAt: trainee.now + index };
  });
}

/** By its notes, since a copy can be renamed and the trainee's own routine can share its name. */
export function isCopyOf({ guidance }: Programme, routine: Routine): boolean {
  return routine.notes.includes(guidance);
}
