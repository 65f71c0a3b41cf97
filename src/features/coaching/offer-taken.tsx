import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../ui/announce';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TOUCH_TARGET } from '../../ui/tokens';

/** Stands where an offer's button was, so that a second tap lands on nothing else. */
export function OfferTaken({ label }: { label: string }): ReactNode {
  useAnnouncement(label);
  return (
    <Row gap="xs" style={styles.taken}>
      <Icon shape={Check} tone="accentInk" size={18} />
      <Text variant="label" tone="accentInk">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ taken: { minHeight: TOUCH_TARGET, justifyContent: 'center' } });
