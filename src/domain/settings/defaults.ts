import type { Preferences, Region } from './types';

export function defaultPreferences(region: Region): Preferences {
  return {
    settings: {
      unit: region.usesMetric ? 'kg' : 'lb',
      defaultRestSec: 90,
      restStartsMinimised: false,
      holdLeadInSec: 5,
      holdReachSec: 2,
      holdBeepEverySec: 5,
    },
    bands: [],
    variationNotes: {},
    trainingSetup: null,
    importMatches: [],
    lastBackupAt: null,
    seenHints: [],
  };
}
