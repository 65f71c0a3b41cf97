import type { Drawing } from '../domain/figures/drawing';
import { unpackStill } from '../domain/figures/unpack-still';
import { remember } from '../domain/remember';
import generated from './stills.generated.json';

const packedStills = new Map<string, string>(Object.entries(generated));

/** The still of a bundled variation, as `npm run figures -- --write` drew it. */
export const findStill = remember((id: string): Drawing | undefined => {
  const packed = packedStills.get(id);
  return packed === undefined ? undefined : unpackStill(packed);
});
