import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { layOutPath, type Stretch } from '../../../domain/skills/path/path-layout';
import type { PathNode } from '../../../domain/skills/path/path-to';
import { useTheme } from '../../../ui/theme';
import { CONTENT_WIDTH, space } from '../../../ui/tokens';
import { MapNode, nodeSizeAt } from './map-node';

function curve({ from, to }: Stretch): string {
  const middle = (from.y + to.y) / 2;
  return `M${from.x} ${from.y}C${from.x} ${middle} ${to.x} ${middle} ${to.x} ${to.y}`;
}

/** The goal at the top, joined to all that it rests on. A line from a skill that is done is lit. */
export function PathMap({ path }: { path: readonly PathNode[] }): ReactNode {
  const { colours } = useTheme();
  const window = useWindowDimensions();
  // The guess is right unless a notch narrows the page, so the first frame is the final one.
  const [width, setWidth] = useState(Math.min(window.width, CONTENT_WIDTH) - 2 * space.lg);
  const size = useMemo(() => nodeSizeAt(window.fontScale), [window.fontScale]);
  const { height, nodeWidth, nodes, stretches } = useMemo(
    () => layOutPath(path, { width, ...size }),
    [path, width, size],
  );
  const done = new Set(path.filter(({ state }) => state === 'done').map(({ id }) => id));

  return (
    // A covered screen reports no width.
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <Svg aria-hidden width={width} height={height}>
        {[false, true].map((lit) => (
          <Path
            key={String(lit)}
            d={stretches
              .filter(({ towards }) => done.has(towards) === lit)
              .map(curve)
              .join('')}
            fill="none"
            stroke={lit ? colours.accentInk : colours.outline}
            strokeWidth={lit ? 2.5 : 1.5}
          />
        ))}
      </Svg>
      {nodes.map((node) => (
        <MapNode
          key={node.id}
          node={node}
          frame={{ left: node.x, top: node.y, width: nodeWidth, height: size.nodeHeight }}
        />
      ))}
    </View>
  );
}
