import type { ReactNode } from 'react';
import { unique } from '../../domain/collections';
import { formatClock } from '../../domain/format/durations';
import { REST_SECONDS } from '../../domain/units/quantities';
import { Button } from '../../ui/button';
import { ChipChoice } from '../../ui/choices';
import { useSettings } from '../app-state/hooks';
import { useNumberPrompt } from '../fields/use-number-prompt';

const USUAL_RESTS = [0, 30, 45, 60, 90, 120, 150, 180, 240, 300];

interface RestChoiceProps {
  /** Null follows the default. */
  restSec: number | null;
  onChoose: (restSec: number | null) => unknown;
}

export function RestChoice({ restSec, onChoose }: RestChoiceProps): ReactNode {
  const { defaultRestSec } = useSettings();
  const askNumber = useNumberPrompt();
  const lengths = unique([...USUAL_RESTS, restSec ?? 0]).sort((a, b) => a - b);

  async function chooseOther(): Promise<void> {
    const typed = await askNumber({
      title: 'Rest after each set',
      label: 'Rest (seconds)',
      quantity: REST_SECONDS,
      value: restSec ?? defaultRestSec,
    });
    if (typed !== null) onChoose(typed);
  }

  return (
    <>
      <ChipChoice
        label="Rest"
        value={restSec}
        onChange={onChoose}
        options={[
          { value: null, label: `Default (${formatClock(defaultRestSec)})` },
          ...lengths.map((value) => ({ value, label: value > 0 ? formatClock(value) : 'None' })),
        ]}
      />
      <Button label="Another length" small onPress={chooseOther} />
    </>
  );
}
