import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';

export function MissingExercise(): ReactNode {
  return (
    <Screen title="Exercise">
      <EmptyState
        icon={SearchX}
        title="This exercise is no longer here"
        message="Go back to choose another."
      />
    </Screen>
  );
}
