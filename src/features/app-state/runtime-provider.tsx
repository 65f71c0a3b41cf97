import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Runtime } from './app-state';
import { BasicsContext, RuntimeContext } from './hooks';

interface RuntimeProviderProps {
  runtime: Runtime;
  children: ReactNode;
}

export function RuntimeProvider({ runtime, children }: RuntimeProviderProps): ReactNode {
  // Nearly every row needs these and they rarely change, so one subscription serves them all.
  const basics = useStore(
    runtime.state,
    useShallow(({ catalogue, format, today }) => ({ catalogue, format, today })),
  );
  return (
    <RuntimeContext value={runtime}>
      <BasicsContext value={basics}>{children}</BasicsContext>
    </RuntimeContext>
  );
}
