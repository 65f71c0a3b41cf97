import type { SkillEntry } from './entries';
import pull from './skills/pull.json';

/** TypeScript widens JSON's strings, so the tests check the shape that is asserted here. */
export const skillFiles = [pull] as SkillEntry[][];
