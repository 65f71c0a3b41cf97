import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { readRoutines } from '../../actions/routines/edit-routines';
import { importSteps, type ImportDestination } from '../../actions/routines/import-steps';
import { movementName } from '../../domain/catalogue/movement-name';
import type { Skill, SkillStep } from '../../domain/catalogue/types';
import { unique } from '../../domain/collections';
import { countOf, listOf } from '../../domain/words';
import { useSheets } from '../../ui/sheets/sheets';
import { useToast } from '../../ui/toasts';
import { useCatalogue } from '../app-state/hooks';
import { useOnceAtATime } from '../app-state/use-once-at-a-time';
import { useRun } from '../app-state/use-run';
import { useAppNavigation } from '../navigation/routes';

/** Asks which routine the steps go into, and appends them. */
export function useImportIntoRoutine(): (skill: Skill, steps: SkillStep[]) => Promise<void> {
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  const run = useRun();
  const sheets = useSheets();
  const toast = useToast();

  return useOnceAtATime(async (skill, steps) => {
    const routines = (await run(readRoutines)).value;
    if (!routines) return;
    const names = steps.map(({ variationId }) => movementName(catalogue.movement(variationId)));
    const detail = listOf(unique(names));

    async function importInto(destination: ImportDestination): Promise<void> {
      const routine = (await run(importSteps, steps, destination)).value;
      if (!routine) return;
      const open = () => navigation.push('RoutineEditor', { routineId: routine.id });
      toast({
        title: `Added to ${routine.name}`,
        detail,
        action: { label: 'Open', onPress: open },
      });
    }

    sheets.menu({
      title: 'Choose a routine',
      detail: `Adds ${detail}`,
      items: [
        ...routines.map(({ id, name, items }) => ({
          label: name,
          detail: countOf(items.length, 'exercise'),
          icon: ListChecks,
          onPress: () => importInto({ routineId: id }),
        })),
        { label: 'New routine', icon: Plus, onPress: () => importInto({ newName: skill.name }) },
      ],
    });
  });
}
