import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconShape } from '../icon';
import { Stack, useIsCramped } from '../layout';
import { Text } from '../text';
import { themedStyles } from '../theme';
import { radius, space } from '../tokens';
import { Touchable } from '../touchable';

export interface MenuItem {
  label: string;
  detail?: string;
  icon?: IconShape;
  /** Takes the icon's place. */
  leading?: ReactNode;
  danger?: boolean;
  /** Makes it one of a choice. */
  selected?: boolean;
  onPress: () => unknown;
}

/** What does not apply can be written as `condition && item`. */
export type MenuEntries = readonly (MenuItem | false | null | undefined)[];

/** More commands than this stand in two columns, which keeps them all within a thumb's reach. */
const LONGEST_COLUMN = 7;

export function MenuItems({ items, close }: { items: MenuEntries; close: () => void }): ReactNode {
  const styles = useStyles();
  const shown = items.filter((item) => !!item);
  const inColumns =
    !useIsCramped() && shown.length > LONGEST_COLUMN && shown.every(({ icon }) => icon);
  return (
    <View style={styles.items}>
      {shown.map(({ label, detail, icon, leading, danger, selected, onPress }, index) => (
        <Touchable
          key={index}
          role={selected === undefined ? 'button' : 'radio'}
          aria-checked={selected}
          style={[styles.item, inColumns && styles.half]}
          onPress={() => {
            close();
            return onPress();
          }}
        >
          {icon ? <Icon shape={icon} tone={danger ? 'danger' : 'muted'} /> : leading}
          <Stack grow>
            <Text variant={inColumns ? 'label' : 'strong'} tone={danger ? 'danger' : 'text'}>
              {label}
            </Text>
            {!!detail && (
              <Text variant={inColumns ? 'caption' : 'detail'} tone="muted">
                {detail}
              </Text>
            )}
          </Stack>
          {selected && <Icon shape={Check} tone="accentInk" />}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  items: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  item: {
    width: '100%',
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    backgroundColor: colours.field,
  },
  half: { width: '45%', flexGrow: 1 },
}));
