import type { Drawing } from '../domain/figures/drawing';
import { remember } from '../domain/figures/remember';
import { unpackStill } from '../domain/figures/unpack-still';
import generated from './stills.generated.json';

const packedStills = new Map<string, string>(Object.entries(generated));

/** The still of a bundled variation, as `npm run figures -- --write` drew it. */
export const findStill = remember((id: string): Drawing | undefined => {
  const packed = packedStills.get(id);
  return packed === undefined ? undefined : unpackStill(packed);
});
