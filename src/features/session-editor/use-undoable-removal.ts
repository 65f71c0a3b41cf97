import { useEffect, useRef } from 'react';
import type { SessionEdit } from '../../domain/sessions/edit-blocks';
import { useToast } from '../../ui/toasts';
import type { SessionCommands } from './editor-context';

/** The offer to undo goes with the screen, so it can never reach into another session. */
export function useUndoableRemoval(
  edit: SessionCommands['edit'],
): (name: string, remove: SessionEdit, restore: SessionEdit) => Promise<void> {
  const toast = useToast();
  const withdraw = useRef<() => void>(null);
  useEffect(() => () => withdraw.current?.(), []);
  return async (name, remove, restore) => {
    if (!(await edit(remove))) return;
    withdraw.current = toast({
      title: `${name} removed`,
      action: { label: 'Undo', onPress: () => edit(restore) },
    });
  };
}
