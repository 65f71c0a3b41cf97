import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from './colours';
import { Icon } from './icon';
import { Text } from './text';
import { space } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface ListRowProps extends Partial<Omit<TouchableProps, 'children' | 'style'>> {
  title: string;
  detail?: string;
  tone?: Tone;
  leading?: ReactNode;
  /** Part of the row's own touch target. A row that opens something has a chevron by default. */
  trailing?: ReactNode;
  /** A control of its own, beside the row's touch target. */
  action?: ReactNode;
  /** Goes under the detail. */
  children?: ReactNode;
}

export function ListRow({
  title,
  detail,
  tone,
  leading,
  action,
  trailing,
  children,
  onPress,
  ...props
}: ListRowProps): ReactNode {
  const opens = onPress && !action && trailing === undefined;
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="detail" tone="muted">
            {detail}
          </Text>
        )}
        {children}
      </View>
      {opens ? <Icon shape={ChevronRight} tone="muted" size={18} /> : trailing}
    </>
  );
  const style = [styles.main, !!action && styles.besideAction];
  const main = onPress ? (
    <Touchable {...props} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
  if (!action) return main;
  return (
    <View style={styles.withAction}>
      {main}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  besideAction: { flex: 1, paddingRight: space.xs },
  withAction: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  words: { flex: 1, gap: 1 },
});
