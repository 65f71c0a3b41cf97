import Cable from 'lucide-react-native/icons/cable';
import Disc from 'lucide-react-native/icons/disc-2';
import Gauge from 'lucide-react-native/icons/gauge';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { loadingMethod } from '../../domain/catalogue/loading-method';
import { movementName } from '../../domain/catalogue/movement-name';
import { describeRecord } from '../../domain/records/describe-record';
import type { PersonalRecord } from '../../domain/records/types';
import { SET_KIND_NAMES, setName } from '../../domain/sessions/describe-set';
import {
  editSet,
  removeSet,
  restoreSet,
  withBand,
  withEffort,
} from '../../domain/sessions/edit-sets';
import { findSet } from '../../domain/sessions/sets';
import { SET_KINDS, type Session, type SetEntry } from '../../domain/sessions/types';
import { ChipChoice } from '../../ui/choices';
import { useSheets } from '../../ui/sheets/sheets';
import { useCatalogue, useFormat } from '../app-state/hooks';
import { useBandMenu } from '../bands/use-band-menu';
import type { SessionCommands } from './editor-context';
import { PlateGuide } from './plate-guide';
import { useUndoableRemoval } from './use-undoable-removal';

const EFFORTS = [5, 6, 6.5, 7, 7.5, 8, 8.5, 9, 9.5, 10];

export function useSetMenu(
  session: Session,
  edit: SessionCommands['edit'],
  records: readonly PersonalRecord[],
): (setId: string) => void {
  const catalogue = useCatalogue();
  const format = useFormat();
  const sheets = useSheets();
  const chooseBand = useBandMenu();
  const remove = useUndoableRemoval(edit);

  const chooseKind = (set: SetEntry): void =>
    sheets.menu({
      title: 'Set kind',
      items: SET_KINDS.map((kind) => ({
        label: SET_KIND_NAMES[kind],
        detail: kind === 'warmup' ? 'Stays out of records, mastery and totals' : undefined,
        selected: kind === set.kind,
        onPress: () => edit(editSet(set.id, (stored) => ({ ...stored, kind }))),
      })),
    });

  const chooseEffort = (set: SetEntry): void =>
    sheets.open({
      title: 'Effort (RPE)',
      detail: '10 is all you had, and 8 leaves two reps in reserve.',
      render: (close) => (
        <ChipChoice
          label="Effort"
          value={set.rpe}
          options={[
            { value: undefined, label: 'None' },
            ...EFFORTS.map((value) => ({ value, label: format.plain(value) })),
          ]}
          onChange={(rpe) => {
            close();
            return edit(editSet(set.id, (stored) => withEffort(stored, rpe)));
          }}
        />
      ),
    });

  return (setId) => {
    const placed = findSet(session, setId);
    if (!placed) return;
    const { block, set } = placed;
    const name = setName(block.sets, placed.index);
    const movement = catalogue.movement(block.variationId);
    const weightKg = set.weightKg ?? 0;
    const method = weightKg > 0 && loadingMethod(movement);
    const held = records.filter((record) => record.setEntryId === setId);
    sheets.menu({
      title: name,
      detail: [
        movementName(movement),
        ...held.map((record) => describeRecord(record, movement, format).sentence),
      ].join('\n'),
      items: [
        {
          label: 'Set kind',
          detail: SET_KIND_NAMES[set.kind],
          icon: Tag,
          onPress: () => chooseKind(set),
        },
        { label: 'Effort (RPE)', icon: Gauge, onPress: () => chooseEffort(set) },
        movement.exercise.usesBodyWeight && {
          label: 'Band',
          detail: set.band?.name,
          icon: Cable,
          onPress: () =>
            chooseBand(set.band, (band) =>
              edit(editSet(setId, (stored) => withBand(stored, band))),
            ),
        },
        method && {
          label: 'Plates',
          icon: Disc,
          onPress: () =>
            sheets.open({
              title: `Plates for ${format.weight(weightKg)}`,
              render: () => <PlateGuide weightKg={weightKg} method={method} />,
            }),
        },
        {
          label: 'Remove set',
          icon: Trash,
          danger: true,
          onPress: () => remove(name, removeSet(placed), restoreSet(placed)),
        },
      ],
    });
  };
}
