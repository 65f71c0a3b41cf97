import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { loadOnDemand } from '../../ui/load-on-demand';
import { useReducedMotion } from '../../ui/motion';

const { useModule: usePlayer } = loadOnDemand(() => import('./figure-player'));

interface Props {
  figureId: string;
  label: string;
  height: number;
  /** Freezes the movement where it is. Set it while the figure is out of sight. */
  paused?: boolean;
}

/** The whole movement, as wide as its parent, for a `well` background. */
export function AnimatedFigure({ figureId, label, height, paused = false }: Props): ReactElement {
  // Working out the movement is left to a background render, so that the screen does not wait.
  const player = useDeferredValue(usePlayer() ?? null, null);
  const reducedMotion = useReducedMotion();
  return (
    <View accessible role="img" aria-label={label} style={{ width: '100%', height }}>
      {player && <player.FigurePlayer figureId={figureId} playing={!paused && !reducedMotion} />}
    </View>
  );
}
