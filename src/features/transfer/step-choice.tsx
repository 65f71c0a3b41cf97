import type { ReactNode } from 'react';
import { variationLabel } from '../../domain/catalogue/movement-name';
import { isUnspecified } from '../../domain/import/match/unspecified';
import type { KnownTarget } from '../../domain/import/types';
import { ChipChoice } from '../../ui/choices';
import { Labelled } from '../../ui/labelled';
import { useCatalogue } from '../app-state/hooks';

const LABEL = 'The step that these sets were';

interface StepChoiceProps {
  exerciseId: string;
  target: KnownTarget;
  onChange: (target: KnownTarget) => void;
}

export function StepChoice({ exerciseId, target, onChange }: StepChoiceProps): ReactNode {
  const steps = useCatalogue()
    .variationsOf(exerciseId)
    .filter((variation) => !variation.archived && !isUnspecified(variation))
    .sort((a, b) => Number(a.assisted) - Number(b.assisted));
  const chosen = steps.find(({ id }) => 'variationId' in target && id === target.variationId);
  return (
    <Labelled label={LABEL}>
      <ChipChoice
        label={LABEL}
        options={[
          { value: null, label: 'Mixed or not sure' },
          ...steps.map((step) => ({ value: step.id, label: variationLabel(step) })),
        ]}
        value={chosen?.id ?? null}
        onChange={(variationId) => onChange(variationId ? { variationId } : { exerciseId })}
      />
    </Labelled>
  );
}
