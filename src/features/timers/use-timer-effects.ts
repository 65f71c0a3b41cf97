import BellOff from 'lucide-react-native/icons/bell-off';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect } from 'react';
import { describeUpNext } from '../../domain/sessions/next-set';
import { useToast } from '../../ui/toasts';
import { useAppState, useRuntime } from '../app-state/hooks';

/** Keeps the screen on while a timer runs, and says when a rest is over. Use it once. */
export function useTimerEffects(): void {
  const { state, services } = useRuntime();
  const toast = useToast();
  const timing = useAppState(({ rest, activeSession }) => !!(rest ?? activeSession?.timers.hold));

  useEffect(() => {
    if (!timing) return;
    services.keepAwake.set(true);
    return () => services.keepAwake.set(false);
  }, [timing, services]);

  useEffect(
    () =>
      state.subscribe(({ bulletin, activeSession, catalogue }, before) => {
        if (!activeSession || !bulletin || bulletin === before.bulletin) return;
        toast(
          bulletin.kind === 'rest-over'
            ? {
                title: 'Rest is over',
                detail: describeUpNext(activeSession, catalogue),
                icon: Timer,
              }
            : {
                title: 'The rest alert could not be set',
                detail: 'Keep the app open to feel the buzz.',
                icon: BellOff,
                tone: 'danger',
              },
        );
      }),
    [state, toast],
  );
}
