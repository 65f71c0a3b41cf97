import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Drawing } from '../../domain/figures/drawing';
import { useTheme } from '../../ui/theme';
import { inkFor } from './inks';

/** Fits a drawing into its parent, centred. */
export const FigureCanvas = memo(function FigureCanvas({
  drawing,
}: {
  drawing: Drawing;
}): ReactElement {
  const { colours } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={drawing.viewBox.join(' ')}>
      {drawing.shapes.map(({ paint, path }, index) => (
        <Path key={index} d={path} {...inkFor(paint, colours, drawing.zoom)} />
      ))}
    </Svg>
  );
});
