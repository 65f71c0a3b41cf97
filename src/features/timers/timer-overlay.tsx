import { useDeferredValue, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { editActiveSession, minimiseRest } from '../../actions/active-session';
import { cancelHold } from '../../domain/timers/hold';
import { DoubleTapGuard } from '../../ui/double-tap-guard';
import { FULL_WINDOW } from '../../ui/full-window';
import { useAppState, useRuntime } from '../app-state/hooks';
import { useRun } from '../app-state/use-run';
import { HoldView } from './hold-view';
import { RestView } from './rest-view';
import { overlayOf } from './timer-view';
import { useTimerEffects } from './use-timer-effects';

/** `children` are shown above the timer. iOS presents a second modal only from within the first. */
export function TimerOverlay({ children }: { children: ReactNode }): ReactNode {
  useTimerEffects();
  const overlay = useAppState(overlayOf);
  // It opens in a background render, so that the tick which starts a rest is painted first.
  const ready = useDeferredValue(overlay !== null);
  return overlay && ready ? <TimerModal overlay={overlay}>{children}</TimerModal> : children;
}

function TimerModal({
  overlay,
  children,
}: {
  overlay: 'hold' | 'rest';
  children: ReactNode;
}): ReactNode {
  const { state } = useRuntime();
  const run = useRun();
  const session = useAppState(({ activeSession }) => activeSession);
  const rest = useAppState((current) => current.rest);
  const hold = session?.timers.hold;

  function leave(): void {
    if (overlay === 'hold') return void run(editActiveSession, cancelHold);
    if (rest) state.setState({ restView: { afterSetId: rest.afterSetId, minimised: true } });
    void run(minimiseRest);
  }

  return (
    <Modal
      {...FULL_WINDOW}
      aria-label={overlay === 'hold' ? 'Hold timer' : 'Rest timer'}
      onRequestClose={leave}
    >
      {session && hold && <HoldView session={session} run={hold} onCancel={leave} />}
      {session && !hold && rest && <RestView session={session} rest={rest} onMinimise={leave} />}
      {children}
      <DoubleTapGuard />
    </Modal>
  );
}
