import { format as formatDate } from 'date-fns/format';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { movementName } from '../../domain/catalogue/movement-name';
import { unique } from '../../domain/collections';
import type { HistoryMatch } from '../../domain/stats/history-search';
import { describeDigest, type SessionDigest } from '../../domain/stats/session-digest';
import { dateOf } from '../../domain/time/day';
import { factLine } from '../../domain/words';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useCatalogue, useFormat, useToday } from '../app-state/hooks';
import { useAppNavigation } from '../navigation/routes';

export type ListedWorkout = SessionDigest & Partial<HistoryMatch>;

/** A search result shows the exercises and the note that it was found by. */
export const WorkoutRow = memo(function WorkoutRow({
  workout,
}: {
  workout: ListedWorkout;
}): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { movement } = useCatalogue();
  const { id, day, title, variationIds, found } = workout;
  const when = useFormat().recentDay(day, useToday());
  const facts = describeDigest(workout);
  const names = found?.variationIds.length
    ? found.variationIds.map((one) => movementName(movement(one)))
    : unique(variationIds.map((one) => movement(one).exercise.name));
  const exercises = names.join(', ');
  const note = found?.notes[0];

  return (
    <Touchable
      aria-label={`${title} ${factLine(when, facts, exercises, note)}`}
      style={styles.row}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: id })}
    >
      <View style={styles.date}>
        <Text variant="caption" tone="muted">
          {formatDate(dateOf(day), 'EEE')}
        </Text>
        <Text variant="title">{Number(day.slice(-2))}</Text>
      </View>
      <Stack grow>
        <Text variant="strong">{title}</Text>
        <Text variant="detail" tone="muted">
          {facts}
        </Text>
        <Text variant="detail" tone="muted" numberOfLines={1}>
          {exercises}
        </Text>
        {!!note && (
          <Text variant="detail" numberOfLines={3}>
            {note}
          </Text>
        )}
      </Stack>
    </Touchable>
  );
});

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    gap: space.md,
    padding: 10,
    borderRadius: radius.card,
    backgroundColor: colours.card,
  },
  date: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    minWidth: 52,
    paddingHorizontal: space.sm,
    paddingVertical: 10,
    borderRadius: radius.field,
    backgroundColor: colours.well,
  },
}));
