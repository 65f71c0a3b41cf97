import Cable from 'lucide-react-native/icons/cable';
import Columns from 'lucide-react-native/icons/columns-2';
import Flame from 'lucide-react-native/icons/flame';
import ListPlus from 'lucide-react-native/icons/list-plus';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Timer from 'lucide-react-native/icons/timer';
import { formatClock } from '../../domain/format/durations';
import { editBlock } from '../../domain/sessions/edit-blocks';
import {
  addWarmUp,
  editOpenSets,
  withBand,
  withoutSides,
  withSides,
} from '../../domain/sessions/edit-sets';
import { hasOtherMeasure, mainMeasure } from '../../domain/sessions/sets';
import type { Block, SetEntry } from '../../domain/sessions/types';
import type { MenuEntries } from '../../ui/sheets/menu-items';
import { useSheets } from '../../ui/sheets/sheets';
import { useCatalogue, useServices, useSettings } from '../app-state/hooks';
import { useBandMenu } from '../bands/use-band-menu';
import { BlockNotes } from './block-notes';
import type { SessionCommands } from './editor-context';
import { RestChoice } from './rest-choice';

/** The blocks whose menu has revealed the field that their exercise does not need. */
export interface RevealedMeasures {
  revealedIds: readonly string[];
  reveal: (blockId: string) => void;
}

/** The part of a block's menu that is about how its sets are done. */
export function useBlockSettings(
  edit: SessionCommands['edit'],
  { revealedIds, reveal }: RevealedMeasures,
): (block: Block) => MenuEntries {
  const { newId } = useServices();
  const { defaultRestSec } = useSettings();
  const catalogue = useCatalogue();
  const sheets = useSheets();
  const chooseBand = useBandMenu();

  const chooseRest = (block: Block): void =>
    sheets.open({
      title: 'Rest after each set',
      render: (close) => (
        <RestChoice
          restSec={block.restSec}
          onChoose={(restSec) => {
            close();
            return edit(editBlock(block.id, () => ({ restSec })));
          }}
        />
      ),
    });

  const openNotes = (block: Block): void =>
    sheets.open({
      title: 'Notes',
      render: (close) => <BlockNotes block={block} edit={edit} onDone={close} />,
    });

  return (block) => {
    const { exercise, variation } = catalogue.movement(block.variationId);
    const measure = mainMeasure(exercise);
    const restSec = block.restSec ?? defaultRestSec;
    const open = block.sets.find((set) => !set.done);
    const editOpen = (change: (set: SetEntry) => SetEntry) => edit(editOpenSets(block.id, change));
    const toggleSides = (set: SetEntry): SetEntry =>
      open?.sides
        ? withoutSides(set, measure)
        : withSides(set, measure, set.sides ?? { left: set[measure], right: set[measure] });
    return [
      {
        label: 'Rest',
        detail: restSec > 0 ? formatClock(restSec) : 'None',
        icon: Timer,
        onPress: () => chooseRest(block),
      },
      { label: 'Notes', icon: StickyNote, onPress: () => openNotes(block) },
      { label: 'Add warm-up', icon: Flame, onPress: () => edit(addWarmUp(block.id, newId())) },
      open &&
        exercise.usesBodyWeight && {
          label: 'Band',
          detail: open.band?.name,
          icon: Cable,
          onPress: () => chooseBand(open.band, (band) => editOpen((set) => withBand(set, band))),
        },
      open &&
        variation.perSide && {
          label: open.sides ? 'One number for both sides' : 'Left and right',
          icon: Columns,
          onPress: () => editOpen(toggleSides),
        },
      !revealedIds.includes(block.id) &&
        !hasOtherMeasure(block.sets, exercise) && {
          label: measure === 'reps' ? 'Show hold field' : 'Show reps field',
          icon: ListPlus,
          onPress: () => reveal(block.id),
        },
    ];
  };
}
