import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from './button';

interface HeaderButtonProps {
  onPress: () => unknown;
}

/** It is the screen's main action only while there is nothing to list. */
export function CreateButton({
  first,
  onPress,
}: HeaderButtonProps & { first?: boolean }): ReactNode {
  return (
    <Button
      label="Create"
      icon={Plus}
      kind={first ? 'primary' : 'secondary'}
      small
      onPress={onPress}
    />
  );
}

export function SaveButton({ onPress }: HeaderButtonProps): ReactNode {
  return <Button label="Save" kind="primary" small onPress={onPress} />;
}
