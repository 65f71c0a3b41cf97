import type { ScreenLoaders } from '../navigation/screen-loaders';

export type StatsRoutes = {
  Stats: { variationId?: string } | undefined;
  SkillJourney: { skillId: string };
  Records: undefined;
  BodyWeight: undefined;
};

export const statsScreens: Partial<ScreenLoaders<StatsRoutes>> = {};
