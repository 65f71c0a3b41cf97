import { memo, type ReactNode } from 'react';
import { describeCurrentStep } from '../../domain/skills/nearness';
import type { SkillStanding } from '../../domain/skills/standing';
import { Section } from '../../ui/section';
import { useCatalogue, useFormat } from '../app-state/hooks';
import { SkillCard } from '../skills/skill-card';

export const Goals = memo(function Goals({
  goals,
}: {
  goals: readonly SkillStanding[];
}): ReactNode {
  const catalogue = useCatalogue();
  const format = useFormat();
  return (
    <Section title="Goals">
      {goals.map((goal) => (
        <SkillCard
          key={goal.skill.id}
          standing={goal}
          detail={describeCurrentStep(goal, catalogue, format)}
        />
      ))}
    </Section>
  );
});
