import type { Catalogue, PlacedStep } from '../catalogue/catalogue';
import type { Skill, SkillStep } from '../catalogue/types';
import type { Histories, LogEntry } from '../history/types';
import { dayOf } from '../time/day';
import type { Day } from '../time/types';
import type { SkillProgress, StepMastery } from './types';

type GoalStatus = 'active' | 'achieved' | 'archived';

export interface Prerequisite extends PlacedStep {
  met: boolean;
}

/** Where the trainee stands in one skill. */
export interface SkillStanding {
  skill: Skill;
  /** One for each step, in order. */
  masteries: (StepMastery | null)[];
  /** The k of "step k of N": the number of the highest mastered step, or 0. */
  reached: number;
  /** The step after that one, or null once the final step is mastered. */
  current: PlacedStep | null;
  /** The latest finished workout with the current step's variation. */
  lastAttempt: LogEntry | null;
  /** Null when it never was a goal. */
  goalStatus: GoalStatus | null;
  /** When the final step was mastered, goal or not. */
  achievedOn: Day | null;
  prerequisites: Prerequisite[];
}

/** By skill id. */
export type Standings = ReadonlyMap<string, SkillStanding>;

interface StandingSources {
  catalogue: Catalogue;
  progress: readonly SkillProgress[];
  /** Of at least the variations that `variationsBehind` names. */
  histories: Histories;
}

function progressIn(skill: Skill, { progress }: StandingSources): SkillProgress | undefined {
  return progress.find(({ skillId }) => skillId === skill.id);
}

/** A mark wins over evidence, so that marking never brings back a workout that was disowned. */
function masteryOf(skill: Skill, step: SkillStep, sources: StandingSources): StepMastery | null {
  const decision = progressIn(skill, sources)?.decisions[step.id];
  if (decision?.mastered) return { source: 'manual', masteredOn: dayOf(decision.decidedAt) };
  const evidence = sources.histories.get(step.variationId)?.earned[step.id];
  return evidence ? { source: 'auto', masteredOn: evidence.day, evidence } : null;
}

function requiredSteps(skill: Skill, catalogue: Catalogue): PlacedStep[] {
  return skill.requiredStepIds.flatMap((id) => catalogue.findStep(id) ?? []);
}

/** The variations whose history decides a skill's standing. */
export function variationsBehind(skill: Skill, catalogue: Catalogue): string[] {
  const required = requiredSteps(skill, catalogue).map(({ step }) => step);
  return [...skill.steps, ...required].map((step) => step.variationId);
}

export function standingOf(skill: Skill, sources: StandingSources): SkillStanding {
  const masteries = skill.steps.map((step) => masteryOf(skill, step, sources));
  const reached = masteries.map(Boolean).lastIndexOf(true) + 1;
  const step = skill.steps[reached];
  const achievedOn = masteries.at(-1)?.masteredOn ?? null;
  const goal = progressIn(skill, sources)?.goal;
  const pursued = achievedOn === null ? 'active' : 'achieved';
  return {
    skill,
    masteries,
    reached,
    current: step ? { skill, step, number: reached + 1 } : null,
    lastAttempt: (step && sources.histories.get(step.variationId)?.recent.at(-1)) ?? null,
    goalStatus: goal ? (goal.archived ? 'archived' : pursued) : null,
    achievedOn,
    prerequisites: requiredSteps(skill, sources.catalogue).map((required) => ({
      ...required,
      met: masteryOf(required.skill, required.step, sources) !== null,
    })),
  };
}

export function isGoal({ goalStatus }: SkillStanding): boolean {
  return goalStatus === 'active' || goalStatus === 'achieved';
}

export function prerequisitesMet({ prerequisites }: SkillStanding): boolean {
  return prerequisites.every(({ met }) => met);
}
