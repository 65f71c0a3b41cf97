import type { App } from '../../src/app/create-app';
import type { Instant } from '../../src/domain/time/types';
import { sampleData, type Sample } from './samples';

export function loadSample(_app: App, sample: Sample, now: Instant): Promise<void> {
  const { sessions } = sampleData(sample, now);
  return Promise.reject(
    new Error(`The app has no action yet to store ${sessions.length} workouts.`),
  );
}
