import { isArchived, type Catalogue, type Movement } from './catalogue';

/** The next easier (−1) or harder (1) variation: by a skill's steps, or else by its exercise's order. */
export function neighbourOf(
  variationId: string,
  towards: -1 | 1,
  catalogue: Catalogue,
): Movement | undefined {
  const { exercise } = catalogue.movement(variationId);
  const siblings = catalogue.variationsOf(exercise.id).filter(({ builtIn }) => builtIn);
  const ladders = [
    ...catalogue
      .stepsUsing(variationId)
      .filter(({ skill }) => !skill.archived)
      .map(({ skill }) => skill.steps.map((step) => step.variationId)),
    // The variations of other lifts differ in equipment, not in difficulty.
    exercise.usesBodyWeight ? siblings.map(({ id }) => id) : [],
  ];
  return ladders
    .flatMap((ladder) => {
      const index = towards < 0 ? ladder.indexOf(variationId) : ladder.lastIndexOf(variationId);
      return index < 0 ? [] : (ladder[index + towards] ?? []);
    })
    .map(catalogue.movement)
    .find((movement) => !isArchived(movement));
}
