import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from './theme';
import { CONTENT_WIDTH } from './tokens';

/** Fills the window edge to edge, and keeps its content in a column clear of the system's bars. */
export function Page({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.page,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      <View {...props} style={[styles.column, style]} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: colours.ground },
  column: { flex: 1, width: '100%', maxWidth: CONTENT_WIDTH },
}));
