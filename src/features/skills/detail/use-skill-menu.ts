import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { deleteSkill } from '../../../actions/skills/edit-skills';
import type { Skill } from '../../../domain/catalogue/types';
import { skillsRequiring, stepIdsOf } from '../../../domain/skills/edit-skill';
import { countOf, listOf } from '../../../domain/words';
import { useSheets } from '../../../ui/sheets/sheets';
import { useCatalogue } from '../../app-state/hooks';
import { useRun } from '../../app-state/use-run';
import { useAppNavigation } from '../../navigation/routes';

export function useSkillMenu(): (skill: Skill) => void {
  const navigation = useAppNavigation();
  const { skills } = useCatalogue();
  const sheets = useSheets();
  const run = useRun('The skill was not deleted');

  async function confirmDelete(skill: Skill): Promise<void> {
    const dependants = skillsRequiring(stepIdsOf(skill), skills).map(({ name }) => name);
    const loss =
      dependants.length > 0
        ? `It leaves Skills and your goals, but is kept as a prerequisite of ${listOf(dependants)}.`
        : `This removes its ${countOf(skill.steps.length, 'step')} and your progress in it.`;
    const confirmed = await sheets.confirm({
      title: `Delete ${skill.name}?`,
      message: `${loss} Your workouts and records stay.`,
      confirmLabel: 'Delete skill',
    });
    if (confirmed && (await run(deleteSkill, skill.id)).ok) navigation.goBack();
  }

  return (skill) => {
    const editable = !skill.builtIn && !skill.archived;
    const edit = (duplicate: boolean) => () =>
      navigation.navigate('SkillEditor', { skillId: skill.id, duplicate });
    sheets.menu({
      title: skill.name,
      items: [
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
