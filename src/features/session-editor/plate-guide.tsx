import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BARS, loadPlates, PLATES } from '../../domain/units/plates';
import { toShown } from '../../domain/units/weight';
import { Notice } from '../../ui/notice';
import { Segmented } from '../../ui/segmented';
import { Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { useFormat } from '../app-state/hooks';

interface PlateGuideProps {
  weightKg: number;
  method: 'barbell' | 'belt';
}

export function PlateGuide({ weightKg, method }: PlateGuideProps): ReactNode {
  const styles = useStyles();
  const { unit, plain } = useFormat();
  const [bar, setBar] = useState(method === 'barbell' ? BARS[unit][0] : null);
  const weight = toShown(weightKg, unit);
  const { plates, remainder } = loadPlates(weight, unit, bar);
  const heaviest = Math.max(...PLATES[unit]);
  const sum = plates.length > 0 ? `${plates.map(plain).join(' + ')} ${unit}` : 'no plates';
  return (
    <>
      {bar !== null && (
        <Segmented
          label="Bar"
          value={bar}
          onChange={setBar}
          options={BARS[unit].map((value) => ({ value, label: `${value} ${unit} bar` }))}
        />
      )}
      <View aria-hidden style={styles.picture}>
        <View style={styles.sleeve} />
        {plates.map((plate, index) => (
          <View key={index} style={[styles.plate, { height: 112 * Math.cbrt(plate / heaviest) }]}>
            <Text variant="caption" tone="onAccent" allowFontScaling={false} numberOfLines={1}>
              {plain(plate)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="strong" centred>
        {bar === null ? 'On the belt' : 'Each side'}: {sum}
      </Text>
      {remainder > 0 && (
        <Notice
          message={`Plates make ${plain(weight - remainder)} ${unit}, which is ${plain(remainder)} ${unit} short.`}
        />
      )}
      {remainder < 0 && <Notice message="This bar alone is heavier than the set." />}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  picture: {
    height: 144,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colours.well,
  },
  sleeve: {
    position: 'absolute',
    top: 67,
    left: space.lg,
    right: space.lg,
    height: 10,
    borderRadius: radius.round,
    backgroundColor: colours.figureApparatus,
  },
  plate: {
    width: 32,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: colours.accent,
  },
}));
