import { createCatalogue, type Catalogue } from '../catalogue/catalogue';
import type { CatalogueContent, Exercise, Skill, Variation } from '../catalogue/types';
import { unique } from '../collections';
import { findPrerequisiteCycle } from '../skills/prerequisite-cycle';
import { damaged, newer } from './format';
import type { Backup, UserData } from './types';

type Entry = Exercise | Variation | Skill;

/** A bundled entry that a release has dropped exists only on this phone, as the trainee's own do. */
export const isShipped = ({ builtIn, archived }: Entry): boolean => builtIn && !archived;

/** The variations that workouts, routines and skill steps cannot do without. */
export function neededVariationIds(
  data: Pick<UserData, 'sessions' | 'routines'> & Pick<CatalogueContent, 'skills'>,
): Set<string> {
  const users = [
    ...data.sessions.flatMap(({ blocks }) => blocks),
    ...data.routines.flatMap(({ items }) => items),
    ...data.skills.flatMap(({ steps }) => steps),
  ];
  return new Set(users.map(({ variationId }) => variationId));
}

/** Stands in for entries lost to damage on this phone, so that its backup can still be restored. */
export function withLostEntries(data: UserData, catalogue: Catalogue): UserData {
  const present = new Set(catalogue.variations.map(({ id }) => id));
  const lost = [...neededVariationIds(data)].filter((id) => !present.has(id));
  const variations = [...data.variations, ...lost.map((id) => catalogue.movement(id).variation)];
  const exercises = unique(variations.map(({ exerciseId }) => exerciseId))
    .filter((id) => !catalogue.findExercise(id))
    .map((id) => catalogue.movement(id).exercise);
  return { ...data, variations, exercises: [...data.exercises, ...exercises] };
}

const repeats = (keys: readonly string[]): boolean => new Set(keys).size < keys.length;
const idsOf = (items: readonly { id: string }[]): string[] => items.map(({ id }) => id);

function checkIds(data: UserData): void {
  const { exercises, variations, skills, routines, sessions } = data;
  const keyLists = [
    ...[exercises, variations, skills, routines, sessions].map(idsOf),
    idsOf(skills.flatMap(({ steps }) => steps)),
    data.progress.map(({ skillId }) => skillId),
    data.weights.map(({ day }) => day),
    ...routines.map(({ items }) => idsOf(items)),
    ...sessions.flatMap(({ blocks }) => [idsOf(blocks), idsOf(blocks.flatMap(({ sets }) => sets))]),
  ];
  if (keyLists.some(repeats)) throw damaged('it holds the same entry twice');
  if (sessions.filter(({ status }) => status === 'active').length > 1) {
    throw damaged('it holds two workouts in progress');
  }
}

/** The backup's data beside this release's bundled entries, once all its references hold. */
export function fitToCatalogue(
  { data, catalogueVersion }: Backup,
  present: CatalogueContent,
  presentVersion: number,
): UserData {
  checkIds(data);
  function unshipped<One extends Entry>(restored: One[], here: readonly One[]): One[] {
    const shipped = new Set(idsOf(here.filter(isShipped)));
    return restored.filter(({ id }) => !shipped.has(id));
  }
  const exercises = unshipped(data.exercises, present.exercises);
  const variations = unshipped(data.variations, present.variations);
  const skills = unshipped(data.skills, present.skills);
  const catalogue = createCatalogue({
    exercises: [...present.exercises.filter(isShipped), ...exercises],
    variations: [...present.variations.filter(isShipped), ...variations],
    skills: [...present.skills.filter(isShipped), ...skills],
  });

  const needed = [...neededVariationIds(data), ...idsOf(variations)];
  const missing = needed.find((id) => !catalogue.findMovement(id));
  if (missing && catalogueVersion > presentVersion) throw newer();
  if (missing) throw damaged(`it uses an exercise that it does not hold (${missing})`);
  if (findPrerequisiteCycle(catalogue.skills)) throw damaged('its skills require each other');
  return { ...data, exercises, variations, skills };
}
