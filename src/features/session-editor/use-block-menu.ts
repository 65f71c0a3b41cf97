import Replace from 'lucide-react-native/icons/replace';
import Trash from 'lucide-react-native/icons/trash';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { movementName } from '../../domain/catalogue/movement-name';
import { neighbourOf } from '../../domain/catalogue/neighbours';
import { editBlocks, removeBlock, restoreBlock } from '../../domain/sessions/edit-blocks';
import { swapVariation } from '../../domain/sessions/swap-variation';
import type { Block, Session } from '../../domain/sessions/types';
import type { MenuEntries } from '../../ui/sheets/menu-items';
import { useSheets } from '../../ui/sheets/sheets';
import { useCatalogue, useServices } from '../app-state/hooks';
import { useExercisePicker } from '../exercise-picker/use-exercise-picker';
import { arrangingMenu } from '../routines/arranging-menu';
import type { SessionCommands } from './editor-context';
import { useBlockSettings, type RevealedMeasures } from './use-block-settings';
import { useReadHistoryBefore } from './use-read-history-before';
import { useUndoableRemoval } from './use-undoable-removal';

export function useBlockMenu(
  session: Session,
  edit: SessionCommands['edit'],
  revealed: RevealedMeasures,
): (blockId: string) => void {
  const { blocks } = session;
  const { newId } = useServices();
  const catalogue = useCatalogue();
  const sheets = useSheets();
  const pickExercises = useExercisePicker();
  const readHistoryBefore = useReadHistoryBefore();
  const settingsOf = useBlockSettings(edit, revealed);
  const remove = useUndoableRemoval(edit);

  async function swap(block: Block, variationId: string | undefined): Promise<void> {
    const history = variationId && (await readHistoryBefore(session, variationId));
    if (history) await edit(swapVariation(block.id, { variationId, history }, catalogue, newId));
  }

  function swapsOf(block: Block): MenuEntries {
    const step = (towards: -1 | 1) => {
      const neighbour = neighbourOf(block.variationId, towards, catalogue);
      return (
        neighbour && {
          detail: movementName(neighbour),
          onPress: () => swap(block, neighbour.variation.id),
        }
      );
    };
    const [easier, harder] = [step(-1), step(1)];
    return [
      easier && { ...easier, label: 'Easier', icon: TrendingDown },
      harder && { ...harder, label: 'Harder', icon: TrendingUp },
      {
        label: 'Replace',
        icon: Replace,
        onPress: async () =>
          swap(block, (await pickExercises({ title: 'Replace exercise', multiple: false }))[0]),
      },
    ];
  }

  return (blockId) => {
    const block = blocks.find(({ id }) => id === blockId);
    if (!block) return;
    const title = movementName(catalogue.movement(block.variationId));
    const onRemove = () => remove(title, removeBlock(blockId), restoreBlock(blocks, blockId));
    sheets.menu({
      title,
      items: [
        ...settingsOf(block),
        ...swapsOf(block),
        ...arrangingMenu(blocks, block, (apply) => edit(editBlocks(apply)), newId),
        { label: 'Remove exercise', icon: Trash, danger: true, onPress: onRemove },
      ],
    });
  };
}
