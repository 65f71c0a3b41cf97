import type { Instant } from '../time/types';
import { STANDARD_VARIATION, type Exercise, type Variation } from './types';

export function newExercise(id: string, name: string, createdAt: Instant): Exercise {
  return {
    id,
    name,
    createdAt,
    aliases: [],
    builtIn: false,
    archived: false,
    category: 'push',
    type: 'reps',
    usesBodyWeight: true,
    explanation: '',
    cues: [],
    faults: [],
    safety: null,
    muscles: [],
    imageUri: null,
  };
}

export function newVariation(id: string, exerciseId: string, name = STANDARD_VARIATION): Variation {
  return {
    id,
    name,
    exerciseId,
    aliases: [],
    builtIn: false,
    archived: false,
    sortOrder: 0,
    description: '',
    equipment: [],
    assisted: false,
    perSide: false,
    figureId: null,
  };
}
