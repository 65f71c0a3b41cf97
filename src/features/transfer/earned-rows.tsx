import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { movementName } from '../../domain/catalogue/movement-name';
import type { ImportEarnings } from '../../domain/import/earnings';
import { describePerformance, METRIC_NAMES } from '../../domain/records/describe-record';
import { describeCriterion } from '../../domain/skills/describe-step';
import { isUnloaded } from '../../domain/units/weight';
import { RowGroup } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { useCatalogue, useFormat } from '../app-state/hooks';
import { MovementThumbnail } from '../exercises/movement-thumbnail';
import { useAppNavigation } from '../navigation/routes';

/** The steps of one skill, in order. */
export function EarnedSteps({ steps }: Pick<ImportEarnings, 'steps'>): ReactNode {
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  const format = useFormat();
  const highest = steps.at(-1);
  if (!highest) return null;
  const { skill, number } = highest;
  return (
    <RowGroup>
      <ListRow
        title={skill.name}
        detail={`Step ${number} of ${skill.steps.length}`}
        leading={<MovementThumbnail movement={catalogue.movement(highest.step.variationId)} />}
        onPress={() => navigation.navigate('SkillDetail', { skillId: skill.id })}
      >
        <Stack gap="sm">
          <ProgressBar value={number} parts={skill.steps.length} />
          {steps.map(({ step, day }) => (
            <Stack key={step.id}>
              <Text variant="detail">
                {movementName(catalogue.movement(step.variationId))} {describeCriterion(step)}
              </Text>
              <Text variant="caption" tone="muted">
                {format.day(day)}
              </Text>
            </Stack>
          ))}
        </Stack>
      </ListRow>
    </RowGroup>
  );
}

export function EarnedRecords({ movement, bests }: ImportEarnings['records'][number]): ReactNode {
  const navigation = useAppNavigation();
  const format = useFormat();
  const { id: variationId, exerciseId } = movement.variation;
  // With nothing added, the heaviest weight and its estimate say only what the trainee weighs.
  const shown = bests.filter(
    ({ metric, weightKg }) => metric === 'maxReps' || metric === 'maxHold' || !isUnloaded(weightKg),
  );
  return (
    <RowGroup>
      <ListRow
        title={movementName(movement)}
        leading={<Icon shape={Trophy} tone="record" />}
        onPress={() => navigation.navigate('ExerciseDetail', { exerciseId, variationId })}
      >
        {shown.map((best) => {
          const { value, load } = describePerformance(best, movement, format);
          return (
            <Text key={best.metric} variant="detail" tone="muted">
              {METRIC_NAMES[best.metric]}{' '}
              <Text variant="label" tone="record">
                {value}
              </Text>{' '}
              {load}
            </Text>
          );
        })}
      </ListRow>
    </RowGroup>
  );
}
