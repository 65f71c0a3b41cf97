import type { Routes } from '../features/navigation/routes';
import { screens } from './screens';

type ScreenName = keyof Routes;

const LIKELY_AFTER: Partial<Record<string, ScreenName[]>> = {
  Home: ['ActiveSession', 'History', 'Stats', 'Skills', 'StartWorkout', 'Routines', 'Exercises'],
  ActiveSession: ['SessionSummary', 'ExercisePicker'],
  History: ['SessionDetail', 'Calendar'],
  SessionDetail: ['EditSession'],
  Skills: ['SkillDetail'],
  SkillDetail: ['SkillPath', 'SkillJourney'],
  Routines: ['RoutineEditor'],
  Exercises: ['ExerciseDetail'],
  Stats: ['StatsPicker', 'WeeklyOverview', 'Records', 'BodyWeight', 'SkillJourneys'],
  SkillJourneys: ['SkillJourney'],
} satisfies Partial<Record<ScreenName, ScreenName[]>>;

/** Loads the code of the screens that are usually opened from this one, one in each idle moment. */
export async function preloadScreensAfter(name = ''): Promise<void> {
  for (const next of LIKELY_AFTER[name] ?? []) {
    await new Promise((resolve) => requestIdleCallback(resolve));
    await screens.get(next)?.preload();
  }
}
