import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { saveVariationNote } from '../../../actions/preferences';
import type { Movement } from '../../../domain/catalogue/catalogue';
import { movementName } from '../../../domain/catalogue/movement-name';
import { MAX_NOTES_LENGTH } from '../../../domain/limits';
import { Button } from '../../../ui/button';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { useSheets } from '../../../ui/sheets/sheets';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { useAppState } from '../../app-state/hooks';
import { useRun } from '../../app-state/use-run';

interface PinnedNoteProps {
  movement: Movement;
  /** Buttons that share the row of its own. */
  children: ReactNode;
}

/** The note that stays with a variation. As in a workout, it is saved while it is typed. */
export function PinnedNote({ movement, children }: PinnedNoteProps): ReactNode {
  const run = useRun();
  const sheets = useSheets();
  const { id } = movement.variation;
  const note = useAppState((state) => state.preferences.variationNotes[id]);

  const edit = (): void =>
    sheets.open({
      title: movementName(movement),
      render: (close) => (
        <>
          <TextField
            label="Note for every time"
            hint="Shown whenever you train it, such as a ring height."
            autoFocus
            multiline
            defaultValue={note}
            maxLength={MAX_NOTES_LENGTH}
            onChangeText={(text) => void run(saveVariationNote, id, text.trim())}
          />
          <Button label="Done" kind="primary" onPress={close} />
        </>
      ),
    });

  return (
    <>
      {!!note && (
        <Row>
          <Icon shape={Pin} tone="accentInk" size={16} />
          <Text variant="detail">{note}</Text>
        </Row>
      )}
      <Row wrap>
        <Button label={note ? 'Edit note' : 'Pin a note'} icon={Pin} small grow onPress={edit} />
        {children}
      </Row>
    </>
  );
}
