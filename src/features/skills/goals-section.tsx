import type { ReactNode } from 'react';
import { observeActiveGoals } from '../../data/skills';
import { describeCurrentStep } from '../../domain/skills/nearness';
import { Section } from '../../ui/section';
import { useCatalogue, useFormat } from '../app-state/hooks';
import { Loaded } from '../app-state/loaded';
import { useQuery } from '../app-state/use-query';
import { SkillCard } from './skill-card';

/** Home's active goals, each with how near its current step is. */
export function GoalsSection(): ReactNode {
  const catalogue = useCatalogue();
  const format = useFormat();
  const query = useQuery(observeActiveGoals);
  if (query.status === 'loading' || query.data?.length === 0) return null;
  return (
    <Section title="Goals">
      <Loaded query={query}>
        {(goals) =>
          goals.map((goal) => (
            <SkillCard
              key={goal.skill.id}
              standing={goal}
              detail={describeCurrentStep(goal, catalogue, format)}
            />
          ))
        }
      </Loaded>
    </Section>
  );
}
