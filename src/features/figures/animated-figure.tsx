import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { findFigure } from '../../catalogue/figures';
import { filmFigure } from '../../domain/figures/draw-figure';
import type { Figure } from '../../domain/figures/format';
import { positionAfter } from '../../domain/figures/tempo';
import { FigureCanvas } from './figure-canvas';

interface Props {
  figureId: string;
  label: string;
  height: number;
  /** Freezes the movement where it is. Set it while the figure is out of sight. */
  paused?: boolean;
}

/** The whole movement, as wide as its parent, for a `well` background. */
export function AnimatedFigure({ figureId, label, height, paused = false }: Props): ReactElement {
  const figure = findFigure(figureId);
  const reducedMotion = useReducedMotion();
  return (
    <View accessible role="img" aria-label={label} style={{ width: '100%', height }}>
      {figure && <Player key={figureId} figure={figure} playing={!paused && !reducedMotion} />}
    </View>
  );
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
