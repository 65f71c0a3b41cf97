import { useMemo } from 'react';
import type { Guidance } from '../../data/guidance';
import type { PlacedStep } from '../../domain/catalogue/catalogue';
import type { Occasion } from '../../domain/coaching/target/todays-target';
import type { Session } from '../../domain/sessions/types';
import { currentStepsByVariation } from '../../domain/skills/choose-steps';
import { useAppState, useCatalogue, useFormat } from '../app-state/hooks';

/** What a block's step progress and today's target are worked out from. */
export interface Advice {
  occasion: Occasion;
  currentSteps: ReadonlyMap<string, PlacedStep>;
}

/** It stays the same object from tick to tick. A past workout gets none. */
export function useAdvice(session: Session, { standings, routine }: Guidance): Advice | null {
  const { status, day, bodyWeightKg, sourceRoutineId } = session;
  const catalogue = useCatalogue();
  const { unit } = useFormat();
  const bands = useAppState((state) => state.preferences.bands);
  return useMemo(() => {
    if (status !== 'active') return null;
    const loaded = (routine?.items ?? []).filter((item) => (item.targetWeightKg ?? 0) > 0);
    return {
      occasion: { day, bodyWeightKg, sourceRoutineId, catalogue, unit, bands, standings, routine },
      currentSteps: currentStepsByVariation(
        [...standings.values()],
        loaded.map((item) => item.variationId),
      ),
    };
  }, [status, day, bodyWeightKg, sourceRoutineId, catalogue, unit, bands, standings, routine]);
}
