import type { Catalogue, Movement } from '../catalogue/catalogue';
import { movementName } from '../catalogue/movement-name';
import type { Skill } from '../catalogue/types';

/** The step that pictures a skill: the one it is named after, or else the final one. */
export function emblemOf(skill: Skill, catalogue: Catalogue): Movement | undefined {
  const hardestFirst = skill.steps
    .map(({ variationId }) => catalogue.movement(variationId))
    .reverse();
  return (
    hardestFirst.find((movement) => movementName(movement) === skill.name) ??
    hardestFirst.find(({ exercise }) => exercise.name === skill.name) ??
    hardestFirst[0]
  );
}
