import type { Instant } from '../../src/domain/time/types';
import { longHistory } from './long-history';
import type { SampleData } from './sample-data';
import { twelveWeeks } from './twelve-weeks';

export type SampleName = 'twelve-weeks' | 'ten-years';

/** A history by its name, by its size, or spelled out. */
export type Sample = SampleName | { workouts: number; seed: number } | Partial<SampleData>;

export function sampleData(sample: Sample, now: Instant): SampleData {
  if (sample === 'twelve-weeks') return twelveWeeks({ now });
  if (sample === 'ten-years') return longHistory({ now, workouts: 2000, seed: 1 });
  if ('workouts' in sample) return longHistory({ now, ...sample });
  return { sessions: [], routines: [], skillProgress: [], bodyWeights: [], ...sample };
}
