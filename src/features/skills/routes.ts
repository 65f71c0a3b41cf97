import type { ScreenLoaders } from '../navigation/screen-loaders';

export type SkillRoutes = { Skills: undefined; SkillDetail: { skillId: string } };

export const skillScreens: Partial<ScreenLoaders<SkillRoutes>> = {};
