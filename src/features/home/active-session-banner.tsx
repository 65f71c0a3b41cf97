import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useAppNavigation } from '../navigation/routes';
import { SessionProgress } from '../session/session-progress';
import { useActiveSession } from './use-active-session';

export function ActiveSessionBanner(): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const session = useActiveSession();
  return (
    session && (
      <Touchable
        aria-label={`Resume ${session.title}`}
        style={styles.banner}
        onPress={() => navigation.navigate('ActiveSession')}
      >
        <Icon shape={Play} tone="onAccent" />
        <Stack grow>
          <Text variant="strong" tone="onAccent">
            Resume {session.title}
          </Text>
          <Text variant="detail" tone="onAccent">
            <SessionProgress session={session} />
          </Text>
        </Stack>
      </Touchable>
    )
  );
}

const useStyles = themedStyles((colours) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.button,
    backgroundColor: colours.accent,
  },
}));
