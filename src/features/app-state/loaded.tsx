import type { ReactNode } from 'react';
import { reopenDatabase } from '../../actions/reopen-database';
import { Button } from '../../ui/button';
import { ErrorState, LoadingState } from '../../ui/states';
import type { Query } from './query';
import { useRun } from './use-run';

interface LoadedProps<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** Gives a query its loading and error states. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  const run = useRun('Your log could not be opened');
  if (query.status === 'ready') return children(query.data);
  if (query.status === 'loading') return <LoadingState />;
  return (
    <ErrorState
      title="This could not be loaded"
      message="Reading your log failed. Nothing was lost."
    >
      <Button label="Retry" onPress={() => run(reopenDatabase)} />
    </ErrorState>
  );
}
