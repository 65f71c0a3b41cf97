import type { Routine } from '../../src/domain/routines/types';
import type {
  Block,
  FinishedSession,
  SetEntry,
  SetKind,
  Targets,
} from '../../src/domain/sessions/types';
import { dayOf } from '../../src/domain/time/day';
import type { Instant } from '../../src/domain/time/types';
import type { Random } from './random';
import type { SampleData } from './sample-data';

/** One exercise of a workout. */
export interface Effort {
  variationId: string;
  measure: 'reps' | 'hold';
  /** Each work set's reps or seconds. */
  results: number[];
  weightKg?: number;
  warmUp?: { result: number; weightKg?: number };
  restSec: number;
}

export interface Workout {
  routineName: string;
  startedAt: Instant;
  bodyWeightKg: number;
  notes: string;
  efforts: Effort[];
}

/** Turns workouts, oldest first, into what the app would have stored as they were done. */
export function writeUp(workouts: Workout[], goals: string[], random: Random): SampleData {
  const createdAt = workouts[0]?.startedAt ?? 0;
  const latestOfRoutine = new Map(workouts.map((workout) => [workout.routineName, workout]));
  const weighIns = workouts
    .filter(({ bodyWeightKg }, index) => bodyWeightKg !== workouts[index - 1]?.bodyWeightKg)
    .map(({ startedAt, bodyWeightKg }) => ({ day: dayOf(startedAt), weightKg: bodyWeightKg }));

  return {
    sessions: workouts.map((workout, index) => toSession(workout, index, random)),
    routines: [...latestOfRoutine.values()].map((workout) => toRoutine(workout, createdAt)),
    skillProgress: goals.map((skillId) => ({
      skillId,
      goal: { createdAt, archived: false },
      decisions: {},
    })),
    bodyWeights: weighIns,
  };
}

function toSession(workout: Workout, index: number, random: Random): FinishedSession {
  let time = workout.startedAt + random.between(240, 480) * 1000;
  let setCount = 0;

  function toSet(effort: Effort, kind: SetKind, result: number, weightKg = 0): SetEntry {
    const isHold = effort.measure === 'hold';
    time += ((isHold ? result : result * 3) + effort.restSec + random.between(0, 30)) * 1000;
    return {
      id: sampleId('set', ++setCount),
      kind,
      reps: isHold ? null : result,
      weightKg: weightKg || null,
      holdSec: isHold ? result : null,
      done: true,
      doneAt: time,
    };
  }

  const blocks = workout.efforts.map((effort, position): Block => {
    const { variationId, restSec, warmUp, results, weightKg } = effort;
    return {
      id: sampleId('block', position),
      variationId,
      restSec,
      targets: targetsOf(effort),
      note: '',
      groupId: null,
      routineItemId: itemId(workout, position),
      sets: [
        ...(warmUp ? [toSet(effort, 'warmup', warmUp.result, warmUp.weightKg)] : []),
        ...results.map((result) => toSet(effort, 'work', result, weightKg)),
      ],
    };
  });

  return {
    id: sampleId('past', index),
    status: 'finished',
    title: workout.routineName,
    notes: workout.notes,
    startedAt: workout.startedAt,
    endedAt: time + random.between(30, 120) * 1000,
    day: dayOf(workout.startedAt),
    bodyWeightKg: workout.bodyWeightKg,
    sourceRoutineId: routineId(workout),
    clonedFromSessionId: null,
    blocks,
  };
}

function toRoutine(workout: Workout, createdAt: Instant): Routine {
  return {
    id: routineId(workout),
    name: workout.routineName,
    notes: '',
    createdAt,
    updatedAt: workout.startedAt,
    items: workout.efforts.map((effort, position) => ({
      ...targetsOf(effort),
      id: itemId(workout, position),
      variationId: effort.variationId,
      restSec: effort.restSec,
      groupId: null,
      note: '',
      targetsEditedAt: null,
      weightEditedAt: null,
      setPlan: [],
    })),
  };
}

function targetsOf({ measure, results, weightKg }: Effort): Targets {
  const best = Math.max(...results);
  return {
    targetSets: results.length,
    targetReps: measure === 'reps' ? best : null,
    targetRepsMax: null,
    targetHoldSec: measure === 'hold' ? Math.ceil(best / 5) * 5 : null,
    targetWeightKg: weightKg || null,
  };
}

/** As long as the app's own ids, so that documents have their real size. */
function sampleId(kind: string, number: number): string {
  return kind + String(number).padStart(10 - kind.length, '0');
}

function routineId({ routineName }: Workout): string {
  return `sample${routineName.replaceAll(' ', '')}`;
}

function itemId(workout: Workout, position: number): string {
  return `${routineId(workout)}${position}`;
}
