import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { ErrorText } from './notice';
import { Text } from './text';

interface LabelledProps extends Pick<ViewProps, 'style'> {
  label: string;
  hint?: string | false;
  error?: string;
  /** A control that carries the label as its own accessible name. */
  children: ReactNode;
}

/** A form's control with its label above, and its error or else its hint beneath. */
export function Labelled({ label, hint, error, style, children }: LabelledProps): ReactNode {
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="label" tone="muted">
        {label}
      </Text>
      {children}
      {!!error && <ErrorText>{error}</ErrorText>}
      {!error && !!hint && (
        <Text variant="detail" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
