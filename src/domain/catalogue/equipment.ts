import { capitalise, listOf } from '../words';
import { EQUIPMENT_LABELS } from './labels';
import type { Equipment, Variation } from './types';

type Needs = Variation['equipment'];

export const NO_EQUIPMENT = 'No equipment';

/** One phrase for each thing needed: "Pull-up bar or rings", "Band". */
export function describeEquipment(needs: Needs): string[] {
  if (needs.length === 0) return [NO_EQUIPMENT];
  return needs.map((options) => {
    const names = options.map((item) => EQUIPMENT_LABELS[item].toLowerCase());
    return capitalise(listOf(names, 'or'));
  });
}

/** Adds the item as a further need, or takes it out. Other alternatives stay as they are. */
export function toggleEquipment(needs: Needs, item: Equipment): Needs {
  if (!needs.flat().includes(item)) return [...needs, [item]];
  return needs
    .map((options) => options.filter((other) => other !== item))
    .filter((options) => options.length > 0);
}
