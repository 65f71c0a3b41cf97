import type { EntryIds } from '../../actions/exercises/own-entries';
import { planRemoval, removeEntry } from '../../actions/exercises/remove-entry';
import { useSheets } from '../../ui/sheets/sheets';
import { useOnceAtATime } from '../app-state/use-once-at-a-time';
import { useRun } from '../app-state/use-run';
import { useAppNavigation, type Routes } from '../navigation/routes';

/** Their unsaved drafts may refer to it, and the database knows nothing of those. */
const DRAFTING_SCREENS: readonly (keyof Routes)[] = ['EditSession', 'RoutineEditor', 'SkillEditor'];

const ARCHIVING =
  'so it is archived instead of deleted. It leaves the lists and keeps its records, and you can bring it back from Archived in Exercises.';

/** Asks, and then deletes or archives an exercise or a variation. */
export function useRemoval(
  ids: EntryIds,
  name: string,
  onRemoved: () => void,
): () => Promise<void> {
  const navigation = useAppNavigation();
  const run = useRun('Nothing was deleted');
  const sheets = useSheets();

  return useOnceAtATime(async () => {
    const planned = await run(planRemoval, ids);
    if (!planned.ok) return;
    const { routes } = navigation.getState();
    const drafting = routes.some((route) => DRAFTING_SCREENS.includes(route.name));
    const removal = drafting ? 'archive' : planned.value;
    const reason =
      planned.value === 'archive'
        ? 'A workout, routine or skill uses it'
        : 'What you are still editing may use it';
    const parts = ids.variationId ? 'pinned note' : 'variations, notes and photo';
    const confirmed = await sheets.confirm(
      removal === 'archive'
        ? { title: `Archive ${name}?`, message: `${reason}, ${ARCHIVING}`, confirmLabel: 'Archive' }
        : {
            title: `Delete ${name}?`,
            message: `No workout, routine or skill uses it. This deletes it for good, with its ${parts}.`,
            confirmLabel: 'Delete',
          },
    );
    if (confirmed && (await run(removeEntry, ids, removal)).ok) onRemoved();
  });
}
