import { useCallback, useSyncExternalStore, type ReactElement } from 'react';
import type { RunningPhone } from '../browser/preview-controls';
import { LockScreen } from './lock-screen';
import { Panel } from './panel';
import './stage.css';

/** The app runs in a frame, so its window's size, its modals and its focus are a phone's. */
export function Stage({ phone }: { phone: RunningPhone | null }): ReactElement {
  const presence = phone?.services.presence;
  const isAway = useSyncExternalStore(
    useCallback((changed) => presence?.onChange(changed) ?? (() => {}), [presence]),
    () => presence?.isInForeground() === false,
  );

  return (
    <div className="stage">
      <main className="phone" aria-label="Phone">
        <iframe title="Rung" src="?phone" inert={isAway} />
        {phone && isAway && <LockScreen {...phone} />}
      </main>
      {phone && <Panel {...phone} isAway={isAway} />}
    </div>
  );
}
