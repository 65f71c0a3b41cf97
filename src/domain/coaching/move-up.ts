import type { PlacedStep } from '../catalogue/catalogue';
import { logEntriesOf } from '../history/log-entries';
import { loadNote } from '../routines/import-steps';
import type { Routine, RoutineItem } from '../routines/types';
import { tidyGroups } from '../sessions/groups';
import { isWarmUp } from '../sessions/sets';
import type { FinishedSession } from '../sessions/types';
import { placedSteps } from '../skills/choose-steps';
import { findEvidence } from '../skills/criterion';
import type { SkillStanding } from '../skills/standing';
import { isPassed } from './ladder';
import { startOfStep, type Trainee } from './starting-targets';

export interface MoveUp {
  mastered: PlacedStep;
  /** The routine's item that trained it, if there is one. */
  item: RoutineItem | undefined;
  /** The skill's next step or, at its end, the current step of each skill that it opens. */
  choices: PlacedStep[];
  endsSkill: boolean;
}

function openedBy({ skill }: SkillStanding, trainee: Trainee): PlacedStep[] {
  return [...trainee.standings.values()]
    .filter(({ prerequisites }) => prerequisites.some((required) => required.skill.id === skill.id))
    .filter(
      (other) =>
        !other.skill.archived && other.prerequisites.every((step) => isPassed(step, trainee)),
    )
    .sort((a, b) => Number(b.goalStatus === 'active') - Number(a.goalStatus === 'active'))
    .flatMap(({ current }) => current ?? []);
}

/** A weighted line and an unweighted one can share a variation, and each climbs its own steps. */
function itemFor(
  { step }: PlacedStep,
  session: FinishedSession,
  routine: Routine | null,
): RoutineItem | undefined {
  const items = routine?.items ?? [];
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

/**
 * What follows from each skill's highest mastered step, where this workout passed it. The next
 * step is offered for as long as the routine stays behind, and the end of a skill only once.
 */
export function moveUpsAfter(
  session: FinishedSession,
  routine: Routine | null,
  trainee: Trainee,
): MoveUp[] {
  const entries = logEntriesOf(session);
  return [...trainee.standings.values()].flatMap((standing) => {
    const mastered = placedSteps(standing.skill)[standing.reached - 1];
    const entry = mastered && entries.get(mastered.step.variationId);
    if (!mastered || !entry || standing.skill.archived) return [];
    const { step } = mastered;
    if (!findEvidence(entry, step, trainee.catalogue.movement(step.variationId).variation))
      return [];

    const mastery = standing.masteries[standing.reached - 1];
    const isNew = mastery?.source === 'auto' && mastery.evidence.sessionId === session.id;
    const item = itemFor(mastered, session, routine);
    const { current } = standing;
    if (!current) {
      const choices = isNew ? openedBy(standing, trainee) : [];
      return choices.length > 0 ? { mastered, item, choices, endsSkill: true } : [];
    }
    const staysBehind =
      item?.variationId === step.variationId && current.step.variationId !== step.variationId;
    return item && (isNew || staysBehind)
      ? { mastered, item, choices: [current], endsSkill: false }
      : [];
  });
}

/** Whether another of the routine's items already trains the step. */
export function hasOtherItemFor({ step }: PlacedStep, routine: Routine, itemId: string): boolean {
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
