import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/button';
import { Screen } from '../../../ui/screen';
import { Scroll } from '../../../ui/scroll';
import { space } from '../../../ui/tokens';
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
    <Screen {...header} actions={<Button label="Save" kind="primary" small onPress={save} />}>
      <Scroll style={styles.fields}>{children}</Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.lg } });
