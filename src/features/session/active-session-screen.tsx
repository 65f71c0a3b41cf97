import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { observeJudgedSession } from '../../data/history/live-queries';
import type { ActiveSession } from '../../domain/sessions/types';
import { Button } from '../../ui/button';
import { useClearToast } from '../../ui/toasts';
import type { Runtime } from '../app-state/app-state';
import { useAppState, useRuntime } from '../app-state/hooks';
import { readAhead } from '../app-state/read-ahead';
import { useOnceAtATime } from '../app-state/use-once-at-a-time';
import { openAboveHome } from '../navigation/open-above-home';
import { useAppNavigation } from '../navigation/routes';
import { useSession, type EditedSession } from '../session-editor/edited-session';
import { SessionEditor } from '../session-editor/session-editor';
import { SessionProgress } from './session-progress';
import { useEndWorkout } from './use-end-workout';
import { useLiveCommands } from './use-live-commands';

/** A session that has ended stays on show while the screen slides away. */
function follow(state: Runtime['state'], first: ActiveSession): EditedSession {
  let last = first;
  return {
    subscribe: state.subscribe,
    getState: () => (last = state.getState().activeSession ?? last),
  };
}

export function ActiveSessionScreen(): ReactNode {
  const navigation = useAppNavigation();
  const commands = useLiveCommands();
  const { finish, discard } = useEndWorkout();
  const clearToast = useClearToast();
  const { state, store } = useRuntime();
  const [source, setSource] = useState<EditedSession | null>(null);
  const first = useAppState(({ activeSession }) => (source ? null : activeSession));
  if (first) setSource(follow(state, first));

  const onFinish = useOnceAtATime(async () => {
    const ended = await finish();
    if (!ended) return;
    clearToast();
    if (ended === 'discarded') return navigation.popToTop();
    await readAhead(store, observeJudgedSession, ended.id);
    openAboveHome(navigation, { name: 'SessionSummary', params: { sessionId: ended.id } });
  });
  const onDiscard = useOnceAtATime(async () => {
    const { activeSession } = state.getState();
    if (!activeSession || !(await discard(activeSession))) return;
    clearToast();
    navigation.popToTop();
  });

  return (
    source && (
      <SessionEditor
        source={source}
        commands={commands}
        subtitle={<Progress source={source} />}
        mainAction={<Button label="Finish" kind="primary" small onPress={onFinish} />}
        closing={
          <Button
            label="Discard"
            icon={Trash}
            kind="quiet"
            tone="danger"
            small
            grow
            onPress={onDiscard}
          />
        }
      />
    )
  );
}

function Progress({ source }: { source: EditedSession }): ReactNode {
  return <SessionProgress session={useSession(source)} />;
}
