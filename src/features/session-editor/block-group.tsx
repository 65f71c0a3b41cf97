import Repeat from 'lucide-react-native/icons/repeat';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { groupName } from '../../domain/sessions/groups';
import { factLine } from '../../domain/words';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';

/** Frames the cards of a pair or circuit. A card on its own gets no frame. */
export function BlockGroup({ size, children }: { size: number; children: ReactNode }): ReactNode {
  const styles = useStyles();
  if (size === 1) return children;
  return (
    <View style={styles.group}>
      <GroupLabel size={size} />
      {children}
    </View>
  );
}

export const GroupLabel = memo(function GroupLabel({ size }: { size: number }): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.label}>
      <Icon shape={Repeat} tone="accentInk" size={14} />
      <Text variant="caption" tone="accentInk">
        {factLine(groupName(size), 'one set of each in turn')}
      </Text>
    </Row>
  );
});

const FRAME = 3;

const useStyles = themedStyles((colours) => ({
  // The frame grows outwards, so that the columns of grouped and single cards line up.
  group: {
    gap: FRAME,
    padding: FRAME,
    marginHorizontal: -FRAME,
    borderRadius: radius.card + FRAME,
    backgroundColor: colours.accentSoft,
  },
  label: { paddingHorizontal: space.md, paddingVertical: space.xs },
}));
