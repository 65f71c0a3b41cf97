import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { adjustRest, skipRest } from '../../actions/active-session';
import type { ActiveSession, Rest } from '../../domain/sessions/types';
import { REST_ADJUSTMENT_SEC } from '../../domain/timers/rest';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Page } from '../../ui/page';
import { Pinned } from '../../ui/text';
import { ToastOutlet } from '../../ui/toasts';
import { space } from '../../ui/tokens';
import { useFormat } from '../app-state/hooks';
import { useRun } from '../app-state/use-run';
import { AlertHint } from './alert-hint';
import { RestRing } from './rest-ring';
import { UpNext } from './up-next';

interface RestViewProps {
  session: ActiveSession;
  rest: Rest;
  onMinimise: () => void;
}

export function RestView({ session, rest, onMinimise }: RestViewProps): ReactNode {
  const format = useFormat();
  const run = useRun();
  return (
    <Page>
      <Pinned>
        <Button
          label="Minimise"
          icon={ChevronDown}
          kind="quiet"
          tone="text"
          style={styles.minimise}
          onPress={onMinimise}
        />
      </Pinned>
      <ScrollView contentContainerStyle={styles.content}>
        <RestRing rest={rest} />
        <Row>
          {[-REST_ADJUSTMENT_SEC, REST_ADJUSTMENT_SEC].map((bySec) => (
            <Button
              key={bySec}
              grow
              tapKind="step"
              label={`${format.signed(bySec)} s`}
              onPress={() => run(adjustRest, bySec)}
            />
          ))}
        </Row>
        <UpNext session={session} />
        <AlertHint />
      </ScrollView>
      <View style={styles.footer}>
        <Pinned>
          <ToastOutlet />
          <Button label="Skip rest" kind="primary" onPress={() => run(skipRest)} />
        </Pinned>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  minimise: { alignSelf: 'flex-start', marginTop: 6 },
  content: { gap: space.lg, padding: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
});
