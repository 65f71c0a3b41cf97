import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { CATEGORY_LABELS, EXERCISE_TYPE_LABELS } from '../../domain/catalogue/labels';
import { movementName } from '../../domain/catalogue/movement-name';
import { isNamedAtAnyStep } from '../../domain/import/match/unspecified';
import type { SettledName } from '../../domain/import/settle';
import type { Match, Traits, WeightMeaning } from '../../domain/import/types';
import { Button } from '../../ui/button';
import { ChipChoice, optionsOf } from '../../ui/choices';
import { Labelled } from '../../ui/labelled';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MovementThumbnail } from '../exercises/movement-thumbnail';
import { StepChoice } from './step-choice';

const WEIGHT_LABELS: Record<WeightMeaning, string> = {
  added: 'Added weight',
  assistance: 'Assistance',
  total: 'Body plus added weight',
};

interface MatchFormProps {
  matched: SettledName;
  /** What it would be as a new exercise. */
  suggested: Traits;
  onSave: (match: Match) => void;
  onPick: () => void;
}

export function MatchForm({ matched, suggested, onSave, onPick }: MatchFormProps): ReactNode {
  const { movement } = matched;
  const [target, setTarget] = useState(matched.target);
  const [weights, setWeights] = useState(matched.weights);
  const isNew = 'type' in target;
  const hasSteps = isNamedAtAnyStep(movement.exercise);
  const { usesBodyWeight } = isNew ? target : movement.exercise;
  const hasWeights = matched.weights === 'assistance' || matched.sets.some(({ weight }) => weight);

  return (
    <>
      {isNew ? (
        <>
          <Button label="Match an existing exercise" icon={Search} small onPress={onPick} />
          <Choice
            label="Type of the new exercise"
            labels={EXERCISE_TYPE_LABELS}
            value={target.type}
            onChange={(type) => setTarget({ ...target, type })}
          />
          <Choice
            label="Moves your body"
            labels={{ yes: 'Yes', no: 'No' }}
            value={usesBodyWeight ? 'yes' : 'no'}
            onChange={(answer) => setTarget({ ...target, usesBodyWeight: answer === 'yes' })}
          />
          <Choice
            label="Category"
            labels={CATEGORY_LABELS}
            value={target.category}
            onChange={(category) => setTarget({ ...target, category })}
          />
        </>
      ) : (
        <>
          <Row gap="md">
            <MovementThumbnail movement={movement} />
            <Stack grow>
              <Text variant="strong">
                {hasSteps ? movement.exercise.name : movementName(movement)}
              </Text>
            </Stack>
          </Row>
          {hasSteps && (
            <StepChoice exerciseId={movement.exercise.id} target={target} onChange={setTarget} />
          )}
          <Button label="Match another exercise" icon={Search} small onPress={onPick} />
          <Button
            label="Make it a new exercise"
            icon={Plus}
            small
            onPress={() => setTarget(suggested)}
          />
        </>
      )}
      {usesBodyWeight && hasWeights && (
        <Choice
          label="Its weights in the file are"
          labels={WEIGHT_LABELS}
          value={weights}
          onChange={setWeights}
        />
      )}
      <Button label="Save" kind="primary" onPress={() => onSave({ target, weights })} />
    </>
  );
}

interface ChoiceProps<Value extends string> {
  label: string;
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

function Choice<Value extends string>({ labels, ...props }: ChoiceProps<Value>): ReactNode {
  return (
    <Labelled label={props.label}>
      <ChipChoice {...props} options={optionsOf(labels)} />
    </Labelled>
  );
}
