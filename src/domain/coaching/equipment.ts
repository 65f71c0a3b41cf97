import type { Catalogue } from '../catalogue/catalogue';
import { EQUIPMENT_LABELS } from '../catalogue/labels';
import { EQUIPMENT, type Equipment, type SkillStep } from '../catalogue/types';
import { listOf } from '../words';

/** What the step needs beyond `atHand`: one item from each list. */
export function missingEquipment(
  step: SkillStep,
  atHand: readonly Equipment[],
  catalogue: Catalogue,
): Equipment[][] {
  const belt: Equipment[][] = step.bodyWeightShare === null ? [] : [['weight-belt']];
  return [...catalogue.movement(step.variationId).variation.equipment, ...belt].filter(
    (options) => !options.some((option) => atHand.includes(option)),
  );
}

function namesOf(equipment: Equipment): string[] {
  const names = EQUIPMENT_LABELS[equipment].toLowerCase().split(' or ');
  return names.map((name) =>
    name.endsWith('s') ? name : `${name.startsWith('a') ? 'an' : 'a'} ${name}`,
  );
}

/** "a pull-up bar or rings, and a band". */
export function describeMissing(missing: readonly Equipment[][]): string {
  return missing.map((options) => listOf(options.flatMap(namesOf), 'or')).join(', and ');
}

/** The equipment that some step of a skill can use, which is all that is worth asking about. */
export function equipmentOfSkills(catalogue: Catalogue): Equipment[] {
  const steps = catalogue.skills
    .filter(({ archived }) => !archived)
    .flatMap((skill) => skill.steps);
  const used = new Set(steps.flatMap((step) => missingEquipment(step, [], catalogue).flat()));
  return EQUIPMENT.filter((item) => used.has(item));
}
