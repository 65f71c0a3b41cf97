import { useState, type ReactNode } from 'react';
import { saveVariationNote } from '../../actions/preferences';
import { MAX_NOTES_LENGTH } from '../../domain/limits';
import { editBlock } from '../../domain/sessions/edit-blocks';
import type { Block } from '../../domain/sessions/types';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/text-field';
import { useRuntime } from '../app-state/hooks';
import { useRun } from '../app-state/use-run';
import type { SessionCommands } from './editor-context';

interface BlockNotesProps {
  block: Block;
  edit: SessionCommands['edit'];
  onDone: () => void;
}

export function BlockNotes({ block, edit, onDone }: BlockNotesProps): ReactNode {
  const run = useRun();
  const [pinned] = useState(
    useRuntime().state.getState().preferences.variationNotes[block.variationId],
  );
  return (
    <>
      <TextField
        label="Note for this workout"
        defaultValue={block.note}
        multiline
        maxLength={MAX_NOTES_LENGTH}
        onChangeText={(text) => void edit(editBlock(block.id, () => ({ note: text.trim() })))}
      />
      <TextField
        label="Note for every time"
        hint="Stays with this variation, such as a ring height."
        defaultValue={pinned}
        multiline
        maxLength={MAX_NOTES_LENGTH}
        onChangeText={(text) => void run(saveVariationNote, block.variationId, text.trim())}
      />
      <Button label="Done" kind="primary" onPress={onDone} />
    </>
  );
}
