import type { Day, Instant } from '../time/types';

export interface MasteryDecision {
  mastered: boolean;
  decidedAt: Instant;
}

/** What the trainee decided about one skill. Auto-mastery and achievement are derived. */
export interface SkillProgress {
  skillId: string;
  goal: { createdAt: Instant; archived: boolean } | null;
  /** The latest manual decision for each step, by step id. */
  decisions: Record<string, MasteryDecision>;
}

/** The workout and sets that earned a step. */
export interface Evidence {
  sessionId: string;
  day: Day;
  startedAt: Instant;
  sets: { id: string; value: number; weightKg: number | null }[];
}

export type StepMastery =
  { source: 'manual'; masteredOn: Day } | { source: 'auto'; masteredOn: Day; evidence: Evidence };
