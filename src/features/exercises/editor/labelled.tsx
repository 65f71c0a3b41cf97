import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../ui/choices';
import { Row } from '../../../ui/layout';
import { ErrorText } from '../../../ui/notice';
import { Text } from '../../../ui/text';

interface LabelledProps {
  label: string;
  hint?: string | false;
  error?: string;
  /** A control that carries the label as its own accessible name. */
  children: ReactNode;
}

/** Gives a choice the label, hint and error that a text field has. */
export function Labelled({ label, hint, error, children }: LabelledProps): ReactNode {
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" tone="muted">
        {label}
      </Text>
      {children}
      {error ? (
        <ErrorText>{error}</ErrorText>
      ) : (
        !!hint && (
          <Text variant="detail" tone="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

interface ManyOfProps<Value extends string> extends Pick<LabelledProps, 'label' | 'hint'> {
  options: readonly Value[];
  labels: Record<Value, string>;
  chosen: readonly Value[];
  onToggle: (value: Value) => void;
}

export function ManyOf<Value extends string>({
  options,
  labels,
  chosen,
  onToggle,
  ...field
}: ManyOfProps<Value>): ReactNode {
  return (
    <Labelled {...field}>
      <Row wrap role="group" aria-label={field.label} style={styles.chips}>
        {options.map((value) => (
          <Chip
            key={value}
            label={labels[value]}
            selected={chosen.includes(value)}
            onPress={() => onToggle(value)}
          />
        ))}
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 }, chips: { rowGap: 0, columnGap: 6 } });
