import type { Category } from '../../catalogue/types';
import { estimateMinutes } from '../../routines/duration';
import { arrange, OPPOSITES } from './arrange';
import { basicsFor } from './basics';
import type { Candidate, GoalNeeds, Request } from './needs';

/** More of one kind than this is more than a trainee recovers from. */
const MOST: Record<Category, number> = { balance: 2, push: 3, pull: 3, legs: 2, core: 3 };

export const warmUpMinutes = (minutes: number): number => (minutes < 30 ? 3 : 5);

const countIn = (chosen: readonly Candidate[], category: Category | undefined): number =>
  chosen.filter((one) => one.category === category).length;

const imbalance = (chosen: readonly Candidate[]): number =>
  countIn(chosen, 'push') - countIn(chosen, 'pull');

function reasonForBasic(
  basic: Candidate,
  chosen: readonly Candidate[],
  needs: readonly GoalNeeds[],
): string {
  if (needs.some(({ goal }) => goal.skill === basic.skill))
    return `A head start on your goal: ${basic.skill.name}.`;
  const opposite = OPPOSITES[basic.category];
  const balances = chosen.some(({ forGoal, category }) => forGoal && category === opposite);
  return balances ? `Balances the ${opposite}ing.` : basic.reason;
}

/** What the goals need comes first, and each addition has to leave the routine within its time. */
export function choose(needs: readonly GoalNeeds[], request: Request): Candidate[] {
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
    const opposite = OPPOSITES[one.category];
    const canBalance = nextOf(opposite) ?? countIn(chosen, opposite) > 0;
    if (canBalance && Math.abs(imbalance([...chosen, one])) > 1) add(one, nextOf(opposite));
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
  // Shoulders take more pulling than pushing well, so a spare slot goes to a second pull.
  if (imbalance(chosen) === 0 && countIn(chosen, 'pull') < 2) add(nextOf('pull'));
  return chosen.map((one) =>
    one.forGoal ? one : { ...one, reason: reasonForBasic(one, chosen, needs) },
  );
}
