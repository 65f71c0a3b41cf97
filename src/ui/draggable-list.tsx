import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useDrawnCount } from './below-the-fold';
import { Icon } from './icon';
import { themedStyles } from './theme';
import { FLOATING_CLEARANCE, radius, space, TOUCH_TARGET } from './tokens';

interface DraggableListProps<Item> {
  items: Item[];
  keyOf: (item: Item) => string;
  /** The row places the `handle`. It also offers Move up and Move down, for those who cannot drag. */
  renderItem: (item: Item, index: number, handle: ReactNode) => ReactNode;
  onMove: (from: number, to: number) => void;
  /** Whether the row at this index stands directly on the next, with no gap. */
  joinsNext?: (index: number) => boolean;
  header?: ReactNode;
  footer?: ReactNode;
}

/** Without it, the list takes every swipe, including the one that goes back. */
const ACTIVATION_DISTANCE = 12;

/** The move is reported when the row comes to rest, which the library's own spring takes 2 s to do. */
const SETTLING = { mass: 0.2, stiffness: 400, damping: 18, energyThreshold: 1e-6 };

const ROWS_IN_SIGHT = 3;

/** A form's scrolling content with rows to reorder. Every row stays mounted, to be validated. */
export function DraggableList<Item>(props: DraggableListProps<Item>): ReactNode {
  const { items, keyOf, renderItem, onMove, joinsNext, header, footer } = props;
  const drawn = useDrawnCount(ROWS_IN_SIGHT);
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.fill}>
      {/* Android scrolls to the field once the list has shrunk. iOS does so only by the list's insets. */}
      <KeyboardAvoidingView
        enabled={Platform.OS === 'android'}
        behavior="padding"
        automaticOffset
        style={styles.fill}
      >
        <DraggableFlatList
          data={items.length > drawn ? items.slice(0, drawn) : items}
          keyExtractor={keyOf}
          initialNumToRender={Math.max(items.length, 1)}
          animationConfig={SETTLING}
          activationDistance={ACTIVATION_DISTANCE}
          onDragEnd={({ from, to }) => from !== to && onMove(from, to)}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          automaticallyAdjustKeyboardInsets
          containerStyle={styles.fill}
          contentContainerStyle={styles.content}
          ListHeaderComponent={<View style={styles.part}>{header}</View>}
          ListFooterComponent={<View style={styles.part}>{items.length <= drawn && footer}</View>}
          renderItem={({ item, drag, isActive }) => {
            const index = items.indexOf(item);
            return (
              <View style={[!joinsNext?.(index) && styles.part, isActive && styles.lifted]}>
                {renderItem(item, index, <Handle onGrab={drag} active={isActive} />)}
              </View>
            );
          }}
        />
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

function Handle({ onGrab, active }: { onGrab: () => void; active: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="drag-handle"
      onPressIn={onGrab}
      style={styles.handle}
    >
      <Icon shape={GripVertical} tone={active ? 'accentInk' : 'muted'} />
    </Pressable>
  );
}

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1 },
  content: { paddingHorizontal: space.lg, paddingBottom: FLOATING_CLEARANCE },
  part: { gap: space.md, marginBottom: space.md },
  lifted: { borderRadius: radius.card, boxShadow: colours.shadow, transform: [{ scale: 1.02 }] },
  handle: {
    width: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    touchAction: 'none',
  },
}));
