import { memo, useEffect, useRef, type ReactNode } from 'react';
import { copyWeightDown, editSet, withWeight } from '../../domain/sessions/edit-sets';
import type { SetEntry } from '../../domain/sessions/types';
import {
  flipSign,
  setWeightQuantity,
  stepQuantity,
  writeQuantity,
} from '../../domain/units/quantities';
import { useReveal } from '../../ui/scroll';
import { Input, type InputHandle } from '../../ui/text-field';
import { useFormat } from '../app-state/hooks';
import { useStableCallback } from '../app-state/use-stable-callback';
import { useNumberDraft } from '../fields/use-number-draft';
import { columns, LARGEST_NUMBER_SCALE } from './columns';
import { useEditor } from './editor-context';

interface WeightFieldProps {
  set: SetEntry;
  name: string;
  usesBodyWeight: boolean;
  wide: boolean;
  onError: (message: string | undefined) => void;
}

export const WeightField = memo(function WeightField({
  set,
  name,
  usesBodyWeight,
  wide,
  onError,
}: WeightFieldProps): ReactNode {
  const { edit, focusWeight } = useEditor();
  const reveal = useReveal();
  const input = useRef<InputHandle>(null);
  const atFocus = useRef(set);
  const format = useFormat();
  const quantity = setWeightQuantity(format.unit, usesBodyWeight);

  // Once the field is left it shows the stored weight, which a slow write has not yet changed.
  const unwrittenKg = useRef<number | null | undefined>(undefined);
  useEffect(() => {
    if (unwrittenKg.current === set.weightKg) unwrittenKg.current = undefined;
  }, [set.weightKg]);
  const draft = useNumberDraft({
    quantity,
    onError,
    value: set.weightKg,
    onChange(weightKg) {
      unwrittenKg.current = weightKg === set.weightKg ? undefined : weightKg;
      // Going back to the weight from before the edit, as after a refused one, brings its band back.
      const { band } =
        weightKg === atFocus.current.weightKg ? atFocus.current : { band: undefined };
      return edit(
        editSet(set.id, (stored) => ({ ...withWeight(stored, weightKg), ...(band && { band }) })),
      );
    },
  });

  const step = useStableCallback((steps: number) => {
    draft.drop();
    unwrittenKg.current = undefined;
    void edit(
      editSet(set.id, (stored) =>
        withWeight(stored, stepQuantity(stored.weightKg, quantity, steps)),
      ),
    );
  });
  const flip = useStableCallback(() => {
    const typedKg = unwrittenKg.current;
    const flipped = flipSign(
      typedKg === undefined ? draft.text : writeQuantity(typedKg, quantity, format),
    );
    draft.type(flipped);
    // A lone minus is waiting for its digits.
    if (flipped === '−') requestAnimationFrame(() => input.current?.focus());
  });

  return (
    <Input
      {...draft.inputProps}
      ref={input}
      aria-label={`${name} weight`}
      placeholder="–"
      selectTextOnFocus={draft.text !== '−'}
      maxFontSizeMultiplier={wide ? LARGEST_NUMBER_SCALE : 1}
      onFocus={() => {
        atFocus.current = set;
        focusWeight({
          step,
          copyToLaterSets: () => void edit(copyWeightDown(set.id)),
          flipSign: usesBodyWeight ? flip : null,
        });
        reveal(input.current);
      }}
      style={[
        columns.number,
        columns.weight,
        wide && columns.wideWeight,
        draft.text.length > 5 && columns.longNumber,
        set.done && columns.bare,
      ]}
    />
  );
});
