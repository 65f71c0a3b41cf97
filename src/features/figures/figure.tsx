import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { loadOnDemand } from '../../ui/load-on-demand';
import { FigureCanvas } from './figure-canvas';

const { useModule: useStills } = loadOnDemand(() => import('../../catalogue/stills'));

interface Props {
  figureId: string;
  size: number;
}

/** A square still, for a `well` background. Screen readers skip it: the name beside it says all. */
export function Figure({ figureId, size }: Props): ReactElement {
  const still = useStills()?.findStill(figureId) ?? null;
  // The picture follows in a background render, so that no screen or keystroke waits for it.
  const drawn = useDeferredValue(still, null);
  return (
    <View aria-hidden style={{ width: size, height: size, opacity: drawn === still ? 1 : 0 }}>
      {drawn && <FigureCanvas drawing={drawn} />}
    </View>
  );
}
