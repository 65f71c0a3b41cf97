import { memo, type ReactNode } from 'react';
import { movementName } from '../../domain/catalogue/movement-name';
import type { VariationHistory } from '../../domain/history/types';
import { describeLoad, METRIC_NAMES } from '../../domain/records/describe-record';
import { describeAmount } from '../../domain/sessions/describe-set';
import { mainMeasure } from '../../domain/sessions/sets';
import { capitalise, unbroken } from '../../domain/words';
import { Row, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useAppState, useCatalogue, useFormat, useToday } from '../app-state/hooks';
import { MovementThumbnail } from '../exercises/movement-thumbnail';
import { useAppNavigation } from '../navigation/routes';

/** A variation's most reps, or longest hold, at each load, heaviest first. */
export const RecordsCard = memo(function RecordsCard({
  history,
}: {
  history: VariationHistory;
}): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const format = useFormat();
  const today = useToday();
  const activeId = useAppState((state) => state.activeSession?.id);
  const { variationId, bests } = history;
  const movement = useCatalogue().movement(variationId);

  function open(sessionId: string): void {
    if (sessionId === activeId) navigation.navigate('ActiveSession', undefined, { pop: true });
    else navigation.navigate('SessionDetail', { sessionId });
  }

  return (
    <Stack role="group" aria-label={movementName(movement)} style={styles.card}>
      <ListRow
        title={movementName(movement)}
        detail={
          bests.e1rm ? `${METRIC_NAMES.e1rm} ${unbroken(format.estimate(bests.e1rm.value))}` : ''
        }
        leading={<MovementThumbnail movement={movement} size={44} />}
        onPress={() => navigation.push('Stats', { variationId })}
      />
      <Row wrap style={styles.loads}>
        {[...bests.repsByLoad, ...bests.holdsByLoad].map(({ weightKg, value, day, sessionId }) => (
          <Touchable key={weightKg} style={styles.load} onPress={() => open(sessionId)}>
            <Text variant="caption">{capitalise(describeLoad(weightKg, movement, format))}</Text>
            <Text variant="figure" tone="record">
              {describeAmount(value, mainMeasure(movement.exercise))}
            </Text>
            <Text variant="caption" tone="muted">
              {sessionId === activeId ? 'This workout' : format.day(day, today)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Stack>
  );
});

const useStyles = themedStyles((colours) => ({
  card: { borderRadius: radius.card, backgroundColor: colours.card },
  loads: { gap: 6, alignItems: 'stretch', padding: space.md, paddingTop: 0 },
  load: {
    minWidth: '31.5%',
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    backgroundColor: colours.well,
  },
}));
