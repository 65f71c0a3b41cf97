import type { ReactNode } from 'react';
import { Row, useIsCramped } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useCatalogue } from '../app-state/hooks';
import { MovementThumbnail } from '../exercises/movement-thumbnail';

/** A routine at a glance: the figures of its first exercises. */
export function FigureStrip({ items }: { items: readonly { variationId: string }[] }): ReactNode {
  const catalogue = useCatalogue();
  const shown = items.slice(0, useIsCramped() ? 3 : 4);
  return (
    <Row gap="xs" aria-hidden>
      {shown.map(({ variationId }, index) => (
        <MovementThumbnail key={index} movement={catalogue.movement(variationId)} size={44} />
      ))}
      {items.length > shown.length && (
        <Text variant="label" tone="muted">
          {` +${items.length - shown.length}`}
        </Text>
      )}
    </Row>
  );
}
