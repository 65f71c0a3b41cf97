/** The export's columns in order, each under the field that the importer reads it as. */
export const EXPORT_COLUMNS = {
  date: 'Date',
  title: 'Workout',
  exercise: 'Exercise',
  variation: 'Variation',
  order: 'Set',
  kind: 'Kind',
  reps: 'Reps',
  weight: 'Weight (kg)',
  otherWeight: 'Weight (lb)',
  hold: 'Hold (s)',
  left: 'Left',
  right: 'Right',
  rpe: 'RPE',
  band: 'Band',
  bandColour: 'Band colour',
  status: 'Done',
  doneAfter: 'Done after (s)',
  block: 'Block',
  group: 'Group',
  rest: 'Rest (s)',
  note: 'Exercise notes',
  workoutNote: 'Workout notes',
  bodyWeight: 'Body weight (kg)',
  start: 'Start',
  end: 'End',
  category: 'Category',
  type: 'Exercise type',
  usesBodyWeight: 'Uses body weight',
  assisted: 'Assisted variation',
  exerciseId: 'Exercise ID',
  variationId: 'Variation ID',
  workoutId: 'Workout ID',
} as const;

export type ExportField = keyof typeof EXPORT_COLUMNS;

/**
 * Text that a spreadsheet would run, which is written behind an apostrophe. Text that already has
 * one there gets another, so that taking one off always gives back what was typed.
 */
export const FORMULA = /^['\s]*[=+\-@]/;
