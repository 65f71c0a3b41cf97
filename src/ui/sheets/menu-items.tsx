import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from '../icon';
import { ListRow } from '../list-row';
import { space } from '../tokens';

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

interface MenuItemsProps {
  items: readonly (MenuItem | false | null | undefined)[];
  close: () => void;
}

export function MenuItems({ items, close }: MenuItemsProps): ReactNode {
  return (
    <View style={styles.items}>
      {items
        .filter((item) => !!item)
        .map(({ label, detail, icon, leading, danger, selected, onPress }, index) => (
          <ListRow
            key={index}
            title={label}
            detail={detail}
            tone={danger ? 'danger' : 'text'}
            role={selected === undefined ? 'button' : 'radio'}
            aria-checked={selected}
            leading={icon ? <Icon shape={icon} tone={danger ? 'danger' : 'muted'} /> : leading}
            trailing={selected ? <Icon shape={Check} tone="accentInk" /> : null}
            onPress={() => {
              close();
              return onPress();
            }}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ items: { marginHorizontal: -space.md } });
