import type { ReactNode } from 'react';
import type { SetEntry } from '../../domain/sessions/types';
import { Badge } from '../../ui/badge';
import { useFormat } from '../app-state/hooks';
import { BandSwatch } from '../bands/band-swatch';

/** A set's band and effort, as badges for a wrapping row. */
export function SetExtras({ set: { band, rpe } }: { set: SetEntry }): ReactNode {
  const format = useFormat();
  return (
    <>
      {band && <Badge label={band.name} leading={<BandSwatch colour={band.colour} size={10} />} />}
      {rpe !== undefined && <Badge label={`RPE ${format.plain(rpe)}`} />}
    </>
  );
}
