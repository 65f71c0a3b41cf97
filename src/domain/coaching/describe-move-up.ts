import type { PlacedStep } from '../catalogue/catalogue';
import { movementName } from '../catalogue/movement-name';
import type { Format } from '../format/format';
import { describeDose } from '../routines/describe-routine';
import type { Routine } from '../routines/types';
import { countOf, factLine } from '../words';
import { describeMissing, missingEquipment } from './equipment';
import { hasOtherItemFor, type MoveUp } from './move-up';
import { startingTargets, type Trainee } from './starting-targets';

/** Why it is offered, and what taking it does to the routine. */
export function describeMoveUp(
  offer: MoveUp,
  routine: Routine | null,
  { catalogue }: Trainee,
): string {
  const { mastered, item, choices, alsoOpened, endsSkill } = offer;
  const [next] = choices;
  const name = movementName(catalogue.movement(item?.variationId ?? mastered.step.variationId));
  const opens = `Finishing ${mastered.skill.name} opens ${countOf(choices.length + alsoOpened.length, 'skill')}.`;
  if (!item || !routine || !next) return opens;
  if (endsSkill) return `${opens} Moving up replaces ${name}.`;
  if (hasOtherItemFor(next, routine, item.id))
    return `${routine.name} has the next step, so ${name} can go.`;
  return next.step.variationId === item.variationId
    ? `New targets for ${name}`
    : `In place of ${name}`;
}

/** The starting targets, and any equipment that the mastered step did not need. */
export function describeChoice(
  choice: PlacedStep,
  offer: MoveUp,
  trainee: Trainee,
  format: Format,
): string {
  const { catalogue } = trainee;
  const movement = catalogue.movement(choice.step.variationId);
  const { variationId, bodyWeightShare } = offer.mastered.step;
  const used = catalogue.movement(variationId).variation.equipment.flat();
  const missing = missingEquipment(
    choice.step,
    bodyWeightShare ? [...used, 'weight-belt'] : used,
    catalogue,
  );
  return factLine(
    choice.skill !== offer.mastered.skill &&
      choice.step.variationId !== variationId &&
      movementName(movement),
    describeDose(startingTargets(choice, trainee), movement.exercise, format).replace(
      / /g,
      '\u00A0',
    ),
    missing.length > 0 && `needs ${describeMissing(missing)}`,
  );
}
