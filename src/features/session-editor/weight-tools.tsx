import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, TextInput } from 'react-native';
import { WEIGHT_STEP } from '../../domain/units/weight';
import { Button, IconButton } from '../../ui/button';
import { Row, useIsCramped } from '../../ui/layout';
import { useFormat } from '../app-state/hooks';
import type { Editor, WeightFocus } from './editor-context';

interface WeightToolsProps extends Pick<Editor, 'focusWeight'> {
  focus: WeightFocus;
}

/** Sits above the keyboard while a weight is edited. */
export function WeightTools({ focus, focusWeight }: WeightToolsProps): ReactNode {
  const format = useFormat();
  const cramped = useIsCramped();
  useEffect(() => {
    const hiding = Keyboard.addListener('keyboardDidHide', () => {
      // iOS also hides the keyboard for a moment while the phone turns.
      if (!TextInput.State.currentlyFocusedInput()) focusWeight(null);
    });
    return () => hiding.remove();
  }, [focusWeight]);
  return (
    <Row gap="xs" role="toolbar" aria-label="Weight">
      {[-1, 1].map((steps) => {
        const change = format.signed(steps * WEIGHT_STEP);
        const name = `${change} ${format.unit}`;
        return (
          <Button
            key={steps}
            tapKind="step"
            small
            style={styles.tool}
            label={cramped ? change : name}
            aria-label={name}
            onPress={() => focus.step(steps)}
          />
        );
      })}
      {focus.flipSign && (
        <Button small style={styles.tool} label="± Assisted" onPress={focus.flipSign} />
      )}
      <Button
        small
        style={styles.tool}
        label="Fill down"
        accessibilityHint="Copies this weight to the later sets"
        onPress={focus.copyToLaterSets}
      />
      <IconButton
        label="Close weight tools"
        icon={X}
        onPress={() => {
          Keyboard.dismiss();
          focusWeight(null);
        }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tool: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch', paddingHorizontal: 2 },
});
