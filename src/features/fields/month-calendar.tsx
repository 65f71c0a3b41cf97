import { addMonths } from 'date-fns/addMonths';
import { format as formatDate } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { dateOf, dayOf, shiftDay } from '../../domain/time/day';
import type { Day } from '../../domain/time/types';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { radius, TOUCH_TARGET } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useFormat, useToday } from '../app-state/hooks';

/** Every month gets six weeks, so that nothing moves when the month is turned. */
const CELLS = 42;

interface MonthCalendarProps {
  /** Any day of the month to show. */
  month: Day;
  onTurn: (month: Day) => void;
  /** Days to fill in, and what that means, for screen readers. */
  marked: { days: readonly Day[]; meaning: string };
  onSelect: (day: Day) => unknown;
}

/** Days that are still to come cannot be chosen. */
export function MonthCalendar({ month, onTurn, marked, onSelect }: MonthCalendarProps): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  const first = startOfMonth(dateOf(month));
  const corner = dayOf(startOfWeek(first, { weekStartsOn: format.region.weekStartsOn }));
  const days = Array.from({ length: CELLS }, (_, cell) => shiftDay(corner, cell));
  const next = dayOf(addMonths(first, 1));

  function renderDay(day: Day): ReactNode {
    if (day < dayOf(first) || day >= next)
      return <View key={day} style={[styles.cell, styles.day]} />;
    const isMarked = marked.days.includes(day);
    return (
      <Touchable
        key={day}
        aria-label={`${format.longDay(day)}${isMarked ? `, ${marked.meaning}` : ''}`}
        disabled={day > today}
        onPress={() => onSelect(day)}
        style={[styles.cell, styles.day]}
      >
        <View style={[styles.disc, day === today && styles.today, isMarked && styles.marked]}>
          <Text
            variant={isMarked ? 'label' : 'detail'}
            tone={isMarked ? 'onAccent' : 'text'}
            maxFontSizeMultiplier={1.5}
          >
            {Number(day.slice(-2))}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View>
      <Row>
        <IconButton
          label="Previous month"
          tapKind="step"
          icon={ChevronLeft}
          onPress={() => onTurn(dayOf(addMonths(first, -1)))}
        />
        <Text variant="strong" centred aria-live="polite" style={styles.title}>
          {format.month(month)}
        </Text>
        <IconButton
          label="Next month"
          tapKind="step"
          icon={ChevronRight}
          disabled={next > today}
          onPress={() => onTurn(next)}
        />
      </Row>
      <View style={styles.grid}>
        {days.slice(0, 7).map((day) => (
          <Text
            key={`name ${day}`}
            aria-hidden
            variant="caption"
            tone="muted"
            centred
            maxFontSizeMultiplier={1.5}
            style={styles.cell}
          >
            {formatDate(dateOf(day), 'EEEEEE')}
          </Text>
        ))}
        {days.map(renderDay)}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  title: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', minWidth: 0 },
  day: { height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  today: { borderWidth: 1.5, borderColor: colours.outline },
  marked: { backgroundColor: colours.accent },
}));
