import type { ExerciseEntry } from './entries';
import hangs from './exercises/hangs.json';
import ironCross from './exercises/iron-cross.json';
import levers from './exercises/levers.json';
import liftsBack from './exercises/lifts-back.json';
import liftsBiceps from './exercises/lifts-biceps.json';
import liftsUpperBack from './exercises/lifts-upper-back.json';
import muscleUps from './exercises/muscle-ups.json';
import pullUps from './exercises/pull-ups.json';
import rows from './exercises/rows.json';

/** TypeScript widens JSON's strings, so the tests check the shape that is asserted here. */
export const exerciseFiles = [
  rows,
  hangs,
  pullUps,
  muscleUps,
  levers,
  ironCross,
  liftsBack,
  liftsUpperBack,
  liftsBiceps,
] as ExerciseEntry[][];
