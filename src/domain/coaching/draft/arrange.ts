import { LEVELS, type Category } from '../../catalogue/types';
import type { NewId } from '../../new-id';
import { newItem } from '../../routines/items';
import type { RoutineItem } from '../../routines/types';
import { isStrengthHold } from '../hold-dose';
import { startOfStep } from '../starting-targets';
import type { Candidate, Request } from './needs';

/** The parts of a workout, from what needs the most freshness to what needs the least. */
const PHASES = ['balance', 'holds', 'strength', 'core'] as const;
type Phase = (typeof PHASES)[number];

/** Up to this length, shorter rests are the price of a whole routine. */
const SHORT_WORKOUT_MINUTES = 30;

const RESTS = { light: 60, usual: { paired: 90, alone: 120 }, heavy: { paired: 120, alone: 180 } };
const SHORT_RESTS = {
  light: 45,
  usual: { paired: 60, alone: 90 },
  heavy: { paired: 75, alone: 120 },
};

export const OPPOSITES: Partial<Record<Category, Category>> = { push: 'pull', pull: 'push' };

function phaseOf({ skill, step, category }: Candidate, { catalogue }: Request): Phase {
  if (category === 'balance') return 'balance';
  if (isStrengthHold(step.variationId, catalogue)) return 'holds';
  if (category === 'core') return 'core';
  // A dead hang or a support hold is only the foot of a ladder of reps.
  return step.criterionType === 'hold' && skill.level !== 'beginner' ? 'holds' : 'strength';
}

const difficulty = ({ skill }: Candidate): number => LEVELS.indexOf(skill.level ?? 'intermediate');

/** Exercises that tire different muscles share their rests, and the core work is one circuit. */
function partnersOf(first: Candidate, others: Candidate[], request: Request): Candidate[] {
  const phase = phaseOf(first, request);
  if (phase === 'balance') return [];
  if (phase === 'core') return others;
  // Only the last of its phase reaches into the next, which keeps the phases in order.
  const [next] = others;
  const near = others.filter((other) => next && phaseOf(other, request) === phaseOf(next, request));
  const partner =
    near.find(({ category }) => category === OPPOSITES[first.category]) ??
    near.find(({ category }) => category !== first.category);
  return partner ? [partner] : near.filter(({ category }) => category === 'legs').slice(0, 1);
}

function restOf(group: readonly Candidate[], request: Request): number {
  const rests = request.minutes <= SHORT_WORKOUT_MINUTES ? SHORT_RESTS : RESTS;
  if (group.every((member) => ['balance', 'core'].includes(phaseOf(member, request))))
    return rests.light;
  const heavy = group.some((member) => difficulty(member) > 1 && member.category !== 'legs');
  return (heavy ? rests.heavy : rests.usual)[group.length === 1 ? 'alone' : 'paired'];
}

/** Puts the chosen steps in order, pairs them, and gives each its targets and rest. */
export function arrange(
  chosen: readonly Candidate[],
  request: Request,
  newId: NewId,
): RoutineItem[] {
  const rank = (one: Candidate): number => PHASES.indexOf(phaseOf(one, request));
  const effort = (one: Candidate): number => (one.forGoal ? difficulty(one) : -1);
  let waiting = [...chosen].sort((a, b) => rank(a) - rank(b) || effort(b) - effort(a));
  const items: RoutineItem[] = [];
  for (let first = waiting[0]; first; first = waiting[0]) {
    const group = [first, ...partnersOf(first, waiting.slice(1), request)];
    const shared = { groupId: group.length > 1 ? newId() : null, restSec: restOf(group, request) };
    for (const member of group) {
      items.push(
        newItem({ ...startOfStep(member, request), ...shared, id: newId(), note: member.reason }),
      );
    }
    waiting = waiting.filter((other) => !group.includes(other));
  }
  return items;
}
