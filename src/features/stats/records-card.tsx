import { memo, type ReactNode } from 'react';
import type { Movement } from '../../domain/catalogue/catalogue';
import { movementName } from '../../domain/catalogue/movement-name';
import type { VariationHistory } from '../../domain/history/types';
import { describeLoad, METRIC_NAMES } from '../../domain/records/describe-record';
import type { Best } from '../../domain/records/types';
import { describeAmount } from '../../domain/sessions/describe-set';
import { mainMeasure } from '../../domain/sessions/sets';
import { isUnloaded } from '../../domain/units/weight';
import { capitalise, unbroken } from '../../domain/words';
import { Row, Stack, useIsCramped } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useAppState, useCatalogue, useFormat, useToday } from '../app-state/hooks';
import { MovementThumbnail } from '../exercises/movement-thumbnail';
import { useAppNavigation } from '../navigation/routes';
import { useOpenWorkout } from '../session/use-open-workout';

/** A variation's most reps, or longest hold, at each load, heaviest first. */
export const RecordsCard = memo(function RecordsCard({
  history,
}: {
  history: VariationHistory;
}): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const format = useFormat();
  const { variationId, bests } = history;
  const movement = useCatalogue().movement(variationId);
  const tiles = [...bests.repsByLoad, ...bests.holdsByLoad].map((best) => (
    <BestAtLoad key={best.weightKg} best={best} movement={movement} />
  ));
  const beside = !useIsCramped() && tiles.length === 1;

  return (
    <Stack role="group" aria-label={movementName(movement)} style={styles.card}>
      <ListRow
        title={movementName(movement)}
        detail={
          bests.e1rm && !isUnloaded(bests.e1rm.weightKg)
            ? `${METRIC_NAMES.e1rm} ${unbroken(format.estimate(bests.e1rm.value))}`
            : ''
        }
        leading={<MovementThumbnail movement={movement} size={44} />}
        action={beside && <Stack style={styles.beside}>{tiles}</Stack>}
        onPress={() => navigation.push('Stats', { variationId })}
      />
      {!beside && (
        <Stack style={styles.below}>
          <Row wrap style={styles.loads}>
            {tiles}
          </Row>
        </Stack>
      )}
    </Stack>
  );
});

function BestAtLoad({ best, movement }: { best: Best; movement: Movement }): ReactNode {
  const styles = useStyles();
  const openWorkout = useOpenWorkout();
  const format = useFormat();
  const today = useToday();
  const { weightKg, value, day, sessionId } = best;
  const underWay = useAppState((state) => state.activeSession?.id === sessionId);

  return (
    <Touchable style={styles.load} onPress={() => openWorkout(sessionId)}>
      <Text variant="caption">{capitalise(describeLoad(weightKg, movement, format))}</Text>
      <Text variant="figure" tone="record">
        {describeAmount(value, mainMeasure(movement.exercise))}
      </Text>
      <Text variant="caption" tone="muted">
        {underWay ? 'This workout' : format.day(day, today)}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  card: { borderRadius: radius.card, backgroundColor: colours.card },
  loads: { gap: 6, alignItems: 'stretch' },
  below: { padding: space.md, paddingTop: 0 },
  beside: { minWidth: 106, paddingVertical: space.sm },
  load: {
    minWidth: '31.5%',
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    backgroundColor: colours.well,
  },
}));
