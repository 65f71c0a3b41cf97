import { memo, useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { Exercise } from '../../domain/catalogue/types';
import { mainMeasure, otherMeasure } from '../../domain/sessions/sets';
import type { SetEntry } from '../../domain/sessions/types';
import { Checkbox } from '../../ui/checkbox';
import { Row } from '../../ui/layout';
import { ErrorText } from '../../ui/notice';
import { useReveal, type ViewHandle } from '../../ui/scroll';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { AmountField } from './amount-field';
import { columns } from './columns';
import { useIsDone } from './edited-session';
import { useEditor } from './editor-context';
import { SetExtras } from './set-extras';
import { SetLead, type SetLabels } from './set-lead';
import { WeightField } from './weight-field';

/** Enough of what is above a row to show the name of its exercise, in an ordinary block. */
const HEADROOM = 190;

interface SetRowProps extends SetLabels {
  set: SetEntry;
  exercise: Exercise;
  isNext: boolean;
  showsBothMeasures: boolean;
  cramped: boolean;
}

export const SetRow = memo(function SetRow({
  set,
  exercise,
  isNext,
  showsBothMeasures,
  cramped,
  ...labels
}: SetRowProps): ReactNode {
  const { toggleSet, focusWeight } = useEditor();
  const [error, setError] = useState<string>();
  const refused = useRef(false);
  const onError = useCallback((message: string | undefined) => {
    refused.current = message !== undefined;
    setError(message);
  }, []);
  const row = useRef<ViewHandle>(null);
  const reveal = useReveal();
  useEffect(() => {
    if (isNext) reveal(row.current, HEADROOM);
  }, [isNext, reveal]);

  async function toggle(done: boolean): Promise<void> {
    Keyboard.dismiss();
    focusWeight(null);
    // A refused number has given way to the one before it, which must be seen before it is logged.
    const waits = refused.current && !done;
    refused.current = false;
    if (!waits) setError(await toggleSet({ ...set, done }));
  }

  const main = mainMeasure(exercise);
  const other = otherMeasure(exercise);
  const field = { set, name: labels.name, onError };
  const lead = <SetLead {...labels} setId={set.id} cramped={cramped} />;
  return (
    <View ref={row} collapsable={false} style={styles.row}>
      {cramped && lead}
      <View style={columns.line}>
        {!cramped && lead}
        <WeightField {...field} usesBodyWeight={exercise.usesBodyWeight} wide={cramped} />
        {set.sides ? (
          <Text variant="caption" tone="muted" centred style={columns.amount}>
            Weaker side: {set[main] ?? '–'}
          </Text>
        ) : (
          <AmountField {...field} measure={main} />
        )}
        <DoneBox setId={set.id} label={`${labels.name} done`} inviting={isNext} onToggle={toggle} />
      </View>
      {set.sides && (
        <>
          <FurtherLine label="Left">
            <AmountField {...field} measure={main} side="left" />
          </FurtherLine>
          <FurtherLine label="Right">
            <AmountField {...field} measure={main} side="right" />
          </FurtherLine>
        </>
      )}
      {showsBothMeasures && (
        <FurtherLine label={other === 'reps' ? 'Reps' : 'Seconds held'}>
          <AmountField {...field} measure={other} />
        </FurtherLine>
      )}
      {(set.band ?? set.rpe) !== undefined && (
        <Row wrap gap="xs" style={styles.under}>
          <SetExtras set={set} />
        </Row>
      )}
      {!!error && (
        <View style={styles.under}>
          <ErrorText>{error}</ErrorText>
        </View>
      )}
    </View>
  );
});

interface DoneBoxProps {
  setId: string;
  label: string;
  inviting: boolean;
  onToggle: (done: boolean) => unknown;
}

function DoneBox({ setId, inviting, label, onToggle }: DoneBoxProps): ReactNode {
  const done = useIsDone(useEditor().source, setId);
  return (
    <Checkbox
      label={label}
      checked={done}
      inviting={inviting && !done}
      onToggle={() => onToggle(done)}
    />
  );
}

function FurtherLine({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View style={columns.line}>
      <Text aria-hidden variant="caption" tone="muted" style={styles.lineLabel}>
        {label}
      </Text>
      {children}
      <View style={columns.done} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs },
  under: { paddingHorizontal: 6, paddingBottom: space.xs },
  lineLabel: { flex: 1, textAlign: 'right', paddingRight: space.sm },
});
