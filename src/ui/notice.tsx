import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from './announce';
import { Button } from './button';
import { Icon, type IconShape } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { themedStyles } from './theme';
import { radius, space } from './tokens';

export function ErrorText({ children }: { children: string }): ReactNode {
  useAnnouncement(children);
  return (
    <Text role="alert" variant="detail" tone="danger">
      {children}
    </Text>
  );
}

interface NoticeProps {
  message: string;
  error?: boolean;
  icon?: IconShape;
  action?: { label: string; onPress: () => unknown };
}

/** A hint or an error that stands among a screen's content. */
export function Notice({
  message,
  error,
  icon = error ? CircleAlert : Info,
  action,
}: NoticeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.notice, error && styles.error]}>
      <Row gap="md">
        <Icon shape={icon} tone={error ? 'danger' : 'muted'} />
        {error ? (
          <ErrorText>{message}</ErrorText>
        ) : (
          <Text variant="detail" tone="muted">
            {message}
          </Text>
        )}
      </Row>
      {action && <Button {...action} small />}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  notice: {
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.line,
  },
  error: { backgroundColor: colours.dangerSoft, borderColor: colours.dangerSoft },
}));
