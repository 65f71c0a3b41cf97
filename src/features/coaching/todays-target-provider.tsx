import { createContext, useMemo, type ReactNode } from 'react';
import { observeStandingsOn } from '../../data/coaching';
import { observeRoutine } from '../../data/routines';
import type { Occasion } from '../../domain/coaching/target/todays-target';
import { variationsIn } from '../../domain/sessions/sets';
import type { ActiveSession } from '../../domain/sessions/types';
import type { Standings } from '../../domain/skills/standing';
import { useAppState, useCatalogue, useFormat } from '../app-state/hooks';
import { useQuery } from '../app-state/use-query';

export const OccasionContext = createContext<Occasion | null>(null);

const NOT_YET_READ: Standings = new Map();

interface ProviderProps {
  session: ActiveSession;
  children: ReactNode;
}

/** Goes around a live workout's blocks, and reads once what all their `TodaysTarget`s need. */
export function TodaysTargetProvider({ session, children }: ProviderProps): ReactNode {
  const { day, bodyWeightKg, sourceRoutineId } = session;
  const catalogue = useCatalogue();
  const { unit } = useFormat();
  const bands = useAppState((state) => state.preferences.bands);
  const standings = useQuery(observeStandingsOn, variationsIn(session)).data ?? NOT_YET_READ;
  const routine = useQuery(observeRoutine, sourceRoutineId).data ?? null;
  const occasion = useMemo(
    () => ({ day, bodyWeightKg, sourceRoutineId, catalogue, unit, bands, standings, routine }),
    [day, bodyWeightKg, sourceRoutineId, catalogue, unit, bands, standings, routine],
  );
  return <OccasionContext value={occasion}>{children}</OccasionContext>;
}
