import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { useCatalogue } from '../app-state/hooks';
import { MovementThumbnail } from '../exercises/movement-thumbnail';
import { useAppNavigation } from '../navigation/routes';

const SHOWPIECES = ['l-sit.full', 'handstand.freestanding', 'front-lever.full'];

/** `children` are the buttons that start a workout. */
export function FirstVisit({ children }: { children: ReactNode }): ReactNode {
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  return (
    <Card style={styles.card}>
      <Row style={styles.figures}>
        {SHOWPIECES.map((id) => (
          <MovementThumbnail key={id} movement={catalogue.movement(id)} size={80} />
        ))}
      </Row>
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="title" centred>
          No workouts yet
        </Text>
        <Text tone="muted" centred>
          Log your first sets, or pick a skill and see the path to it.
        </Text>
      </Stack>
      <Stack gap="sm">
        {children}
        <Button label="Browse Skills" onPress={() => navigation.navigate('Skills')} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg, padding: space.lg, paddingTop: space.xl },
  figures: { justifyContent: 'center' },
});
