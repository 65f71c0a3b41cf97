import { unique } from '../collections';
import type { Format } from '../format/format';
import type { Day } from '../time/types';
import { listOf } from '../words';
import type { Library, UserData } from './types';

/** What a backup or a phone holds, to set side by side before a restore. */
export interface Contents {
  workouts: number;
  lastWorkout: Day | null;
  workoutInProgress: boolean;
  routines: number;
  goals: number;
  exercises: number;
  skills: number;
  bodyWeights: number;
  photos: number;
}

type WorkoutContents = Pick<Contents, 'workouts' | 'lastWorkout' | 'workoutInProgress'>;

export function photoNamesOf({ exercises, skills }: Library): string[] {
  return unique([...exercises, ...skills].flatMap(({ imageUri }) => imageUri ?? []));
}

export function countWorkouts({ sessions }: UserData): WorkoutContents {
  const days = sessions.filter(({ status }) => status === 'finished').map(({ day }) => day);
  return {
    workouts: days.length,
    lastWorkout: days.sort().at(-1) ?? null,
    workoutInProgress: days.length < sessions.length,
  };
}

export function contentsOf(library: Library, workouts: WorkoutContents): Contents {
  return {
    ...workouts,
    routines: library.routines.length,
    goals: library.progress.filter(({ goal }) => goal && !goal.archived).length,
    exercises: library.exercises.filter(({ archived }) => !archived).length,
    skills: library.skills.filter(({ archived }) => !archived).length,
    bodyWeights: library.weights.length,
    photos: photoNamesOf(library).length,
  };
}

/** "3 workouts and 1 routine", or empty for a phone that holds nothing. */
export function describeLoss(contents: Contents, format: Format): string {
  const counts: [number, string][] = [
    [contents.workouts, 'workout'],
    [contents.routines, 'routine'],
    [contents.goals, 'goal'],
    [contents.exercises, 'exercise'],
    [contents.skills, 'skill'],
    [contents.bodyWeights, 'body weight'],
  ];
  return listOf([
    ...counts.filter(([count]) => count > 0).map(([count, noun]) => format.count(count, noun)),
    ...(contents.workoutInProgress ? ['the workout in progress'] : []),
  ]);
}
