import Play from 'lucide-react-native/icons/play';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Routine } from '../../domain/routines/types';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { useAppNavigation } from '../navigation/routes';
import { useStartWorkout } from '../session/use-start-workout';
import { useActiveSession } from './use-active-session';

export const StartButtons = memo(function StartButtons({
  dueRoutine,
}: {
  dueRoutine: Routine | null;
}): ReactNode {
  const navigation = useAppNavigation();
  const start = useStartWorkout();
  const training = useActiveSession() !== null;
  return (
    <Row wrap style={styles.buttons}>
      {dueRoutine && !training && (
        <Button
          grow
          kind="primary"
          icon={Play}
          label={dueRoutine.name}
          accessibilityHint="Starts the routine that is due"
          onPress={() => start({ from: 'routine', routineId: dueRoutine.id })}
        />
      )}
      <Button
        grow
        label="Start Workout"
        kind={training || dueRoutine ? 'secondary' : 'primary'}
        onPress={() => navigation.navigate('StartWorkout')}
      />
    </Row>
  );
});

const styles = StyleSheet.create({ buttons: { alignItems: 'stretch' } });
