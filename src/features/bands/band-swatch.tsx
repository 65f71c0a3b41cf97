import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { BandColour } from '../../domain/settings/types';
import { swatches } from '../../ui/colours';
import { useTheme } from '../../ui/theme';

export function BandSwatch({
  colour,
  size = 20,
}: {
  colour: BandColour;
  size?: number;
}): ReactNode {
  const { outline } = useTheme().colours;
  const disc = { width: size, height: size, borderRadius: size, borderWidth: 1 };
  return <View style={[disc, { borderColor: outline, backgroundColor: swatches[colour] }]} />;
}
