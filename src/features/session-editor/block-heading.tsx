import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pin from 'lucide-react-native/icons/pin';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Timer from 'lucide-react-native/icons/timer';
import { memo, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import type { Movement } from '../../domain/catalogue/catalogue';
import { movementName } from '../../domain/catalogue/movement-name';
import { Button, IconButton } from '../../ui/button';
import { Icon, type IconShape } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useAppState } from '../app-state/hooks';
import { MovementThumbnail } from '../exercises/movement-thumbnail';
import { useAppNavigation } from '../navigation/routes';
import { useEditor } from './editor-context';

interface BlockHeadingProps {
  blockId: string;
  movement: Movement;
  detail: string;
  note: string;
  hasOpenSets: boolean;
  cramped: boolean;
}

export const BlockHeading = memo(function BlockHeading({
  blockId,
  movement,
  detail,
  note,
  hasOpenSets,
  cramped,
}: BlockHeadingProps): ReactNode {
  const navigation = useAppNavigation();
  const { openBlockMenu, timeHold } = useEditor();
  const { exercise, variation } = movement;
  const pinnedNote = useAppState((state) => state.preferences.variationNotes[variation.id]);
  const timeButton = timeHold && exercise.type === 'hold' && (
    <Button
      label="Time"
      icon={Timer}
      tone="accentInk"
      small
      style={styles.time}
      disabled={!hasOpenSets}
      onPress={() => {
        Keyboard.dismiss();
        timeHold(blockId);
      }}
    />
  );
  return (
    <Stack gap="sm" style={styles.heading}>
      <Row style={styles.line}>
        <Touchable
          style={styles.title}
          accessibilityHint="Opens the exercise"
          onPress={() =>
            navigation.navigate('ExerciseDetail', {
              exerciseId: exercise.id,
              variationId: variation.id,
            })
          }
        >
          <MovementThumbnail movement={movement} />
          <Stack grow>
            <Text variant="strong">{exercise.name}</Text>
            <Text variant="detail" tone="muted">
              {detail}
            </Text>
          </Stack>
        </Touchable>
        {!cramped && timeButton}
        <IconButton
          label={`${movementName(movement)} options`}
          icon={Ellipsis}
          onPress={() => openBlockMenu(blockId)}
        />
      </Row>
      {cramped && timeButton}
      <Note icon={Pin} text={pinnedNote} />
      <Note icon={StickyNote} text={note} />
    </Stack>
  );
});

function Note({ icon, text }: { icon: IconShape; text: string | undefined }): ReactNode {
  return (
    !!text && (
      <Row>
        <Icon shape={icon} tone="muted" size={16} />
        <Text variant="detail">{text}</Text>
      </Row>
    )
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: 6 },
  line: { gap: 0 },
  time: { paddingHorizontal: 10 },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md - 2,
    borderRadius: radius.field,
  },
});
