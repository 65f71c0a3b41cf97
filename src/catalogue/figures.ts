import type { Figure, FigureSource } from '../domain/figures/format';
import { completeFigure } from '../domain/figures/inherit';
import { remember } from '../domain/remember';
import { figuresByFile } from './figures-by-file';

/** The figure of a bundled variation. The same id always gives the same object. */
export const findFigure: (id: string) => Figure | undefined = remember((id: string) => {
  const file = Object.values(figuresByFile).find((figures) => Object.hasOwn(figures, id));
  if (!file) return undefined;
  // Tests hold the files to the format, so the app spends no time on checking them.
  const source = file[id] as FigureSource;
  return completeFigure(source, source.extends ? findFigure(source.extends) : undefined);
});
