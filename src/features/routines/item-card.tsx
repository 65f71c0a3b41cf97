import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eraser from 'lucide-react-native/icons/eraser';
import Replace from 'lucide-react-native/icons/replace';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { movementName, variationLabel } from '../../domain/catalogue/movement-name';
import { MAX_NOTES_LENGTH } from '../../domain/limits';
import { describeSetPlan } from '../../domain/routines/describe-routine';
import type { EditedItem } from '../../domain/routines/typed-targets';
import { factLine } from '../../domain/words';
import { Badge } from '../../ui/badge';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row, Stack, useHasRoomForPicture } from '../../ui/layout';
import { useSheets } from '../../ui/sheets/sheets';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { useCatalogue, useServices } from '../app-state/hooks';
import { MovementThumbnail } from '../exercises/movement-thumbnail';
import { FormField } from '../fields/form-fields';
import { arrangingMenu } from './arranging-menu';
import type { RoutineValues } from './form-values';
import { TargetFields } from './target-fields';
import type { ItemList } from './use-item-list';

interface ItemCardProps {
  list: ItemList;
  item: EditedItem;
  index: number;
  handle: ReactNode;
}

export function ItemCard({ list, item, index, handle }: ItemCardProps): ReactNode {
  const { control } = useFormContext<RoutineValues>();
  const pictured = useHasRoomForPicture();
  const sheets = useSheets();
  const { newId } = useServices();
  const movement = useCatalogue().movement(item.variationId);
  const { exercise, variation } = movement;
  const name = movementName(movement);
  const extras = describeSetPlan(item.setPlan);
  const [writingNote, setWritingNote] = useState(false);

  const openMenu = (): void =>
    sheets.menu({
      title: name,
      items: [
        !writingNote && {
          label: item.note ? 'Edit note' : 'Add note',
          icon: StickyNote,
          onPress: () => setWritingNote(true),
        },
        { label: 'Replace', icon: Replace, onPress: () => list.replace(item) },
        ...arrangingMenu(list.items, item, list.change, newId),
        extras.length > 0 && {
          label: 'Plain sets only',
          icon: Eraser,
          onPress: () => list.simplify(item),
        },
        { label: 'Remove exercise', icon: Trash, danger: true, onPress: () => list.remove(item) },
      ],
    });

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <Row gap="md" style={styles.heading}>
        {pictured && <MovementThumbnail movement={movement} />}
        <Stack grow>
          <Text variant="strong">{exercise.name}</Text>
          <Text variant="detail" tone="muted">
            {factLine(variationLabel(variation), variation.perSide && 'per side')}
          </Text>
        </Stack>
        <Row style={styles.tools}>
          <IconButton label={`${name} options`} icon={Ellipsis} onPress={openMenu} />
          {handle}
        </Row>
      </Row>
      {!writingNote && !!item.note && (
        <Row>
          <Icon shape={StickyNote} tone="muted" size={16} />
          <Text variant="detail">{item.note}</Text>
        </Row>
      )}
      <TargetFields index={index} exercise={exercise} />
      {extras.length > 0 && (
        <Row gap="xs" wrap>
          {extras.map((label) => (
            <Badge key={label} label={label} />
          ))}
        </Row>
      )}
      {writingNote && (
        <FormField
          control={control}
          name={`items.${index}.note`}
          label="Note"
          autoFocus
          multiline
          maxLength={MAX_NOTES_LENGTH}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  heading: { marginRight: -space.sm },
  tools: { gap: 0 },
});
