import type { Catalogue } from '../catalogue/catalogue';
import { LEVEL_LABELS } from '../catalogue/labels';
import { searchSkills } from '../catalogue/search';
import type { Category } from '../catalogue/types';
import { groupBy } from '../collections';
import { prerequisitesMet, type SkillStanding, type Standings } from './standing';

interface SkillFilter {
  search: string;
  category: Category | null;
  onlyMet: boolean;
}

export const NO_FILTER: SkillFilter = { search: '', category: null, onlyMet: false };

const HEADINGS = ['Goals', 'Your skills', ...Object.values(LEVEL_LABELS), 'Mastered'];

function headingOf({ skill, goalStatus, achievedOn }: SkillStanding): string {
  if (goalStatus === 'active') return 'Goals';
  if (achievedOn !== null) return 'Mastered';
  return skill.level ? LEVEL_LABELS[skill.level] : 'Your skills';
}

/** Headings with their skills, or for a search, the best match first and no headings. */
export function skillRows(
  catalogue: Catalogue,
  standings: Standings,
  { search, category, onlyMet }: SkillFilter,
): (string | SkillStanding)[] {
  const found = searchSkills(catalogue, search)
    .filter((skill) => category === null || skill.category === category)
    .flatMap(({ id }) => standings.get(id) ?? [])
    .filter((standing) => !onlyMet || prerequisitesMet(standing));
  if (search.trim() !== '') return found;

  const groups = groupBy(found, headingOf);
  return HEADINGS.flatMap((heading) => {
    const group = groups.get(heading);
    return group ? [heading, ...group] : [];
  });
}
