import { placedSteps, type PlacedStep } from '../catalogue/catalogue';
import { LEVELS, type SkillStep } from '../catalogue/types';
import { groupBy, maxBy } from '../collections';
import { logEntriesOf } from '../history/log-entries';
import type { LogEntry } from '../history/types';
import { loadNote } from '../routines/import-steps';
import type { Routine, RoutineItem } from '../routines/types';
import { tidyGroups } from '../sessions/groups';
import { isWarmUp } from '../sessions/sets';
import type { FinishedSession } from '../sessions/types';
import { findEvidence } from '../skills/criterion';
import type { SkillStanding } from '../skills/standing';
import { isPassed } from './ladder';
import { startOfStep, type Trainee } from './starting-targets';

export interface MoveUp {
  mastered: PlacedStep;
  /** The routine's item that trained it, if there is one. */
  item: RoutineItem | undefined;
  /** What can take that item's place: the next step, and then opened skills of the same category. */
  choices: PlacedStep[];
  /** The other skills that the end of this one opens, each at its current step. */
  alsoOpened: PlacedStep[];
  endsSkill: boolean;
}

/** The new skills that rest on one of the steps and lack nothing else, goals and easy ones first. */
function openedBy(steps: readonly SkillStep[], trainee: Trainee): PlacedStep[] {
  const rank = ({ goalStatus, skill }: SkillStanding): number =>
    goalStatus === 'active' ? -1 : LEVELS.indexOf(skill.level ?? 'beginner');
  return [...trainee.standings.values()]
    .filter(
      ({ skill }) => !skill.archived && steps.some(({ id }) => skill.requiredStepIds.includes(id)),
    )
    .filter(
      ({ reached, prerequisites }) =>
        reached === 0 && prerequisites.every((step) => isPassed(step, trainee)),
    )
    .sort((a, b) => rank(a) - rank(b))
    .flatMap(({ current }) => current ?? []);
}

/** A weighted line and an unweighted one can share a variation, and each climbs its own steps. */
function itemFor(
  { skill, step }: PlacedStep,
  session: FinishedSession,
  routine: Routine | null,
  { catalogue }: Trainee,
): RoutineItem | undefined {
  const exerciseOf = ({ variationId }: RoutineItem | SkillStep) =>
    catalogue.movement(variationId).exercise;
  // A squat that gave way to pull-ups for a day is no line of that skill.
  const items = (routine?.items ?? []).filter((item) =>
    skill.steps.map(exerciseOf).includes(exerciseOf(item)),
  );
  return session.blocks
    .filter(({ variationId }) => variationId === step.variationId)
    .filter(
      ({ sets }) =>
        sets.some((set) => set.done && (set.weightKg ?? 0) > 0) === (step.bodyWeightShare !== null),
    )
    .flatMap((block) => {
      const own = items.find(({ id }) => id === block.routineItemId);
      return own ?? items.find(({ variationId }) => variationId === step.variationId) ?? [];
    })[0];
}

/** The next step is offered for as long as the routine stays behind, and the end of a skill once. */
function moveUpIn(
  { skill, reached, masteries, current }: SkillStanding,
  session: FinishedSession,
  entries: ReadonlyMap<string, LogEntry>,
  routine: Routine | null,
  trainee: Trainee,
): MoveUp | null {
  const passedToday = placedSteps(skill)
    .slice(0, reached)
    .filter(({ step }) => {
      const entry = entries.get(step.variationId);
      return (
        entry && findEvidence(entry, step, trainee.catalogue.movement(step.variationId).variation)
      );
    });
  const mastered = passedToday.at(-1);
  if (!mastered || skill.archived) return null;

  const { step, number } = mastered;
  const mastery = masteries[number - 1];
  const isNew =
    number === reached && mastery?.source === 'auto' && mastery.evidence.sessionId === session.id;
  // Import into Routine adds two steps. When both are passed, the easier one makes way.
  const [item] = passedToday
    .filter((passed) => passed.number >= number - 1)
    .flatMap((passed) => itemFor(passed, session, routine, trainee) ?? []);
  const isLacking = (next: PlacedStep): boolean =>
    !routine || !hasOtherItemFor(next, routine, item?.id);
  const staysBehind =
    current && current.step.variationId !== item?.variationId && isLacking(current);
  if ((!isNew && !staysBehind) || (current && !item)) return null;

  const opened = openedBy(current ? [step] : skill.steps, trainee).filter(isLacking);
  const alike = opened.filter((other) => item && other.skill.category === skill.category);
  if (current)
    return { mastered, item, choices: [current, ...alike], alsoOpened: [], endsSkill: false };
  const alsoOpened = opened.filter((other) => !alike.includes(other));
  return opened.length > 0 ? { mastered, item, choices: alike, alsoOpened, endsSkill: true } : null;
}

/** What follows from each mastered step whose criterion this workout met. */
export function moveUpsAfter(
  session: FinishedSession,
  routine: Routine | null,
  trainee: Trainee,
): MoveUp[] {
  const entries = logEntriesOf(session);
  const offers = [...trainee.standings.values()].flatMap(
    (standing) => moveUpIn(standing, session, entries, routine, trainee) ?? [],
  );
  // A skill and the trainee's copy of it would make the same offer.
  const alike = groupBy(offers, ({ item, choices, alsoOpened }) =>
    [
      item?.id,
      ...[...choices.slice(0, 1), ...alsoOpened].map(({ step }) => step.variationId),
    ].join(),
  );
  return [...alike.values()].flatMap(
    (same) => maxBy(same, ({ mastered }) => Number(!mastered.skill.builtIn)) ?? [],
  );
}

/** Whether another of the routine's items already trains the step. */
export function hasOtherItemFor({ step }: PlacedStep, routine: Routine, itemId?: string): boolean {
  return routine.items.some(
    ({ id, variationId, targetWeightKg }) =>
      id !== itemId &&
      variationId === step.variationId &&
      (targetWeightKg ?? 0) > 0 === (step.bodyWeightShare !== null),
  );
}

/** The item keeps its place, group and rest. It leaves when the routine has the step already. */
export function moveItemUp(
  routine: Routine,
  itemId: string,
  to: PlacedStep,
  trainee: Trainee,
): Routine {
  const items = routine.items.flatMap((item) => {
    if (item.id !== itemId) return item;
    if (hasOtherItemFor(to, routine, itemId)) return [];
    const namesOldLoad = to.skill.steps.some((step) => loadNote(step) === item.note);
    return {
      ...item,
      ...startOfStep(to, trainee),
      note: namesOldLoad ? '' : item.note,
      setPlan: item.variationId === to.step.variationId ? item.setPlan.filter(isWarmUp) : [],
    };
  });
  return { ...routine, items: tidyGroups(items) };
}
