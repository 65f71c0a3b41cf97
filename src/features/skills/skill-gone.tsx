import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/states';

/** For a screen that was further down the stack when its skill was deleted. */
export function SkillGone(): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      title="This skill was deleted"
      message="Go back to choose another."
    />
  );
}
