import type { Routine } from '../../src/domain/routines/types';
import type { FinishedSession } from '../../src/domain/sessions/types';
import type { BodyWeightEntry } from '../../src/domain/settings/types';
import type { SkillProgress } from '../../src/domain/skills/types';

export interface SampleData {
  /** Oldest first. */
  sessions: FinishedSession[];
  routines: Routine[];
  skillProgress: SkillProgress[];
  bodyWeights: BodyWeightEntry[];
}
