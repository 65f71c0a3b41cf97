import { useAppNavigation } from '../navigation/routes';

/** Always a new screen, so that Back retraces the way from one skill to the next. */
export function useOpenSkill(): (skillId: string) => void {
  const navigation = useAppNavigation();
  return (skillId) => {
    // The second tap of a double tap finds the screen already covered.
    if (navigation.isFocused()) navigation.push('SkillDetail', { skillId });
  };
}
