import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './button';
import { Icon } from './icon';
import { Row } from './layout';
import { Input } from './text-field';
import { space, TEXT_SCALE_LIMIT, TOUCH_TARGET } from './tokens';

interface SearchFieldProps {
  /** Both its name and its placeholder: "Search exercises". */
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  return (
    <Row>
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        maxFontSizeMultiplier={TEXT_SCALE_LIMIT.pinned}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon shape={Search} tone="muted" />
      </View>
      {value !== '' && (
        <IconButton
          label="Clear search"
          icon={X}
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: TOUCH_TARGET },
  icon: { position: 'absolute', left: space.md + 2, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 2 },
});
