import { useEffect, type ReactNode } from 'react';
import { Refusal } from '../domain/refusal';
import { useServices } from '../features/app-state/hooks';
import { Button } from '../ui/button';
import { Page } from '../ui/page';
import { Scroll } from '../ui/scroll';
import { ErrorState } from '../ui/states';
import { Text } from '../ui/text';

interface RecoveryScreenProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

const ADVICE =
  'If trying again does not help, free some storage and restart your phone. Keep the app installed: removing it would erase your log.';

/** It offers no way to start over, because that would destroy what may still be rescued. */
export function RecoveryScreen({ title, error, onRetry }: RecoveryScreenProps): ReactNode {
  const { hideSplash } = useServices();
  useEffect(() => hideSplash(), [hideSplash]);
  const refused = error instanceof Refusal;
  return (
    <Page role="main">
      <Scroll>
        <ErrorState
          title={title}
          message={`Nothing has been deleted. ${refused ? error.message : ADVICE}`}
        >
          <Button label="Retry" kind="primary" onPress={onRetry} />
        </ErrorState>
        {!refused && (
          <Text variant="detail" tone="muted" centred selectable numberOfLines={6}>
            {error instanceof Error ? error.message : String(error)}
          </Text>
        )}
      </Scroll>
    </Page>
  );
}
