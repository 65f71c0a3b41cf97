import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { reschedule, savePastSession } from '../../actions/past-sessions';
import { Refusal } from '../../domain/refusal';
import type { SessionEdit } from '../../domain/sessions/edit-blocks';
import { markDone, markNotDone } from '../../domain/sessions/edit-sets';
import { describeOpenSets, tickOpenSets } from '../../domain/sessions/finish';
import { hasForgottenSets, type Schedule } from '../../domain/sessions/past';
import { tickedCount } from '../../domain/sessions/totals';
import type { FinishedSession } from '../../domain/sessions/types';
import { RowGroup } from '../../ui/card';
import { SaveButton } from '../../ui/header-buttons';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { useSheets } from '../../ui/sheets/sheets';
import { useCatalogue, useFormat, useToday } from '../app-state/hooks';
import { useOnceAtATime } from '../app-state/use-once-at-a-time';
import { useRun } from '../app-state/use-run';
import { useAppNavigation } from '../navigation/routes';
import { useUnsavedGuard } from '../navigation/use-unsaved-guard';
import type { SessionCommands } from '../session-editor/editor-context';
import { SessionEditor } from '../session-editor/session-editor';
import { ScheduleForm } from './schedule-form';

function commandsFor(drafts: StoreApi<FinishedSession>): SessionCommands {
  /** Returns the reason, when a rule refuses the edit. */
  function apply(edit: SessionEdit): string | undefined {
    try {
      drafts.setState(edit, true);
      return undefined;
    } catch (error) {
      if (error instanceof Refusal) return error.message;
      throw error;
    }
  }
  return {
    edit: (edit) => Promise.resolve(apply(edit) === undefined),
    toggleSet: ({ id, done }) => Promise.resolve(apply(done ? markNotDone(id) : markDone(id))),
  };
}

/** Edits a copy of a past workout, with no timers. Nothing is stored until Save. */
export function DraftEditor({ begin }: { begin: () => FinishedSession }): ReactNode {
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  const format = useFormat();
  const today = useToday();
  const run = useRun();
  const sheets = useSheets();
  const [drafts] = useState(() => createStore(begin));
  const [commands] = useState(() => commandsFor(drafts));
  const draft = useStore(drafts);
  const allowLeaving = useUnsavedGuard(draft !== drafts.getInitialState());

  async function settleOpenSets(): Promise<FinishedSession | null> {
    const anyDone = tickedCount(draft) > 0;
    if (anyDone && !hasForgottenSets(draft, drafts.getInitialState())) return draft;
    const allTicked = tickOpenSets(draft);
    return sheets.ask({
      title: anyDone ? 'Some sets are not ticked' : 'No set is done',
      message: ['Only ticked sets count.', ...describeOpenSets(draft, catalogue)].join('\n'),
      answers: [
        ...(tickedCount(allTicked) > tickedCount(draft)
          ? [{ label: 'Tick them and save', value: allTicked, kind: 'primary' } as const]
          : []),
        ...(anyDone ? [{ label: 'Save without them', value: draft }] : []),
      ],
      cancelLabel: 'Keep editing',
    });
  }

  const save = useOnceAtATime(async () => {
    const settled = await settleOpenSets();
    if (!settled || !(await run(savePastSession, settled)).ok) return;
    allowLeaving();
    navigation.goBack();
  });

  async function editSchedule(): Promise<void> {
    const schedule = await sheets.form<Schedule>({
      title: 'Date and time',
      render: (answer) => <ScheduleForm schedule={draft} onDone={answer} />,
    });
    const moved = schedule && (await run(reschedule, draft, schedule)).value;
    if (moved) drafts.setState(moved, true);
  }

  return (
    <SessionEditor
      source={drafts}
      commands={commands}
      subtitle="Past workout"
      mainAction={<SaveButton onPress={save} />}
      opening={
        <RowGroup>
          <ListRow
            title={format.longDay(draft.day, today)}
            detail={`${format.time(draft.startedAt)} to ${format.time(draft.endedAt)}`}
            leading={<Icon shape={CalendarClock} tone="muted" />}
            accessibilityHint="Changes the date and time"
            onPress={editSchedule}
          />
        </RowGroup>
      }
    />
  );
}
