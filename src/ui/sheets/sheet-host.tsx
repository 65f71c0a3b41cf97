import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { IconButton } from '../button';
import { DoubleTapGuard } from '../double-tap-guard';
import { Entrance } from '../entrance';
import { FULL_WINDOW } from '../full-window';
import { Row, Stack } from '../layout';
import { acceptTap, noteTouch } from '../second-tap';
import { Pinned, Text } from '../text';
import { themedStyles } from '../theme';
import { CONTENT_WIDTH, radius, space, TOUCH_TARGET } from '../tokens';
import { useSheets, type OpenSheet } from './sheets';
import { TypingInSheet } from './typing-in-sheet';

const MODAL_CLOSING_MS = 50;

/** iOS drops a modal that opens while another is closing, so one that has just closed has to wait. */
function useMayShow(isWanted: boolean): boolean {
  const [phase, setPhase] = useState<'closed' | 'open' | 'closing'>('closed');
  if (phase === 'closed' && isWanted) setPhase('open');
  if (phase === 'open' && !isWanted) setPhase('closing');
  useEffect(() => {
    if (phase !== 'closing') return;
    const timer = setTimeout(() => setPhase('closed'), MODAL_CLOSING_MS);
    return () => clearTimeout(timer);
  }, [phase]);
  return phase === 'open';
}

/** One `Modal` holds every sheet. */
export function SheetHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const stack = useStore(useSheets().stack);
  const top = stack.at(-1);
  const mayShow = useMayShow(top !== undefined);
  if (!top || !mayShow) return null;
  return (
    <Modal {...FULL_WINDOW} aria-label={top.title} onRequestClose={top.dismiss}>
      <View style={styles.scrim}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.frame, { marginTop: insets.top + space.xl }]}
        >
          {stack.map((sheet) => (
            <SheetCard key={sheet.key} sheet={sheet} covered={sheet !== top} />
          ))}
        </KeyboardAvoidingView>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPressIn={noteTouch}
          onPress={(event) => acceptTap(event) && top.dismiss()}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <DoubleTapGuard />
    </Modal>
  );
}

/** A covered sheet stays mounted, so that a form keeps what was typed. */
function SheetCard({ sheet, covered }: { sheet: OpenSheet; covered: boolean }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Entrance style={[styles.sheet, covered && styles.covered]}>
      <Row style={styles.heading}>
        <Stack grow style={styles.words}>
          <Pinned>
            <Text role="heading" aria-level={2} variant="title">
              {sheet.title}
            </Text>
            {!!sheet.detail && (
              <Text variant="detail" tone="muted">
                {sheet.detail}
              </Text>
            )}
          </Pinned>
        </Stack>
        {!sheet.bare && <IconButton label="Close" icon={X} onPress={sheet.dismiss} />}
      </Row>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottom + space.lg }]}
      >
        <TypingInSheet value={sheet.onTyping}>{sheet.render(sheet.close)}</TypingInSheet>
      </ScrollView>
    </Entrance>
  );
}

const useStyles = themedStyles((colours) => ({
  scrim: { flex: 1, backgroundColor: colours.scrim },
  frame: {
    flex: 1,
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colours.card,
  },
  words: { paddingRight: space.sm },
  covered: { display: 'none' },
  heading: {
    minHeight: TOUCH_TARGET,
    marginTop: space.md,
    marginLeft: space.lg,
    marginRight: space.sm,
  },
  content: { gap: space.md, paddingTop: space.sm, paddingHorizontal: space.lg },
}));
