import { groupBy } from '../collections';
import { newExercise, newVariation } from './new-entries';
import type { CatalogueContent, Exercise, Skill, SkillStep, Variation } from './types';

/** A variation with its exercise: the thing that sets are logged against. */
export interface Movement {
  exercise: Exercise;
  variation: Variation;
}

export function isArchived({ exercise, variation }: Movement): boolean {
  return exercise.archived || variation.archived;
}

export interface PlacedStep {
  skill: Skill;
  step: SkillStep;
  /** Counted from 1, as in "step 3 of 6". */
  number: number;
}

export function placedSteps(skill: Skill): PlacedStep[] {
  return skill.steps.map((step, index) => ({ skill, step, number: index + 1 }));
}

/** Bundled and user-made entries, archived ones included, indexed for look-up. */
export interface Catalogue extends CatalogueContent {
  findExercise: (id: string) => Exercise | undefined;
  findMovement: (variationId: string) => Movement | undefined;
  findSkill: (id: string) => Skill | undefined;
  findStep: (id: string) => PlacedStep | undefined;
  /** For ids in stored data. It always answers, so that a damaged entry hides no workout. */
  movement: (variationId: string) => Movement;
  variationsOf: (exerciseId: string) => readonly Variation[];
  stepsUsing: (variationId: string) => readonly PlacedStep[];
}

export function createCatalogue(content: CatalogueContent): Catalogue {
  const exercises = new Map(content.exercises.map((exercise) => [exercise.id, exercise]));
  const skills = new Map(content.skills.map((skill) => [skill.id, skill]));

  const movements = new Map<string, Movement>();
  for (const variation of content.variations) {
    const exercise = exercises.get(variation.exerciseId);
    if (exercise) movements.set(variation.id, { exercise, variation });
  }
  const ordered = [...content.variations].sort((a, b) => a.sortOrder - b.sortOrder);
  const variationsByExercise = groupBy(ordered, (variation) => variation.exerciseId);

  const everyStep = content.skills.flatMap(placedSteps);
  const steps = new Map(everyStep.map((placed) => [placed.step.id, placed]));
  const stepsByVariation = groupBy(everyStep, (placed) => placed.step.variationId);

  return {
    exercises: content.exercises,
    variations: content.variations,
    skills: content.skills,
    findExercise: (id) => exercises.get(id),
    findMovement: (id) => movements.get(id),
    findSkill: (id) => skills.get(id),
    findStep: (id) => steps.get(id),
    movement: (id) =>
      movements.get(id) ?? {
        exercise: newExercise(id, 'Unknown exercise', 0),
        variation: newVariation(id, id),
      },
    variationsOf: (id) => variationsByExercise.get(id) ?? [],
    stepsUsing: (id) => stepsByVariation.get(id) ?? [],
  };
}
