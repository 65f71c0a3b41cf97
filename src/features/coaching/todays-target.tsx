import Check from 'lucide-react-native/icons/check';
import TargetIcon from 'lucide-react-native/icons/target';
import { memo, useMemo, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import {
  applyTarget,
  statusOf,
  type TargetStatus,
} from '../../domain/coaching/target/apply-target';
import { describeTarget } from '../../domain/coaching/target/describe-target';
import { todaysTarget, type Occasion } from '../../domain/coaching/target/todays-target';
import type { Target } from '../../domain/coaching/target/types';
import type { VariationHistory } from '../../domain/history/types';
import type { Block } from '../../domain/sessions/types';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { radius, space, TOUCH_TARGET } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useFormat, useServices } from '../app-state/hooks';
import { useEditor } from '../session-editor/editor-context';

interface TodaysTargetProps {
  block: Block;
  /** The variation's history before this workout. */
  history: VariationHistory | undefined;
  /** Which of the workout's blocks of this variation it is, from 0. */
  occurrence: number;
  occasion: Occasion;
}

/** It shows only for a variation that has been trained. */
export function TodaysTarget({
  block,
  history,
  occurrence,
  occasion,
}: TodaysTargetProps): ReactNode {
  const { id, variationId, targets, routineItemId, sets } = block;
  const format = useFormat();
  const target = useMemo(
    () => todaysTarget({ variationId, targets, routineItemId }, history, occurrence, occasion),
    [variationId, targets, routineItemId, history, occurrence, occasion],
  );
  if (!target) return null;
  const words = describeTarget(target, occasion.catalogue.movement(variationId).exercise, format);
  return <TargetLine blockId={id} target={target} words={words} status={statusOf(target, sets)} />;
}

const SPOKEN: Record<TargetStatus, string> = {
  offered: 'Use today’s target',
  accepted: 'Today’s target, in use',
  met: 'Today’s target, met',
  missed: 'Today’s target',
};

interface TargetLineProps {
  blockId: string;
  target: Target;
  words: string;
  status: TargetStatus;
}

/** Every status has the same words in the same room, so the rows below never move. */
const TargetLine = memo(function TargetLine(props: TargetLineProps): ReactNode {
  const { blockId, target, words, status } = props;
  const styles = useStyles();
  const { edit } = useEditor();
  const { newId } = useServices();
  const offered = status === 'offered';
  const label = `${SPOKEN[status]}: ${words}. ${target.reason}`;
  const content = (
    <>
      <Icon shape={TargetIcon} tone={offered ? 'accentInk' : 'muted'} size={16} />
      <Stack grow>
        <Text variant="label">Target: {words}</Text>
        <Text variant="caption" tone="muted">
          {target.reason}
        </Text>
      </Stack>
      <View style={styles.slot}>
        <Text variant="label" tone="accentInk" style={!offered && styles.unseen}>
          Use
        </Text>
        {(status === 'accepted' || status === 'met') && (
          <View style={styles.mark}>
            <Icon shape={Check} tone={status === 'met' ? 'accentInk' : 'muted'} size={18} />
          </View>
        )}
      </View>
    </>
  );
  return offered ? (
    <Touchable
      aria-label={label}
      style={styles.line}
      onPress={() => {
        Keyboard.dismiss();
        return edit(applyTarget(blockId, target, newId));
      }}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="note" aria-label={label} style={styles.line}>
      {content}
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colours.line,
  },
  slot: { alignItems: 'center', justifyContent: 'center' },
  unseen: { opacity: 0 },
  mark: { position: 'absolute' },
}));
