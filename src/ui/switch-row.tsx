import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from './list-row';
import { themedStyles } from './theme';
import { radius } from './tokens';

interface SwitchRowProps {
  title: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, which makes one large target and one stop for a screen reader. */
export function SwitchRow({ title, detail, value, onChange }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={title}
      detail={detail}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles((colours) => ({
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colours.field },
  trackOn: { alignItems: 'flex-end', backgroundColor: colours.accent },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colours.outline },
  thumbOn: { backgroundColor: colours.onAccent },
}));
