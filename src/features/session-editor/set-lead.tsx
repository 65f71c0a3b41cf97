import Trophy from 'lucide-react-native/icons/trophy';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { columns } from './columns';
import { useEditor } from './editor-context';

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
  setId: string;
  cramped: boolean;
}

/** The start of a row: its number or trophy, and last time's values. It opens the set's menu. */
export const SetLead = memo(function SetLead({
  setId,
  name,
  mark,
  previous,
  recordBadge,
  recordSentence,
  cramped,
}: SetLeadProps): ReactNode {
  const { openSetMenu } = useEditor();
  const facts = [
    `${name} options`,
    previous && `Previous ${previous}`,
    recordSentence && `Record. ${recordSentence}`,
  ];
  const lastTime = (
    <Text
      variant="caption"
      tone="muted"
      centred={!cramped}
      style={!recordBadge && columns.previous}
    >
      {cramped ? `Previous: ${previous ?? 'none'}` : (previous ?? '–')}
    </Text>
  );
  return (
    <Touchable
      aria-label={facts.filter(Boolean).join('. ')}
      onPress={() => openSetMenu(setId)}
      style={[styles.lead, cramped ? columns.line : columns.lead]}
    >
      {recordBadge ? (
        <>
          <View style={[columns.mark, styles.mark]}>
            <Icon shape={Trophy} tone="record" size={18} />
          </View>
          <View style={[columns.previous, cramped && styles.inLine]}>
            {lastTime}
            <Text
              variant="caption"
              tone="record"
              centred
              numberOfLines={1}
              style={!cramped && styles.badge}
            >
              {recordBadge}
            </Text>
          </View>
        </>
      ) : (
        <>
          <Text variant="label" tone="muted" centred style={[columns.mark, styles.mark]}>
            {mark}
          </Text>
          {lastTime}
        </>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  lead: { borderRadius: radius.field },
  mark: { alignItems: 'center', flexShrink: 0 },
  inLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  badge: { width: 64, maxWidth: 64, fontSize: 11, lineHeight: 12 },
});
