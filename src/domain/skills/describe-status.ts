import type { Catalogue } from '../catalogue/catalogue';
import type { Format } from '../format/format';
import type { Day } from '../time/types';
import { countOf } from '../words';
import { stepName } from './describe-step';
import type { SkillStanding } from './standing';

/** The one fact that matters most about a skill in a list. */
export function describeStatus(
  { current, reached, achievedOn, goalStatus, prerequisites }: SkillStanding,
  catalogue: Catalogue,
  format: Format,
  today: Day,
): string {
  if (achievedOn !== null) {
    const what = goalStatus === 'achieved' ? 'goal achieved' : 'mastered';
    return `${what} ${format.day(achievedOn, today)}`;
  }
  if (current && reached > 0) return `next: ${stepName(current, catalogue)}`;
  const { length } = prerequisites.filter(({ met }) => !met);
  return length > 0 ? `${countOf(length, 'prerequisite')} unmet` : 'ready to start';
}
