import { useDeferredValue, type ReactNode } from 'react';
import { giveSessionBodyWeight } from '../../actions/body-weight';
import type { JudgedSession } from '../../data/history/live-queries';
import { bestRecords } from '../../domain/records/headline';
import { runsOf } from '../../domain/sessions/groups';
import { totalsOf } from '../../domain/sessions/totals';
import { bodyWeightQuantity } from '../../domain/units/quantities';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { useCatalogue, useFormat } from '../app-state/hooks';
import { useRun } from '../app-state/use-run';
import { useNumberPrompt } from '../fields/use-number-prompt';
import { RecordRows } from '../records/record-rows';
import { useSaveAsRoutine } from '../routines/use-save-as-routine';
import { BlockGroup } from '../session-editor/block-group';
import { LoggedBlock } from './logged-block';

/** A finished workout's records and sets, with `children` between them. */
export function SessionResults({
  session,
  records,
  children,
}: JudgedSession & { children?: ReactNode }): ReactNode {
  const format = useFormat();
  const run = useRun();
  const saveAsRoutine = useSaveAsRoutine();
  const askNumber = useNumberPrompt();
  const { lacksBodyWeight } = totalsOf(session, useCatalogue(), format.unit);

  // The sets come last on the screen, and follow the rest in a background render.
  const listed = useDeferredValue(session.blocks, []);

  async function askForBodyWeight(): Promise<void> {
    const label = `Body weight (${format.unit})`;
    const weightKg = await askNumber({
      title: 'Your body weight',
      label,
      quantity: bodyWeightQuantity(format.unit),
      value: null,
    });
    if (weightKg !== null) await run(giveSessionBodyWeight, session.id, weightKg);
  }

  return (
    <>
      {lacksBodyWeight && (
        <Notice
          message="This workout has no body weight, so its volume counts added weight only and bodyweight exercises get no estimated one-rep max."
          action={{ label: 'Add body weight', onPress: askForBodyWeight }}
        />
      )}
      {records.length > 0 && (
        <Section title="Records">
          <RecordRows records={bestRecords(records)} />
        </Section>
      )}
      {children}
      <Section
        title="Exercises"
        action={{ label: 'Save as routine', onPress: () => saveAsRoutine(session) }}
      >
        {runsOf(listed).map((blocks) => (
          <BlockGroup key={blocks[0]?.id} size={blocks.length}>
            {blocks.map((block) => (
              <LoggedBlock key={block.id} block={block} records={records} />
            ))}
          </BlockGroup>
        ))}
      </Section>
    </>
  );
}
