import type { Catalogue, Movement, PlacedStep } from '../catalogue/catalogue';
import type { Histories, TrainedHistories } from '../history/types';
import { headlineBests, headlineOf, type HeadlineBest } from '../records/headline';
import { NO_BESTS } from '../records/replay';
import type { Day } from '../time/types';

export interface ImportEarnings {
  /** The standing bests, the most trained variation first. */
  records: { movement: Movement; bests: HeadlineBest[] }[];
  /** By skill name and step. */
  steps: (PlacedStep & { day: Day })[];
}

function wasHeld(best: HeadlineBest, before = NO_BESTS): boolean {
  const old = headlineBests(before).find(({ metric }) => metric === best.metric);
  return old?.sessionId === best.sessionId && headlineOf([old, best]) === old;
}

/** The bests and skill steps that these sessions hold, and did not hold `before` the import. */
export function earningsOfImport(
  sessionIds: ReadonlySet<string>,
  histories: TrainedHistories,
  catalogue: Catalogue,
  before: Histories = new Map(),
): ImportEarnings {
  const trained = [...histories.values()].sort((a, b) => b.sessionCount - a.sessionCount);
  const records = trained.map(({ variationId, bests }) => ({
    movement: catalogue.movement(variationId),
    bests: headlineBests(bests).filter(
      (best) => sessionIds.has(best.sessionId) && !wasHeld(best, before.get(variationId)?.bests),
    ),
  }));
  const steps = trained
    .flatMap(({ variationId, earned }) =>
      Object.entries(earned).filter(
        ([stepId, { sessionId }]) =>
          before.get(variationId)?.earned[stepId]?.sessionId !== sessionId,
      ),
    )
    .flatMap(([stepId, { sessionId, day }]) => {
      const placed = catalogue.findStep(stepId);
      return placed && !placed.skill.archived && sessionIds.has(sessionId)
        ? { ...placed, day }
        : [];
    });
  return {
    records: records.filter(({ bests }) => bests.length > 0),
    steps: steps.sort((a, b) => a.skill.name.localeCompare(b.skill.name) || a.number - b.number),
  };
}
