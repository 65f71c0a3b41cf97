import type { Catalogue, PlacedStep } from '../../domain/catalogue/catalogue';
import { describeCriterion, stepName } from '../../domain/skills/describe-step';
import type { MenuItem } from '../../ui/sheets/menu-items';
import { MovementThumbnail } from '../exercises/movement-thumbnail';

export function stepMenuItem(
  placed: PlacedStep,
  catalogue: Catalogue,
  onPress: () => unknown,
): MenuItem {
  return {
    label: stepName(placed, catalogue),
    detail: describeCriterion(placed.step),
    leading: <MovementThumbnail movement={catalogue.movement(placed.step.variationId)} />,
    onPress,
  };
}
