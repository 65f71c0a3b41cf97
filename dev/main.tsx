import './browser/report-react-native-version';
import { createRoot } from 'react-dom/client';
import { createApp } from '../src/app/create-app';
import type { Services } from '../src/ports/services';
import { createBrowserServices } from './browser/browser-services';
import { outerWindow } from './browser/outer-window';
import { createPreviewControls } from './browser/preview-controls';

export function startApp(root: HTMLElement, early: Pick<Services, 'openSql' | 'region'>): void {
  const services = createBrowserServices(early);
  const app = createApp(services);
  createRoot(root).render(<app.Root />);

  window.preview = createPreviewControls(app, services);
  const detail = { controls: window.preview, services };
  outerWindow().dispatchEvent(new CustomEvent('phone-started', { detail }));
}
