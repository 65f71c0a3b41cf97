import type { ReactElement } from 'react';
import { View } from 'react-native';
import { findFigure } from '../../catalogue/figures';
import { drawStill } from '../../domain/figures/draw-figure';
import { FigureCanvas } from './figure-canvas';

interface Props {
  figureId: string;
  size: number;
}

/** A square still, for a `well` background. Screen readers skip it: the name beside it says all. */
export function Figure({ figureId, size }: Props): ReactElement {
  const figure = findFigure(figureId);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {figure && <FigureCanvas drawing={drawStill(figure)} />}
    </View>
  );
}
