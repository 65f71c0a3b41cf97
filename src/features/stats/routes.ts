import type { ScreenLoaders } from '../navigation/screen-loaders';

export type StatsRoutes = {
  Stats: { variationId?: string } | undefined;
  /** Returns to the Stats screen beneath it. */
  StatsPicker: undefined;
  WeeklyOverview: undefined;
  SkillJourneys: undefined;
  SkillJourney: { skillId: string };
  Records: undefined;
  BodyWeight: undefined;
};

export const statsScreens: ScreenLoaders<StatsRoutes> = {
  Stats: async () => (await import('./stats-screen')).StatsScreen,
  StatsPicker: async () => (await import('./stats-picker-screen')).StatsPickerScreen,
  WeeklyOverview: async () => (await import('./overview-screen')).OverviewScreen,
  SkillJourneys: async () => (await import('./journeys-screen')).JourneysScreen,
  SkillJourney: async () => (await import('./journey-screen')).JourneyScreen,
  Records: async () => (await import('./records-screen')).RecordsScreen,
  BodyWeight: async () => (await import('./body-weight-screen')).BodyWeightScreen,
};
