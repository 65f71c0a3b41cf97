import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { editSet, EMPTY_SET_MESSAGE, withSides } from '../../domain/sessions/edit-sets';
import { canBeDone, type Measure } from '../../domain/sessions/sets';
import type { SetEntry, Sides } from '../../domain/sessions/types';
import { HOLD_SECONDS, REPS, stepQuantity } from '../../domain/units/quantities';
import { Text } from '../../ui/text';
import { Input } from '../../ui/text-field';
import { themedStyles } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useNumberDraft } from '../fields/use-number-draft';
import { columns, LARGEST_NUMBER_SCALE } from './columns';
import { useEditor } from './editor-context';

const MEASURES = {
  reps: { quantity: REPS, noun: 'reps', less: 'One rep fewer', more: 'One rep more' },
  holdSec: {
    quantity: HOLD_SECONDS,
    noun: 'hold',
    less: 'One second less',
    more: 'One second more',
  },
};

interface AmountFieldProps {
  set: SetEntry;
  name: string;
  measure: Measure;
  side?: keyof Sides;
  onError: (message: string | undefined) => void;
}

/** A set's reps or seconds, with − and + until the set is done. */
export const AmountField = memo(function AmountField({
  set,
  name,
  measure,
  side,
  onError,
}: AmountFieldProps): ReactNode {
  const styles = useStyles();
  const { edit, focusWeight } = useEditor();
  const { quantity, noun, less, more } = MEASURES[measure];
  const owner = side ? `${name} ${side}` : name;

  const amountOf = (of: SetEntry): number | null =>
    side && of.sides ? of.sides[side] : of[measure];
  const withAmount = (of: SetEntry, amount: number | null): SetEntry =>
    side && of.sides
      ? withSides(of, measure, { ...of.sides, [side]: amount })
      : { ...of, [measure]: amount };

  const draft = useNumberDraft({
    quantity,
    onError,
    value: amountOf(set),
    emptyError: set.done && !canBeDone(withAmount(set, null)) ? EMPTY_SET_MESSAGE : undefined,
    onChange: (amount) => edit(editSet(set.id, (stored) => withAmount(stored, amount))),
  });

  const stepper = (steps: 1 | -1): ReactNode =>
    !set.done && (
      <Touchable
        aria-label={`${steps > 0 ? more : less}, ${owner.toLowerCase()}`}
        tapKind="step"
        style={styles.stepper}
        onPress={() => {
          draft.drop();
          return edit(
            editSet(set.id, (stored) =>
              withAmount(stored, stepQuantity(amountOf(stored), quantity, steps)),
            ),
          );
        }}
      >
        <Text tone="muted" allowFontScaling={false} style={styles.sign}>
          {steps > 0 ? '+' : '−'}
        </Text>
      </Touchable>
    );

  return (
    <View style={[styles.field, columns.amount, set.done && columns.bare]}>
      {stepper(-1)}
      <Input
        {...draft.inputProps}
        aria-label={`${owner} ${noun}`}
        placeholder="0"
        maxFontSizeMultiplier={LARGEST_NUMBER_SCALE}
        onFocus={() => focusWeight(null)}
        style={[columns.number, columns.bare]}
      />
      {stepper(1)}
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  field: { flexDirection: 'row', borderRadius: radius.field, backgroundColor: colours.field },
  stepper: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.field },
  sign: { fontSize: 22, lineHeight: 26 },
}));
