import { type ReactElement, useDeferredValue } from 'react';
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
  // A still is first solved in a background render, so that it holds up no keystroke or launch.
  const deferred = useDeferredValue<typeof figure | null>(figure, null);
  const ready = figure && (figure === deferred || drawStill.knows(figure));
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {ready && <FigureCanvas drawing={drawStill(figure)} />}
    </View>
  );
}
