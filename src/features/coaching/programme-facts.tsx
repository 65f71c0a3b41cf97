import type { ReactNode } from 'react';
import { LEVEL_LABELS } from '../../domain/catalogue/labels';
import type { Programme } from '../../domain/coaching/programme';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';

export function ProgrammeFacts({ programme }: { programme: Programme }): ReactNode {
  return (
    <Row gap="xs" wrap>
      <Badge label={LEVEL_LABELS[programme.level]} />
      <Badge label={programme.schedule} />
    </Row>
  );
}
