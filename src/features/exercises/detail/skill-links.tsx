import type { ReactNode } from 'react';
import { RowGroup } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { useCatalogue } from '../../app-state/hooks';
import { useAppNavigation } from '../../navigation/routes';

export function SkillLinks({ variationId }: { variationId: string }): ReactNode {
  const navigation = useAppNavigation();
  const steps = useCatalogue()
    .stepsUsing(variationId)
    .filter(({ skill }) => !skill.archived);
  if (steps.length === 0) return null;
  return (
    <Section title="Skills it leads to">
      <RowGroup>
        {steps.map(({ skill, step, number }) => (
          <ListRow
            key={step.id}
            title={skill.name}
            detail={`It is step ${number} of ${skill.steps.length}`}
            onPress={() => navigation.navigate('SkillDetail', { skillId: skill.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
