import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { columns } from './columns';

/** Plain text, so that a row renders only when what it shows has changed. */
export interface SetLabels {
  /** "Set 2". */
  name: string;
  /** "2" or "W". */
  mark: string;
  previous: string | undefined;
  recordBadge: string | undefined;
  recordSentence: string | undefined;
}

interface SetLeadProps extends SetLabels {
  cramped: boolean;
  onPress: () => void;
}

/** The start of a row: its number or trophy, and last time's values. It opens the set's menu. */
export function SetLead({
  name,
  mark,
  previous,
  recordBadge,
  recordSentence,
  cramped,
  onPress,
}: SetLeadProps): ReactNode {
  const facts = [
    `${name} options`,
    previous && `Previous ${previous}`,
    recordSentence && `Record. ${recordSentence}`,
  ];
  return (
    <Touchable
      aria-label={facts.filter(Boolean).join('. ')}
      onPress={onPress}
      style={[styles.lead, cramped ? columns.line : columns.lead]}
    >
      <View style={[columns.mark, styles.mark]}>
        {recordBadge ? (
          <Icon shape={Trophy} tone="record" size={18} />
        ) : (
          <Text variant="label" tone="muted">
            {mark}
          </Text>
        )}
      </View>
      <View style={[columns.previous, cramped && styles.inLine]}>
        <Text variant="caption" tone="muted" centred={!cramped}>
          {cramped ? `Previous: ${previous ?? 'none'}` : (previous ?? '–')}
        </Text>
        {recordBadge && (
          <Text
            variant="caption"
            tone="record"
            centred
            numberOfLines={1}
            style={!cramped && styles.badge}
          >
            {recordBadge}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  lead: { borderRadius: radius.field },
  mark: { alignItems: 'center' },
  inLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  badge: { width: 64, maxWidth: 64, fontSize: 11, lineHeight: 12 },
});
