import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { PlacedStep } from '../../domain/catalogue/catalogue';
import type { LogEntry } from '../../domain/history/types';
import { allSets } from '../../domain/sessions/sets';
import type { Block } from '../../domain/sessions/types';
import { describeLiveAttempt } from '../../domain/skills/live-attempt';
import { Icon } from '../../ui/icon';
import { Row, useTextScale } from '../../ui/layout';
import { Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { CONTENT_WIDTH, space, typeScale } from '../../ui/tokens';
import { useAppState, useCatalogue, useFormat } from '../app-state/hooks';

interface StepProgressProps {
  placed: PlacedStep;
  bodyWeightKg: number | null;
  previous: LogEntry | undefined;
}

/** The screen width on which the longest wording takes two lines of ordinary text. */
const ROOMY_WIDTH = 360;

/** How near a live block is to mastering a skill's current step. */
export function StepProgress({ block, ...props }: StepProgressProps & { block: Block }): ReactNode {
  // A variation can be in the workout twice, and mastery pools its sets.
  const blocks = useAppState(
    useShallow(({ activeSession }) =>
      (activeSession?.blocks ?? [block]).filter((one) => one.variationId === block.variationId),
    ),
  );
  // The tick that changes them is painted first.
  return <Nearness {...props} blocks={useDeferredValue(blocks)} />;
}

const Nearness = memo(function Nearness({
  placed,
  blocks,
  bodyWeightKg,
  previous,
}: StepProgressProps & { blocks: Block[] }): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const fontScale = useTextScale();
  const sets = allSets({ blocks }).filter(({ done }) => done);
  const { met, lines } = describeLiveAttempt(
    { today: { sets, bodyWeightKg, endedAt: null }, previous },
    placed,
    useCatalogue().movement(placed.step.variationId),
    useFormat(),
  );

  const room = Math.max(
    2,
    Math.ceil((2 * ROOMY_WIDTH * fontScale) / Math.min(width, CONTENT_WIDTH)),
  );
  const height = Math.ceil(room * typeScale.caption.lineHeight * fontScale) + 2 * space.sm;
  const tone = met ? 'accentInk' : 'muted';
  return (
    <Row style={[styles.lines, { height }]}>
      <Icon shape={met ? CircleCheck : Flag} tone={tone} size={16} />
      <Text variant="caption" tone={tone} numberOfLines={room}>
        {lines.join('\n')}
      </Text>
    </Row>
  );
});

const useStyles = themedStyles((colours) => ({
  lines: {
    marginTop: -6,
    marginHorizontal: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colours.line,
  },
}));
