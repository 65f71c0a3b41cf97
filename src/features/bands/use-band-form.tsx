import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { saveBand } from '../../actions/preferences';
import { LIMITS } from '../../domain/limits';
import { BAND_COLOURS, type Band } from '../../domain/settings/types';
import { readQuantity, weightQuantity, writeQuantity } from '../../domain/units/quantities';
import { capitalise } from '../../domain/words';
import { Button } from '../../ui/button';
import { ChipChoice } from '../../ui/choices';
import { Labelled } from '../../ui/labelled';
import { useSheets } from '../../ui/sheets/sheets';
import { useFormat, useServices } from '../app-state/hooks';
import { useRun } from '../app-state/use-run';
import { FormField, NumberFormField } from '../fields/form-fields';
import { nameRule } from '../fields/rules';
import { BandSwatch } from './band-swatch';

const COLOUR_OPTIONS = BAND_COLOURS.map((value) => ({
  value,
  label: capitalise(value),
  leading: <BandSwatch colour={value} size={14} />,
}));

/** Edits the band, or adds one. It resolves to the band once that is saved. */
export function useBandForm(): (band?: Band) => Promise<Band | null> {
  const sheets = useSheets();
  const { newId } = useServices();
  return (band) => {
    const id = band?.id ?? newId();
    return sheets.form({
      title: band ? 'Edit band' : 'New band',
      render: (answer) => <BandForm id={id} band={band} onSaved={answer} />,
    });
  };
}

interface BandFormProps {
  id: string;
  band: Band | undefined;
  onSaved: (band: Band) => void;
}

function BandForm({ id, band, onSaved }: BandFormProps): ReactNode {
  const run = useRun();
  const format = useFormat();
  const quantity = weightQuantity({ min: 1, max: -LIMITS.weightKg.min }, format.unit);
  const { control, handleSubmit } = useForm({
    defaultValues: {
      name: band?.name ?? '',
      colour: band?.colour ?? 'red',
      assistance: writeQuantity(band?.assistanceKg ?? null, quantity, format),
    },
  });
  const { value: colour, onChange: setColour } = useController({ control, name: 'colour' }).field;

  const save = handleSubmit(async ({ name, assistance }) => {
    const assistanceKg = readQuantity(assistance, quantity, format).value ?? 0;
    const saved = { id, name: name.trim(), colour, assistanceKg };
    if ((await run(saveBand, saved)).ok) onSaved(saved);
  });

  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Name"
        placeholder="Such as Thin red"
        rule={nameRule}
      />
      <Labelled label="Colour">
        <ChipChoice label="Colour" options={COLOUR_OPTIONS} value={colour} onChange={setColour} />
      </Labelled>
      <NumberFormField
        control={control}
        name="assistance"
        label={`Assistance (${format.unit})`}
        hint="A rough figure is enough, such as the middle of the range on its label."
        quantity={quantity}
        required
      />
      <Button label="Save" kind="primary" onPress={save} />
    </>
  );
}
