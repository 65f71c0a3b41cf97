import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { themedStyles } from './theme';
import { radius, space } from './tokens';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.card, styles.padded, style]} />;
}

/** A card of `ListRow`s with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.line} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  card: { backgroundColor: colours.card, borderRadius: radius.card },
  padded: { padding: space.md, gap: space.md },
  line: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: space.md,
    backgroundColor: colours.line,
  },
}));
