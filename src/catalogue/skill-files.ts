import type { SkillEntry } from './entries';
import balance from './skills/balance.json';
import coreBasics from './skills/core-basics.json';
import coreDynamic from './skills/core-dynamic.json';
import coreHolds from './skills/core-holds.json';
import legs from './skills/legs.json';
import muscleUps from './skills/muscle-ups.json';
import pull from './skills/pull.json';
import pullStraightArm from './skills/pull-straight-arm.json';
import push from './skills/push.json';
import pushStraightArm from './skills/push-straight-arm.json';
import weighted from './skills/weighted.json';

/** TypeScript widens JSON's strings, so the tests check the shape that is asserted here. */
export const skillFiles = [
  balance,
  coreBasics,
  coreDynamic,
  coreHolds,
  legs,
  muscleUps,
  pull,
  pullStraightArm,
  push,
  pushStraightArm,
  weighted,
] as SkillEntry[][];
