import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { useAppState } from '../app-state/hooks';
import { useAppNavigation } from '../navigation/routes';

export function StartButtons(): ReactNode {
  const navigation = useAppNavigation();
  const training = useAppState((state) => state.activeSession !== null);
  return (
    <Button
      label="Start Workout"
      kind={training ? 'secondary' : 'primary'}
      onPress={() => navigation.navigate('StartWorkout')}
    />
  );
}
