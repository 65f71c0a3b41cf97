import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';
import { DeletedState } from '../../ui/states';

export function MissingExercise(): ReactNode {
  return (
    <Screen title="Exercise">
      <DeletedState noun="exercise" />
    </Screen>
  );
}
