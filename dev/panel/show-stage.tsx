import { createRoot } from 'react-dom/client';
import { Stage } from './stage';

export function showStage(element: HTMLElement): void {
  const root = createRoot(element);
  root.render(<Stage phone={null} />);
  addEventListener('phone-started', ({ detail: phone }) => {
    window.preview = phone.controls;
    root.render(<Stage phone={phone} />);
  });
}
