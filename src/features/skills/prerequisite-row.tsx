import type { ComponentProps, ReactNode } from 'react';
import type { PlacedStep } from '../../domain/catalogue/catalogue';
import { movementName } from '../../domain/catalogue/movement-name';
import { describeCriterion } from '../../domain/skills/describe-step';
import { factLine } from '../../domain/words';
import { ListRow } from '../../ui/list-row';
import { useCatalogue } from '../app-state/hooks';
import { MovementThumbnail } from '../exercises/movement-thumbnail';

interface PrerequisiteRowProps extends Omit<ComponentProps<typeof ListRow>, 'title'> {
  required: PlacedStep;
}

export function PrerequisiteRow({ required, ...props }: PrerequisiteRowProps): ReactNode {
  const { skill, step, number } = required;
  const movement = useCatalogue().movement(step.variationId);
  return (
    <ListRow
      title={movementName(movement)}
      detail={factLine(describeCriterion(step), `${skill.name}, step ${number}`)}
      leading={<MovementThumbnail movement={movement} size={40} />}
      {...props}
    />
  );
}
