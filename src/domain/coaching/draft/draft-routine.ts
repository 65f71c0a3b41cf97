import { MAX_NAME_LENGTH } from '../../limits';
import type { NewId } from '../../new-id';
import { newRoutine } from '../../routines/items';
import type { Routine } from '../../routines/types';
import { listOf } from '../../words';
import { arrange } from './arrange';
import { basicsFor } from './basics';
import { choose, warmUpMinutes } from './choose';
import { needsOf, type Candidate, type GoalNeeds, type Request } from './needs';

interface Draft {
  routine: Routine;
  /** What it could not do, each in a sentence. */
  shortfalls: string[];
}

function isServed({ candidates }: GoalNeeds, chosen: readonly Candidate[]): boolean {
  return candidates.some(({ step }) =>
    chosen.some((one) => one.step.variationId === step.variationId),
  );
}

function shortfallsOf(
  needs: readonly GoalNeeds[],
  chosen: readonly Candidate[],
  request: Request,
): string[] {
  const leftOut = needs
    .filter((need) => !need.gap && !isServed(need, chosen))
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
  const shortfalls = shortfallsOf(needs, chosen, request);
  const guidance = `Warm up for ${warmUpMinutes(request.minutes)} minutes first. Train two or three times a week, with a day between, and end each set before your form goes.`;
  const routine = newRoutine(newId(), request.now, {
    name: nameFor(
      needs.filter((need) => isServed(need, chosen)).map(({ goal }) => goal.skill.name),
    ),
    notes: [...shortfalls, guidance].join('\n'),
    items: arrange(chosen, request, newId),
  });
  return { routine, shortfalls };
}
