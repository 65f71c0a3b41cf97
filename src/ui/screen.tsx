import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { useFocusOnArrival } from './focus';
import { KeyboardMayCover } from './keyboard-may-cover';
import { Row, Stack } from './layout';
import { Page } from './page';
import { Pinned, Text, type TextProps } from './text';
import { useTheme } from './theme';
import { space } from './tokens';

/** What floats at the bottom of whichever screen is in front, such as toasts. */
export const FloatingContext = createContext<ReactNode>(null);

interface HeaderProps {
  title?: string;
  subtitle?: ReactNode;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
}

interface ScreenProps extends HeaderProps {
  /** Its content or footer has to stay clear of the keyboard, which makes it slower to open. */
  avoidsKeyboard?: boolean;
  /** Stays under the header while the content scrolls, such as a search field. */
  toolbar?: ReactNode;
  /** Stays at the bottom, such as the main button. */
  footer?: ReactNode;
  /** A `Scroll` or a `List`. */
  children: ReactNode;
}

/** Every screen's frame. One with a title has a header with Back. */
export function Screen({
  avoidsKeyboard = false,
  toolbar,
  footer,
  children,
  ...header
}: ScreenProps): ReactNode {
  const Bottom = avoidsKeyboard ? AboveKeyboard : View;
  return (
    <Page role="main">
      <Pinned>
        {header.title !== undefined && <Header {...header} />}
        {!!toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      </Pinned>
      <Stack grow>
        <KeyboardMayCover value={!avoidsKeyboard}>{children}</KeyboardMayCover>
        {/* Within the content's bounds, as Android sends a touch outside them to what lies beneath. */}
        <Bottom style={styles.floating}>
          <Floating />
        </Bottom>
      </Stack>
      {!!footer && (
        <Bottom>
          <Footer>{footer}</Footer>
        </Bottom>
      )}
    </Page>
  );
}

function AboveKeyboard(props: ViewProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return <KeyboardStickyView {...props} offset={{ opened: bottom }} />;
}

function Header({ title, subtitle, actions }: HeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton label="Back" icon={ChevronLeft} tone="text" onPress={() => navigation.goBack()} />
      <Stack grow>
        <ScreenTitle variant="title" numberOfLines={2}>
          {title}
        </ScreenTitle>
        {!!subtitle && (
          <Text variant="detail" tone="muted">
            {subtitle}
          </Text>
        )}
      </Stack>
      {actions}
    </Row>
  );
}

export function ScreenTitle(props: TextProps): ReactNode {
  const title = useFocusOnArrival();
  return (
    <View ref={title} accessible role="heading" tabIndex={-1}>
      <Text {...props} />
    </View>
  );
}

function Floating(): ReactNode {
  const floating = use(FloatingContext);
  return useIsFocused() && <Pinned>{floating}</Pinned>;
}

function Footer({ children }: { children: ReactNode }): ReactNode {
  const { colours } = useTheme();
  return (
    <View style={[styles.footer, { backgroundColor: colours.ground }]}>
      <Pinned>{children}</Pinned>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    paddingVertical: space.sm,
    paddingLeft: space.xs,
    paddingRight: space.lg,
  },
  toolbar: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.sm },
  floating: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    pointerEvents: 'box-none',
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
});
