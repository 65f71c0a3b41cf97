import { useState } from 'react';
import { observeTrainee } from '../../data/coaching';
import type { Trainee } from '../../domain/coaching/starting-targets';
import { useServices } from '../app-state/hooks';
import type { Query } from '../app-state/query';
import { useQuery } from '../app-state/use-query';

export function useTrainee(): Query<Trainee> {
  const { region, clock } = useServices();
  const [openedAt] = useState(() => clock.now());
  return useQuery(observeTrainee, region, openedAt);
}
