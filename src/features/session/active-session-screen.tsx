import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { useAppState } from '../app-state/hooks';
import { useOnceAtATime } from '../app-state/use-once-at-a-time';
import { TodaysTargetProvider } from '../coaching/todays-target-provider';
import { openAboveHome } from '../navigation/open-above-home';
import { useAppNavigation } from '../navigation/routes';
import { SessionEditor } from '../session-editor/session-editor';
import { SessionProgress } from './session-progress';
import { useEndWorkout } from './use-end-workout';
import { useLiveCommands } from './use-live-commands';

export function ActiveSessionScreen(): ReactNode {
  const navigation = useAppNavigation();
  const commands = useLiveCommands();
  const { finish, discard } = useEndWorkout();

  // A session that has ended stays on show while the screen slides away.
  const stored = useAppState((state) => state.activeSession);
  const [last, setLast] = useState(stored);
  if (stored && stored !== last) setLast(stored);
  const session = stored ?? last;

  const onFinish = useOnceAtATime(async () => {
    const ended = await finish();
    if (ended === 'discarded') navigation.popToTop();
    else if (ended)
      openAboveHome(navigation, { name: 'SessionSummary', params: { sessionId: ended.id } });
  });
  const onDiscard = useOnceAtATime(async () => {
    if (stored && (await discard(stored))) navigation.popToTop();
  });

  return (
    session && (
      <TodaysTargetProvider session={session}>
        <SessionEditor
          session={session}
          commands={commands}
          subtitle={<SessionProgress session={session} />}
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
      </TodaysTargetProvider>
    )
  );
}
