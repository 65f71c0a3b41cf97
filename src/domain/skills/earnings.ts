import { placedSteps, type PlacedStep } from '../catalogue/catalogue';
import type { Skill } from '../catalogue/types';
import type { SkillStanding } from './standing';
import type { Evidence } from './types';

export interface Earnings {
  steps: (PlacedStep & { evidence: Evidence })[];
  achievedGoals: Skill[];
}

export function earningsOf(sessionId: string, standings: readonly SkillStanding[]): Earnings {
  const earnings: Earnings = { steps: [], achievedGoals: [] };
  for (const { skill, masteries, goalStatus } of standings) {
    for (const placed of skill.archived ? [] : placedSteps(skill)) {
      const mastery = masteries[placed.number - 1];
      if (mastery?.source !== 'auto' || mastery.evidence.sessionId !== sessionId) continue;
      earnings.steps.push({ ...placed, evidence: mastery.evidence });
      if (goalStatus === 'achieved' && placed.number === skill.steps.length) {
        earnings.achievedGoals.push(skill);
      }
    }
  }
  return earnings;
}
