import type { ReactNode } from 'react';
import { Text } from '../../ui/text';
import { useFormat } from '../app-state/hooks';

interface NoteLinesProps {
  label: string;
  lines: readonly string[];
  most?: number;
}

/** Lines of notes that an import would add or remove. */
export function NoteLines({ label, lines, most = lines.length }: NoteLinesProps): ReactNode {
  const format = useFormat();
  if (lines.length === 0) return null;
  const shown = lines.slice(0, most).map((line) => `“${line}”`);
  if (lines.length > most) shown.push(`and ${format.number(lines.length - most)} more`);
  return (
    <Text variant="detail">
      <Text variant="detail" tone="muted">
        {label}
      </Text>
      {['', ...shown].join('\n')}
    </Text>
  );
}
