import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { standingBest } from '../../domain/history/unsaved';
import { describePlace } from '../../domain/sessions/next-set';
import { findSet } from '../../domain/sessions/sets';
import type { ActiveSession, HoldRun } from '../../domain/sessions/types';
import { cueAt, holdSecond, type HoldMarks } from '../../domain/timers/hold';
import { factLine } from '../../domain/words';
import { useAnnouncement } from '../../ui/announce';
import { Button } from '../../ui/button';
import { Page } from '../../ui/page';
import { Pinned, Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useCatalogue, useServices, useSettings } from '../app-state/hooks';
import { useNow } from '../app-state/use-now';
import { useHistoriesBefore } from './use-histories-before';
import { useStopHold } from './use-stop-hold';

interface HoldViewProps {
  session: ActiveSession;
  run: HoldRun;
  onCancel: () => void;
}

function useBeeps(second: number, marks: HoldMarks): void {
  const { beeper } = useServices();
  useEffect(() => {
    beeper.prepare();
    return () => beeper.release();
  }, [beeper]);

  const sound = useEffectEvent((at: number) => {
    const cue = cueAt(at, marks);
    if (cue) beeper.play(cue);
  });
  useEffect(() => sound(second), [second]);
}

function stageOf(second: number, run: HoldRun, { targetSec, bestSec }: HoldMarks) {
  if (second < 0)
    return { call: run.side === 'right' ? 'Switch sides' : 'Get ready', tone: 'muted' } as const;
  if (bestSec !== null && second > bestSec)
    return { call: 'Past your best', tone: 'record' } as const;
  if (targetSec !== null && second >= targetSec)
    return { call: 'Target reached', tone: 'accentInk' } as const;
  return { call: 'Hold', tone: 'text' } as const;
}

export function HoldView({ session, run, onCancel }: HoldViewProps): ReactNode {
  const catalogue = useCatalogue();
  const settings = useSettings();
  const histories = useHistoriesBefore(session).data;
  const { width, height } = useWindowDimensions();
  const stop = useStopHold();
  const second = holdSecond(run, useNow(run.startsAt));

  const placed = findSet(session, run.setId);
  const best =
    placed &&
    histories &&
    standingBest(placed, session, histories, catalogue.movement(placed.block.variationId));
  const marks = {
    targetSec: run.targetSec,
    bestSec: best?.value ?? null,
    everySec: settings.holdBeepEverySec,
  };
  const { call, tone } = stageOf(second, run, marks);
  useBeeps(second, marks);
  useAnnouncement(call);

  const place = factLine(
    placed && describePlace(placed, catalogue),
    run.side && `${run.side} side`,
  );
  const aims = factLine(
    marks.targetSec !== null && `Target ${marks.targetSec} s`,
    marks.bestSec !== null && `Best ${marks.bestSec} s`,
    run.leftSec !== null && `Left ${run.leftSec} s`,
  );
  const count = String(Math.abs(second));
  const fontSize = Math.min((width * 1.4) / Math.max(2, count.length), height * 0.4);
  return (
    <Page style={styles.page}>
      <Pinned>
        <Button
          label="Cancel"
          icon={X}
          kind="quiet"
          tone="text"
          style={styles.cancel}
          onPress={onCancel}
        />
        <Touchable
          aria-label="Stop the hold"
          accessibilityHint={factLine(place, aims)}
          onPress={stop}
          style={styles.stage}
        >
          <Text variant="strong" tone="muted" centred>
            {place}
          </Text>
          <Text variant="display" tone={tone} centred role="status">
            {call}
          </Text>
          <Text
            role="timer"
            variant="display"
            tone={tone}
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * 1.1, flexShrink: 0 }}
          >
            {count}
          </Text>
          <Text variant="title" centred>
            {aims}
          </Text>
          <Text tone="muted" centred>
            {second < 0 ? 'The count starts at the high beep.' : 'Tap anywhere to stop.'}
          </Text>
        </Touchable>
      </Pinned>
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { maxWidth: '100%' },
  cancel: { alignSelf: 'flex-start', marginTop: 6 },
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
});
