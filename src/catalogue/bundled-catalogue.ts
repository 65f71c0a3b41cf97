import type {
  CatalogueContent,
  Exercise,
  Skill,
  SkillStep,
  Variation,
} from '../domain/catalogue/types';
import type { ExerciseEntry, SkillEntry, StepEntry } from './entries';
import { exerciseFiles } from './exercise-files';
import { skillFiles } from './skill-files';

const BUNDLED = { builtIn: true, archived: false };

function toExercise({ setUp, movement, variations, ...entry }: ExerciseEntry): Exercise {
  return {
    aliases: [],
    usesBodyWeight: entry.type !== 'weighted',
    safety: null,
    ...entry,
    ...BUNDLED,
    explanation: `${setUp}\n\n${movement}`,
    imageUri: null,
    createdAt: 0,
  };
}

function toVariations(exercise: ExerciseEntry): Variation[] {
  return exercise.variations.map((entry, sortOrder) => ({
    aliases: [],
    equipment: [],
    assisted: false,
    perSide: false,
    ...entry,
    ...BUNDLED,
    exerciseId: exercise.id,
    sortOrder,
    figureId: entry.id,
  }));
}

function toStep(entry: StepEntry): SkillStep {
  const timed = 'seconds' in entry;
  return {
    id: entry.id,
    variationId: entry.variationId,
    criterionType: timed ? 'hold' : 'reps',
    criterionValue: timed ? entry.seconds : entry.reps,
    criterionSets: entry.sets,
    bodyWeightShare: entry.bodyWeightShare ?? null,
    note: entry.note,
  };
}

function toSkill(entry: SkillEntry): Skill {
  return {
    aliases: [],
    requiredStepIds: [],
    ...entry,
    ...BUNDLED,
    imageUri: null,
    steps: entry.steps.map(toStep),
  };
}

const exerciseEntries = exerciseFiles.flat();

export const bundledCatalogue: CatalogueContent = {
  exercises: exerciseEntries.map(toExercise),
  variations: exerciseEntries.flatMap(toVariations),
  skills: skillFiles.flat().map(toSkill),
};
