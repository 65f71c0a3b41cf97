import type { Exercise, Skill, Variation } from '../catalogue/types';
import type { PastImport } from '../import/types';
import type { Routine } from '../routines/types';
import type { Session } from '../sessions/types';
import type { BodyWeightEntry, Preferences } from '../settings/types';
import type { SkillProgress } from '../skills/types';
import type { Instant } from '../time/types';

/** All that the trainee made, apart from workouts and photos. */
export interface Library {
  exercises: Exercise[];
  variations: Variation[];
  skills: Skill[];
  routines: Routine[];
  progress: SkillProgress[];
  weights: BodyWeightEntry[];
  preferences: Preferences;
  imports: PastImport[];
  /** Their import keys, so that no file brings one back unasked. */
  deletedWorkouts: string[];
}

export interface UserData extends Library {
  /** The active one included. */
  sessions: Session[];
}

export interface Backup {
  createdAt: Instant;
  catalogueVersion: number;
  data: UserData;
  photoNames: string[];
  readPhoto: (name: string) => Uint8Array | Promise<Uint8Array>;
}
