import type { Catalogue, Movement, PlacedStep } from '../catalogue/catalogue';
import type { TrainedHistories } from '../history/types';
import { headlineBests, type HeadlineBest } from '../records/headline';
import type { Day } from '../time/types';

export interface ImportEarnings {
  /** The standing bests, the most trained variation first. */
  records: { movement: Movement; bests: HeadlineBest[] }[];
  /** By skill name and step. */
  steps: (PlacedStep & { day: Day })[];
}

/** The bests and skill steps that these sessions hold. */
export function earningsOfImport(
  sessionIds: ReadonlySet<string>,
  histories: TrainedHistories,
  catalogue: Catalogue,
): ImportEarnings {
  const trained = [...histories.values()].sort((a, b) => b.sessionCount - a.sessionCount);
  const records = trained.map(({ variationId, bests }) => ({
    movement: catalogue.movement(variationId),
    bests: headlineBests(bests).filter(({ sessionId }) => sessionIds.has(sessionId)),
  }));
  const steps = trained
    .flatMap(({ earned }) => Object.entries(earned))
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
