import type { Category, Equipment, ExerciseType, Level, Muscle } from './types';

export const CATEGORY_LABELS: Record<Category, string> = {
  push: 'Push',
  pull: 'Pull',
  core: 'Core',
  balance: 'Balance',
  legs: 'Legs',
};

export const EXERCISE_TYPE_LABELS: Record<ExerciseType, string> = {
  reps: 'Reps',
  weighted: 'Weighted reps',
  hold: 'Hold',
};

export const LEVEL_LABELS: Record<Level, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
  elite: 'Elite',
};

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  wall: 'Wall',
  bench: 'Bench or box',
  bar: 'Pull-up bar',
  'low-bar': 'Low bar',
  rings: 'Rings',
  'parallel-bars': 'Parallel bars',
  parallettes: 'Parallettes',
  pole: 'Pole or post',
  band: 'Band',
  'ab-wheel': 'Ab wheel',
  'ankle-anchor': 'Ankle anchor',
  'weight-belt': 'Weight belt',
  barbell: 'Barbell',
  dumbbell: 'Dumbbell',
  kettlebell: 'Kettlebell',
  cable: 'Cable',
  machine: 'Machine',
};

export const MUSCLE_LABELS: Record<Muscle, string> = {
  chest: 'Chest',
  shoulders: 'Shoulders',
  triceps: 'Triceps',
  biceps: 'Biceps',
  forearms: 'Forearms',
  lats: 'Lats',
  'upper-back': 'Upper back',
  'lower-back': 'Lower back',
  abs: 'Abs',
  obliques: 'Obliques',
  'hip-flexors': 'Hip flexors',
  glutes: 'Glutes',
  quads: 'Quads',
  hamstrings: 'Hamstrings',
  adductors: 'Adductors',
  calves: 'Calves',
};
