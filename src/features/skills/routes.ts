import type { ScreenLoaders } from '../navigation/screen-loaders';

export type SkillRoutes = {
  Skills: undefined;
  SkillDetail: { skillId: string };
  SkillPath: { skillId: string };
  /** Without an id it makes a new skill. A duplicate is stored only when it is saved. */
  SkillEditor: { skillId?: string; duplicate?: boolean };
};

export const skillScreens: ScreenLoaders<SkillRoutes> = {
  Skills: async () => (await import('./skills-screen')).SkillsScreen,
  SkillDetail: async () => (await import('./detail/skill-detail-screen')).SkillDetailScreen,
  SkillPath: async () => (await import('./path/skill-path-screen')).SkillPathScreen,
  SkillEditor: async () => (await import('./editor/skill-editor-screen')).SkillEditorScreen,
};
