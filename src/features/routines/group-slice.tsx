import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { GroupLabel } from '../session-editor/block-group';

interface GroupSliceProps {
  /** Within its pair or circuit, from 0. */
  position?: number;
  size?: number;
  children: ReactNode;
}

/** One card's part of the frame around a pair or circuit, since each card is dragged by itself. */
export function GroupSlice({ position = 0, size = 1, children }: GroupSliceProps): ReactNode {
  const styles = useStyles();
  if (size === 1) return children;
  return (
    <View
      style={[styles.slice, position === 0 && styles.first, position === size - 1 && styles.last]}
    >
      {position === 0 && <GroupLabel size={size} />}
      {children}
    </View>
  );
}

const FRAME = 3;
const CORNER = radius.card + FRAME;

const useStyles = themedStyles((colours) => ({
  slice: {
    gap: FRAME,
    padding: FRAME,
    paddingTop: 0,
    marginHorizontal: -FRAME,
    backgroundColor: colours.accentSoft,
  },
  first: { paddingTop: FRAME, borderTopLeftRadius: CORNER, borderTopRightRadius: CORNER },
  last: { borderBottomLeftRadius: CORNER, borderBottomRightRadius: CORNER },
}));
