import { findFigure } from '../../src/catalogue/figures';
import { figuresByFile } from '../../src/catalogue/figures-by-file';
import { drawStill } from '../../src/domain/figures/draw-figure';
import { packStill } from './pack-still';

/** What `stills.generated.json` should hold. */
export function packStills(): Record<string, string> {
  const stills: Record<string, string> = {};
  for (const id of Object.values(figuresByFile).flatMap(Object.keys).sort()) {
    const figure = findFigure(id);
    if (figure) stills[id] = packStill(drawStill(figure));
  }
  return stills;
}
