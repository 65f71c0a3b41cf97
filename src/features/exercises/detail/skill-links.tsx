import type { ReactNode } from 'react';
import { groupBy } from '../../../domain/collections';
import { listOf } from '../../../domain/words';
import { RowGroup } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { useCatalogue } from '../../app-state/hooks';
import { useAppNavigation } from '../../navigation/routes';

/** "Step 3 of 6" or "Steps 5 and 6 of 6". */
function describeSteps(numbers: readonly number[], total: number): string {
  if (numbers.length === 1) return `Step ${numbers[0]} of ${total}`;
  return numbers.length === total
    ? `All ${total} steps`
    : `Steps ${listOf(numbers.map(String))} of ${total}`;
}

export function SkillLinks({ variationId }: { variationId: string }): ReactNode {
  const navigation = useAppNavigation();
  const steps = useCatalogue()
    .stepsUsing(variationId)
    .filter(({ skill }) => !skill.archived);
  if (steps.length === 0) return null;
  return (
    <Section title="Part of these skills">
      <RowGroup>
        {[...groupBy(steps, ({ skill }) => skill)].map(([skill, placed]) => (
          <ListRow
            key={skill.id}
            title={skill.name}
            detail={describeSteps(
              placed.map(({ number }) => number),
              skill.steps.length,
            )}
            onPress={() => navigation.navigate('SkillDetail', { skillId: skill.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
