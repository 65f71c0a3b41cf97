import type { ExerciseDraft } from '../../../domain/catalogue/drafts';

type Typed = 'cues' | 'faults' | 'safety';

/** An exercise as its form holds it, with cues and faults one to a line. */
export type ExerciseValues = Omit<ExerciseDraft, Typed> & Record<Typed, string>;

export function toValues(exercise: ExerciseDraft): ExerciseValues {
  const { name, category, type, usesBodyWeight, explanation, muscles, imageUri } = exercise;
  return {
    name,
    category,
    type,
    usesBodyWeight,
    explanation,
    muscles,
    imageUri,
    cues: exercise.cues.join('\n'),
    faults: exercise.faults.join('\n'),
    safety: exercise.safety ?? '',
  };
}

function linesOf(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

export function toDraft(values: ExerciseValues): ExerciseDraft {
  return {
    ...values,
    explanation: values.explanation.trim(),
    cues: linesOf(values.cues),
    faults: linesOf(values.faults),
    safety: values.safety.trim() || null,
  };
}
