import type { Category } from '../../catalogue/types';
import { MAX_NAME_LENGTH } from '../../limits';
import type { NewId } from '../../new-id';
import { estimateMinutes } from '../../routines/duration';
import { newRoutine } from '../../routines/items';
import type { Routine } from '../../routines/types';
import { listOf } from '../../words';
import { arrange, OPPOSITES } from './arrange';
import { basicsFor } from './basics';
import { needsOf, type Candidate, type GoalNeeds, type Request } from './needs';

export interface Draft {
  routine: Routine;
  /** What it could not do, each in a sentence. */
  shortfalls: string[];
}

/** More of one kind than this is more than a trainee recovers from. */
const MOST: Record<Category, number> = { balance: 2, push: 3, pull: 3, legs: 2, core: 3 };

export const warmUpMinutes = (minutes: number): number => (minutes < 30 ? 3 : 5);

const countIn = (chosen: readonly Candidate[], category: Category | undefined): number =>
  chosen.filter((one) => one.category === category).length;

const imbalance = (chosen: readonly Candidate[]): number =>
  countIn(chosen, 'push') - countIn(chosen, 'pull');

function choose(needs: readonly GoalNeeds[], request: Request): Candidate[] {
  const { catalogue, minutes } = request;
  const basics = basicsFor(request);
  // Each goal gets its first choice before any gets its second.
  const wanted = needs
    .flatMap(({ candidates }) => candidates.map((one, turn) => ({ one, turn })))
    .sort((a, b) => a.turn - b.turn);
  let chosen: Candidate[] = [];

  const isNew = ({ step, skill }: Candidate): boolean =>
    !chosen.some((one) => one.step.variationId === step.variationId || one.skill === skill);

  /** What a goal needs in that category, or else a basic movement that the routine lacks. */
  function nextOf(category: Category | undefined): Candidate | undefined {
    const exerciseIds = chosen.map(({ step }) => catalogue.movement(step.variationId).exercise.id);
    const lacking = basics.filter((basic) => !exerciseIds.some((id) => basic.exerciseIds.has(id)));
    return [...wanted.map(({ one }) => one), ...lacking].find(
      (one) => one.category === category && isNew(one),
    );
  }

  /** Adds all of them or none. */
  function add(...added: (Candidate | undefined)[]): boolean {
    const fresh = added.flatMap((one) => (one && isNew(one) ? one : []));
    const all = [...chosen, ...fresh];
    if (
      fresh.length < added.length ||
      fresh.some(({ category }) => countIn(all, category) > MOST[category])
    ) {
      return false;
    }
    const length = estimateMinutes(arrange(all, request, String), catalogue);
    if (length + warmUpMinutes(minutes) > minutes) return false;
    chosen = all;
    return true;
  }

  /** A push or pull that would put its side two ahead comes with one for the other side. */
  function addForGoal(one: Candidate): void {
    const counterweight = nextOf(OPPOSITES[one.category]);
    if (counterweight && Math.abs(imbalance([...chosen, one])) > 1) add(one, counterweight);
    else add(one);
  }

  function evenOut(): void {
    while (imbalance(chosen) !== 0 && add(nextOf(imbalance(chosen) > 0 ? 'pull' : 'push')));
  }

  for (const { one } of wanted.filter(({ turn }) => turn === 0)) addForGoal(one);
  evenOut();
  for (const { one } of wanted) {
    addForGoal(one);
    evenOut();
  }

  // The time that the goals leave goes to the rest of the body.
  if (
    countIn(chosen, 'push') + countIn(chosen, 'pull') === 0 &&
    !add(nextOf('pull'), nextOf('push'))
  )
    add(nextOf('push'));
  for (const category of ['legs', 'core'] as const) {
    if (countIn(chosen, category) === 0) add(nextOf(category));
  }
  if (countIn(chosen, 'push') < 2) add(nextOf('pull'), nextOf('push'));
  add(nextOf('legs'));
  return chosen;
}

function shortfallsOf(
  needs: readonly GoalNeeds[],
  chosen: readonly Candidate[],
  request: Request,
): string[] {
  const isIn = ({ step }: Candidate): boolean =>
    chosen.some((one) => one.step.variationId === step.variationId);
  const leftOut = needs
    .filter(({ gap, candidates }) => !gap && !candidates.some(isIn))
    .map(({ goal }) => goal.skill.name);
  const canPull = [...chosen, ...basicsFor(request)].some(({ category }) => category === 'pull');
  return [
    ...needs.flatMap(({ gap }) => gap ?? []),
    ...(leftOut.length > 0
      ? [
          `There is no room for ${listOf(leftOut)}. Allow more time, or build a second routine for another day.`,
        ]
      : []),
    ...(canPull ? [] : ['There is nothing to pull on. A bar or rings would balance the pushing.']),
  ];
}

function nameFor(goalNames: readonly string[]): string {
  const name = listOf(goalNames) || 'Full body';
  return goalNames.length > 2 || name.length > MAX_NAME_LENGTH ? 'My goals' : name;
}

/** A routine for the goals, in their order of importance, that suits the equipment and the time. */
export function draftRoutine(goalIds: readonly string[], request: Request, newId: NewId): Draft {
  const goals = goalIds.flatMap((id) => request.standings.get(id) ?? []);
  const needs = goals.map((goal) => needsOf(goal, request));
  const chosen = choose(needs, request);
  const routine = newRoutine(newId(), request.now, {
    name: nameFor(goals.map(({ skill }) => skill.name)),
    notes: `Warm up for ${warmUpMinutes(request.minutes)} minutes first. Train two or three times a week, with a day between, and end each set before your form goes.`,
    items: arrange(chosen, request, newId),
  });
  return { routine, shortfalls: shortfallsOf(needs, chosen, request) };
}
