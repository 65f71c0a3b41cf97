import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { OneOfProps } from './choices';
import { useTextScale } from './layout';
import { Text } from './text';
import { themedStyles } from './theme';
import { radius, space } from './tokens';
import { Touchable } from './touchable';

/** One of two to four, side by side. */
export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
}: OneOfProps<Value>): ReactNode {
  // With large text, four would wrap as three and one.
  const inPairs = useTextScale() > 1.4 && options.length === 4;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.segments}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, inPairs && styles.half, selected && styles.selected]}
          >
            <Text variant="label" tone={selected ? 'accentInk' : 'text'} centred>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.field,
    backgroundColor: colours.field,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: colours.field,
  },
  half: { flexBasis: '50%' },
  selected: { backgroundColor: colours.accentSoft, borderColor: colours.accentInk },
}));
