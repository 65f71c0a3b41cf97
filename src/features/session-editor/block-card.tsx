import Plus from 'lucide-react-native/icons/plus';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { movementName, variationLabel } from '../../domain/catalogue/movement-name';
import type { LogEntry, VariationHistory } from '../../domain/history/types';
import { abbreviateRecord, describeRecord } from '../../domain/records/describe-record';
import type { PersonalRecord } from '../../domain/records/types';
import {
  abbreviateSet,
  describeRest,
  describeTargets,
  setMark,
  setName,
} from '../../domain/sessions/describe-set';
import { addSet } from '../../domain/sessions/edit-sets';
import { matchPrevious, previousSets } from '../../domain/sessions/previous';
import { hasOtherMeasure } from '../../domain/sessions/sets';
import type { Block } from '../../domain/sessions/types';
import { factLine, unbroken } from '../../domain/words';
import { Button } from '../../ui/button';
import { useReveal, type ViewHandle } from '../../ui/scroll';
import { themedStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { useCatalogue, useFormat, useServices } from '../app-state/hooks';
import { TodaysTarget } from '../coaching/todays-target';
import { StepProgress } from '../skills/step-progress';
import { BlockHeading } from './block-heading';
import { ColumnHeadings } from './columns';
import { useEditor } from './editor-context';
import { SetRow } from './set-row';
import type { Advice } from './use-advice';

interface BlockCardProps {
  block: Block;
  history: VariationHistory | undefined;
  previous: LogEntry | undefined;
  occurrence: number;
  /** Undefined rather than empty, so that a block without records is spared a render. */
  records: readonly PersonalRecord[] | undefined;
  nextSetId: string | undefined;
  revealsOtherMeasure: boolean;
  /** It was not there when the screen opened. */
  isNew: boolean;
  advice: Advice | null;
  cramped: boolean;
}

export const BlockCard = memo(function BlockCard(props: BlockCardProps): ReactNode {
  const { block, previous, occurrence, records, advice, nextSetId, isNew, cramped } = props;
  const { id, sets, targets, restSec } = block;
  const styles = useStyles();
  const format = useFormat();
  const movement = useCatalogue().movement(block.variationId);
  const { exercise } = movement;
  const step = advice && advice.currentSteps.get(block.variationId);
  const hasTimeButton = advice !== null && exercise.type === 'hold';
  const lastTime = matchPrevious(sets, previousSets(previous, occurrence));

  // Once shown, the second field stays, also while it is emptied to be typed in again.
  const [showsBothMeasures, setShowsBothMeasures] = useState(false);
  if (!showsBothMeasures && (props.revealsOtherMeasure || hasOtherMeasure(sets, exercise))) {
    setShowsBothMeasures(true);
  }

  const card = useRef<ViewHandle>(null);
  const reveal = useReveal();
  useEffect(() => {
    if (isNew) reveal(card.current);
  }, [isNew, reveal]);

  return (
    <View ref={card} role="group" aria-label={movementName(movement)} style={styles.card}>
      <BlockHeading
        blockId={id}
        movement={movement}
        detail={factLine(
          variationLabel(movement.variation),
          targets && unbroken(describeTargets(targets)),
          !hasTimeButton && restSec !== null && unbroken(describeRest(restSec)),
        )}
        note={block.note}
        hasOpenSets={sets.some((set) => !set.done)}
        cramped={cramped}
      />
      {advice && (
        <TodaysTarget
          block={block}
          history={props.history}
          occurrence={occurrence}
          occasion={advice.occasion}
        />
      )}
      <ColumnHeadings movement={movement} cramped={cramped} />
      {sets.map((set, index) => {
        const record = records?.find(({ setEntryId }) => setEntryId === set.id);
        const last = lastTime[index];
        return (
          <SetRow
            key={set.id}
            set={set}
            exercise={exercise}
            name={setName(sets, index)}
            mark={setMark(sets, index)}
            previous={last && abbreviateSet(last, exercise, format)}
            recordBadge={record && abbreviateRecord(record)}
            recordSentence={record && describeRecord(record, movement, format).sentence}
            isNext={set.id === nextSetId}
            showsBothMeasures={showsBothMeasures}
            cramped={cramped}
          />
        );
      })}
      <AddSetButton blockId={id} />
      {step && (
        <StepProgress
          placed={step}
          block={block}
          bodyWeightKg={advice.occasion.bodyWeightKg}
          previous={previous}
        />
      )}
    </View>
  );
});

const AddSetButton = memo(function AddSetButton({ blockId }: { blockId: string }): ReactNode {
  const { edit } = useEditor();
  const { newId } = useServices();
  return (
    <Button
      label="Add set"
      icon={Plus}
      kind="quiet"
      small
      onPress={() => edit(addSet(blockId, newId()))}
    />
  );
});

const useStyles = themedStyles((colours) => ({
  card: {
    gap: 6,
    paddingHorizontal: 6,
    paddingTop: space.md,
    borderRadius: radius.card,
    backgroundColor: colours.card,
  },
}));
