import type { ReactNode } from 'react';
import { SaveButton } from '../../../ui/header-buttons';
import { Screen } from '../../../ui/screen';
import { Scroll } from '../../../ui/scroll';
import { useOnceAtATime } from '../../app-state/use-once-at-a-time';

interface EditorScreenProps {
  title: string;
  subtitle?: string;
  onSave: () => Promise<void>;
  children: ReactNode;
}

export function EditorScreen({ onSave, children, ...header }: EditorScreenProps): ReactNode {
  const save = useOnceAtATime(onSave);
  return (
    <Screen avoidsKeyboard {...header} actions={<SaveButton onPress={save} />}>
      <Scroll>{children}</Scroll>
    </Screen>
  );
}
