import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './button';
import { Row, Stack } from './layout';
import { Text } from './text';
import { space } from './tokens';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => unknown };
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Stack gap="sm" style={styles.section}>
      <Row wrap style={styles.heading}>
        <Text role="heading" aria-level={2} variant="label" tone="muted" style={styles.title}>
          {title}
        </Text>
        {action && <Button {...action} small kind="quiet" tone="accentInk" style={styles.action} />}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: 6 },
  heading: { rowGap: space.xs },
  title: { flexGrow: 1 },
  // The touch target reaches into the space around the heading, so headings stay one height.
  action: { marginVertical: -space.md, paddingVertical: space.md, paddingHorizontal: 0 },
});
