import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { checkEnd, readSchedule, type Schedule } from '../../domain/sessions/past';
import { readTimeOn } from '../../domain/time/time-of-day';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { useFormat, useServices } from '../app-state/hooks';
import { FormField } from '../fields/form-fields';
import { MonthCalendar } from '../fields/month-calendar';
import type { FieldRule } from '../fields/rules';

interface ScheduleFormProps {
  schedule: Schedule;
  /** Gets null when nothing was changed. */
  onDone: (schedule: Schedule | null) => void;
}

export function ScheduleForm({ schedule, onDone }: ScheduleFormProps): ReactNode {
  const format = useFormat();
  const { clock } = useServices();
  const [day, setDay] = useState(schedule.day);
  const [month, setMonth] = useState(schedule.day);
  const times = { start: format.time(schedule.startedAt), end: format.time(schedule.endedAt) };
  const { control, getValues, handleSubmit } = useForm({ defaultValues: times });

  const readable: FieldRule = (text) =>
    readTimeOn(day, text) === null ? `Enter a time such as ${times.start}.` : undefined;
  const inThePast: FieldRule = (text) =>
    (readTimeOn(day, text) ?? 0) > clock.now() ? 'This time is still to come.' : readable(text);

  const afterTheStart: FieldRule = (end) => {
    const typed = readSchedule(day, getValues('start'), end);
    return typed ? checkEnd(typed, clock.now()) : readable(end);
  };

  const submit = handleSubmit(({ start, end }) => {
    const unchanged = day === schedule.day && start === times.start && end === times.end;
    onDone(unchanged ? null : readSchedule(day, start, end));
  });

  const field = {
    control,
    grow: true,
    selectTextOnFocus: true,
    autoCorrect: false,
    keyboardType: 'numbers-and-punctuation',
  } as const;
  return (
    <>
      <MonthCalendar
        month={month}
        onTurn={setMonth}
        marked={{ days: [day], meaning: 'chosen' }}
        onSelect={setDay}
      />
      <Row>
        <FormField {...field} name="start" label="Start time" rule={inThePast} />
        <FormField {...field} name="end" label="End time" rule={afterTheStart} />
      </Row>
      <Button label="Done" kind="primary" onPress={submit} />
    </>
  );
}
