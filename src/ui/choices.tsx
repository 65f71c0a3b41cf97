import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type IconShape } from './icon';
import { Text } from './text';
import { themedStyles } from './theme';
import { radius, space } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends TouchableProps {
  label: string;
  selected: boolean;
  icon?: IconShape;
  /** Takes the icon's place. */
  leading?: ReactNode;
}

/** A checkbox by default. As a `button`, it opens a choice and `selected` shows that one is made. */
export function Chip({
  label,
  selected,
  icon,
  leading,
  role = 'checkbox',
  ...props
}: ChipProps): ReactNode {
  const styles = useStyles();
  const tone = selected ? 'accentInk' : 'text';
  return (
    <Touchable
      {...props}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={styles.chipTarget}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon ? <Icon shape={icon} tone={tone} size={16} /> : leading}
        <Text variant="label" tone={tone}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A line of chips that scrolls sideways, out to the edges of the screen. */
export function ChipStrip({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

export interface OneOfProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly { value: Value; label: string; leading?: ReactNode }[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** One of many. The chips wrap, unless they stand in a `ChipStrip`. */
export function ChipChoice<Value>({
  label,
  options,
  value,
  onChange,
}: OneOfProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          leading={option.leading}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

interface ManyOfProps<Value> extends Pick<OneOfProps<Value>, 'label' | 'options'> {
  chosen: readonly Value[];
  /** Gets all that are then chosen, and the one that was pressed. */
  onChange: (chosen: Value[], toggled: Value) => unknown;
}

export function ManyOf<Value>({ label, options, chosen, onChange }: ManyOfProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.chips}>
      {options.map(({ value, label }) => {
        const selected = chosen.includes(value);
        const others = chosen.filter((other) => other !== value);
        return (
          <Chip
            key={label}
            label={label}
            icon={selected ? Check : Plus}
            selected={selected}
            onPress={() => onChange(selected ? others : [...others, value], value)}
          />
        );
      })}
    </View>
  );
}

/** The options of a choice, in the order of their labels. */
export function optionsOf<Value extends string>(
  labels: Record<Value, string>,
): { value: Value; label: string }[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

const useStyles = themedStyles((colours) => ({
  chipTarget: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colours.field,
    backgroundColor: colours.field,
  },
  selected: { backgroundColor: colours.accentSoft, borderColor: colours.accentInk },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  stripContent: { paddingHorizontal: space.lg, gap: 6 },
}));
