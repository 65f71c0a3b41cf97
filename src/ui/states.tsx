import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useAnnouncement } from './announce';
import { Icon, type IconShape } from './icon';
import { Text } from './text';
import { themedStyles, useTheme } from './theme';
import { radius, space } from './tokens';

interface StateProps {
  title: string;
  /** What to do next. */
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: StateProps & { icon: IconShape }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.emblem}>
        <Icon shape={icon} tone={icon === CircleAlert ? 'danger' : 'accentInk'} size={28} />
      </View>
      <Text role="heading" aria-level={2} variant="title" centred>
        {title}
      </Text>
      <Text tone="muted" centred style={styles.message}>
        {message}
      </Text>
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

/** For a screen that was further down the stack when what it shows was deleted. */
export function DeletedState({ noun }: { noun: string }): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      title={`This ${noun} has been deleted`}
      message="Go back to choose another."
    />
  );
}

export function ErrorState(props: StateProps): ReactNode {
  useAnnouncement(props.title);
  return (
    <View role="alert">
      <EmptyState icon={CircleAlert} {...props} />
    </View>
  );
}

/** Most reads are over before this, and a spinner that flashes looks slower than none. */
const SPINNER_DELAY_MS = 300;

export function LoadingState(): ReactNode {
  const styles = useStyles();
  const { colours } = useTheme();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.state}>
      {slow && <ActivityIndicator aria-label="Loading" size="large" color={colours.muted} />}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  state: { alignItems: 'center', gap: space.sm, paddingVertical: space.xxl },
  emblem: {
    padding: 18,
    marginBottom: space.sm,
    borderRadius: radius.round,
    backgroundColor: colours.card,
  },
  message: { maxWidth: 320 },
  actions: { alignSelf: 'stretch', gap: space.sm, marginTop: space.lg },
}));
