import type { Exercise, Variation } from '../../catalogue/types';

/** The variation for sets whose step the file does not tell. No skill asks for it. */
export const UNSPECIFIED = 'unspecified';

/** People log these by the skill's name long before they can do what the name strictly means. */
const NAMED_AT_ANY_STEP = new Set([
  'back-lever',
  'bar-muscle-up',
  'copenhagen-plank',
  'dragon-flag',
  'elbow-lever',
  'front-lever',
  'handstand',
  'hollow-hold',
  'human-flag',
  'iron-cross',
  'l-sit',
  'nordic-curl',
  'one-arm-handstand',
  'planche',
]);

export const isNamedAtAnyStep = ({ id }: Exercise): boolean => NAMED_AT_ANY_STEP.has(id);

export const isUnspecified = ({ name }: Variation): boolean => name === UNSPECIFIED;
