import Copy from 'lucide-react-native/icons/copy';
import FlagOff from 'lucide-react-native/icons/flag-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { deleteSkill } from '../../../actions/skills/edit-skills';
import { removeGoal } from '../../../actions/skills/progress';
import type { Skill } from '../../../domain/catalogue/types';
import { skillsRequiring, stepIdsOf } from '../../../domain/skills/edit-skill';
import { isGoal, type SkillStanding } from '../../../domain/skills/standing';
import { countOf, listOf } from '../../../domain/words';
import { useSheets } from '../../../ui/sheets/sheets';
import { useCatalogue } from '../../app-state/hooks';
import { useRun } from '../../app-state/use-run';
import { useAppNavigation } from '../../navigation/routes';

export function useSkillMenu(): (standing: SkillStanding) => void {
  const navigation = useAppNavigation();
  const { skills } = useCatalogue();
  const sheets = useSheets();
  const run = useRun();

  async function confirmDelete(skill: Skill): Promise<void> {
    const dependants = skillsRequiring(stepIdsOf(skill), skills).map(({ name }) => name);
    const loss =
      dependants.length > 0
        ? `It leaves Skills and your goals, but is kept as a prerequisite of ${listOf(dependants)}.`
        : `This removes its ${countOf(skill.steps.length, 'step')} and your progress in it.`;
    const confirmed = await sheets.confirm({
      title: `Delete ${skill.name}?`,
      message: `${loss} Your workouts and records stay.`,
      confirmLabel: 'Delete',
    });
    if (confirmed && (await run(deleteSkill, skill.id)).ok) navigation.goBack();
  }

  return (standing) => {
    const { skill } = standing;
    const editable = !skill.builtIn && !skill.archived;
    const edit = (duplicate: boolean) => () =>
      navigation.navigate('SkillEditor', { skillId: skill.id, duplicate });
    sheets.menu({
      title: skill.name,
      items: [
        isGoal(standing) && {
          label: 'Remove goal',
          detail: 'Mastered steps stay',
          icon: FlagOff,
          onPress: () => run(removeGoal, skill.id),
        },
        editable && { label: 'Edit', icon: Pencil, onPress: edit(false) },
        {
          label: 'Duplicate to edit',
          detail: 'Your progress and goal carry over to the copy',
          icon: Copy,
          onPress: edit(true),
        },
        editable && {
          label: 'Delete',
          icon: Trash,
          danger: true,
          onPress: () => confirmDelete(skill),
        },
      ],
    });
  };
}
