import { memo, useRef, type ReactNode } from 'react';
import { editSet, withWeight } from '../../domain/sessions/edit-sets';
import type { SetEntry } from '../../domain/sessions/types';
import { flipSign, setWeightQuantity, stepQuantity } from '../../domain/units/quantities';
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
  const quantity = setWeightQuantity(useFormat().unit, usesBodyWeight);
  const draft = useNumberDraft({
    quantity,
    onError,
    value: set.weightKg,
    onChange(weightKg) {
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
    void edit(
      editSet(set.id, (stored) =>
        withWeight(stored, stepQuantity(stored.weightKg, quantity, steps)),
      ),
    );
  });
  const flip = useStableCallback(() => {
    const flipped = flipSign(draft.text);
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
        focusWeight({ step, flipSign: usesBodyWeight ? flip : null });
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
