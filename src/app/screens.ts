import type { ComponentType } from 'react';
import { coachingScreens } from '../features/coaching/routes';
import { pickerScreens } from '../features/exercise-picker/routes';
import { exerciseScreens } from '../features/exercises/routes';
import { historyScreens } from '../features/history/routes';
import { pastSessionScreens } from '../features/past-session/routes';
import { routineScreens } from '../features/routines/routes';
import { sessionScreens } from '../features/session/routes';
import { settingsScreens } from '../features/settings/routes';
import { skillScreens } from '../features/skills/routes';
import { statsScreens } from '../features/stats/routes';
import { transferScreens } from '../features/transfer/routes';
import { lazyScreen } from './lazy-screen';

const loaders = {
  ...coachingScreens,
  ...exerciseScreens,
  ...historyScreens,
  ...pastSessionScreens,
  ...pickerScreens,
  ...routineScreens,
  ...sessionScreens,
  ...settingsScreens,
  ...skillScreens,
  ...statsScreens,
  ...transferScreens,
};

/** Every screen but Home. Each feature's `routes.ts` checks its screens against their parameters. */
export const screens = new Map(
  Object.entries(loaders).map(([name, load]) => [
    name,
    lazyScreen(load as () => Promise<ComponentType<object>>),
  ]),
);
