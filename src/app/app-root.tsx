import { useEffect, useState, type ReactNode } from 'react';
import type { Runtime } from '../features/app-state/app-state';
import { useRuntime } from '../features/app-state/hooks';
import { RuntimeProvider } from '../features/app-state/runtime-provider';
import { TimerOverlay } from '../features/timers/timer-overlay';
import { DoubleTapGuard } from '../ui/double-tap-guard';
import { KitProvider } from '../ui/kit-provider';
import { Page } from '../ui/page';
import { SheetHost } from '../ui/sheets/sheet-host';
import { LoadingState } from '../ui/states';
import { ErrorBoundary } from './error-boundary';
import { Navigator } from './navigator';
import { RecoveryScreen } from './recovery-screen';
import { startUp } from './start-up';

export function AppRoot({ runtime }: { runtime: Runtime }): ReactNode {
  const [attempt, setAttempt] = useState(0);
  const retry = (): void => setAttempt(attempt + 1);
  return (
    <RuntimeProvider runtime={runtime}>
      <KitProvider key={attempt}>
        <ErrorBoundary
          fallback={(error) => (
            <RecoveryScreen title="Something went wrong" error={error} onRetry={retry} />
          )}
        >
          <Launch isRetry={attempt > 0} onRetry={retry} />
        </ErrorBoundary>
      </KitProvider>
    </RuntimeProvider>
  );
}

function Launch({ isRetry, onRetry }: { isRetry: boolean; onRetry: () => void }): ReactNode {
  const runtime = useRuntime();
  const [stage, setStage] = useState<'opening' | 'open' | { error: unknown }>('opening');

  useEffect(() => {
    const running = startUp(runtime, isRetry).subscribe({
      next: () => setStage('open'),
      error: (error: unknown) => setStage({ error }),
    });
    return () => running.unsubscribe();
  }, [runtime, isRetry]);

  if (stage === 'opening') {
    // The first attempt is hidden by the splash screen.
    return (
      isRetry && (
        <Page>
          <LoadingState />
        </Page>
      )
    );
  }
  if (stage !== 'open') {
    return (
      <RecoveryScreen title="Your log could not be opened" error={stage.error} onRetry={onRetry} />
    );
  }
  return (
    <>
      <Navigator />
      <TimerOverlay>
        <SheetHost />
      </TimerOverlay>
      <DoubleTapGuard />
    </>
  );
}
