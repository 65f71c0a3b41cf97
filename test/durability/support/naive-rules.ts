// The rules for records and mastery, worked out the slow and obvious way: each set is compared with
// every earlier one. Nothing here may come from src/, or it would agree with the app's mistakes.

const TOLERANCE_KG = 0.0501;
const most = (numbers) => Math.max(...numbers);
const isAssisted = (set) => (set.weightKg ?? 0) < -TOLERANCE_KG;

export const inStartOrder = (sessions) =>
  [...sessions].sort((a, b) => a.startedAt - b.startedAt || (a.id < b.id ? -1 : 1));

/** Those ticked live in the order of their ticks, and then the others in the order of their rows. */
export function countedSets(session, variationId) {
  const sets = session.blocks
    .filter((block) => block.variationId === variationId)
    .flatMap((block) => block.sets)
    .filter((set) => set.done && set.kind !== 'warmup');
  const live = sets.filter((set) => set.doneAt !== undefined).sort((a, b) => a.doneAt - b.doneAt);
  return [...live, ...sets.filter((set) => set.doneAt === undefined)];
}

function oneRepMax(set, exercise, bodyWeightKg) {
  if (exercise.type === 'hold' || set.reps > 12) return null;
  if (exercise.usesBodyWeight && bodyWeightKg === null) return null;
  const load = (exercise.usesBodyWeight ? bodyWeightKg : 0) + (set.weightKg ?? 0);
  return load > 0 ? load * (1 + set.reps / 30) : null;
}

/** A variation's records, each as "session set metric", and its headline figures. */
export function judge(sessions, variationId, exercise) {
  const timed = exercise.type === 'hold';
  const sets = inStartOrder(sessions)
    .flatMap((session) =>
      countedSets(session, variationId).map((set) => ({
        name: `${session.id} ${set.id}`,
        amount: timed ? set.holdSec : set.reps,
        weightKg: set.weightKg ?? 0,
        estimate: oneRepMax(set, exercise, session.bodyWeightKg),
      })),
    )
    .filter(({ amount }) => amount >= 1);

  const records = [];
  let e1rm = null;
  for (const [index, { name, amount, weightKg, estimate }] of sets.entries()) {
    const rivals = sets.slice(0, index).filter((set) => set.weightKg > weightKg - TOLERANCE_KG);
    if (index > 0 && rivals.every((rival) => amount > rival.amount)) {
      records.push(`${name} ${timed ? 'maxHold' : rivals.length > 0 ? 'maxReps' : 'maxWeight'}`);
    }
    if (estimate === null || (e1rm !== null && estimate - e1rm < 0.15)) continue;
    if (e1rm !== null && Math.abs(weightKg) > TOLERANCE_KG) records.push(`${name} e1rm`);
    e1rm = estimate;
  }
  if (sets.length === 0) return { records, headline: null };

  const fair = sets.every(isAssisted) ? sets : sets.filter((set) => !isAssisted(set));
  const amount = most(fair.map((set) => set.amount));
  const maxWeight = most(sets.map((set) => set.weightKg));
  const counted = { maxReps: amount, maxWeight, ...(e1rm !== null && { e1rm }) };
  return { records, headline: timed ? { maxHold: amount } : counted };
}

/** "manual", the id of the workout that earned the step, or null. */
export function masteryOf(step, variation, decision, finished) {
  if (decision?.mastered) return 'manual';
  const earns = (session) => {
    const { bodyWeightShare: share } = step;
    const { bodyWeightKg, endedAt } = session;
    if ((decision && endedAt <= decision.decidedAt) || (share !== null && !bodyWeightKg))
      return false;
    const good = countedSets(session, step.variationId)
      .filter((set) => variation.assisted || !isAssisted(set))
      .filter((set) => share === null || (set.weightKg ?? 0) > share * bodyWeightKg - TOLERANCE_KG)
      .filter(
        (set) => (step.criterionType === 'hold' ? set.holdSec : set.reps) >= step.criterionValue,
      );
    return good.length >= step.criterionSets;
  };
  return inStartOrder(finished.filter(earns))[0]?.id ?? null;
}
