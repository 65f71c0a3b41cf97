import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { findFigure } from '../../catalogue/figures';
import { filmFigure } from '../../domain/figures/draw-figure';
import type { Figure } from '../../domain/figures/format';
import { positionAfter } from '../../domain/figures/tempo';
import { FigureCanvas } from './figure-canvas';

interface Props {
  figureId: string;
  playing: boolean;
}

export function FigurePlayer({ figureId, playing }: Props): ReactElement | undefined {
  const figure = findFigure(figureId);
  return figure && <Player key={figureId} figure={figure} playing={playing} />;
}

function Player({ figure, playing }: { figure: Figure; playing: boolean }): ReactElement {
  const film = useMemo(() => filmFigure(figure), [figure]);
  const [position, setPosition] = useState(figure.still);
  const played = useRef(0);

  useEffect(() => {
    if (!playing) return;
    let previous: number | undefined;
    let request = requestAnimationFrame(function advance(now) {
      played.current += now - (previous ?? now);
      previous = now;
      setPosition(positionAfter(figure, played.current));
      request = requestAnimationFrame(advance);
    });
    return () => cancelAnimationFrame(request);
  }, [figure, playing]);

  return <FigureCanvas drawing={film(position)} />;
}
