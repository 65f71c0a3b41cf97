import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Movement } from '../../../domain/catalogue/catalogue';
import { variationLabel } from '../../../domain/catalogue/movement-name';
import type { Variation } from '../../../domain/catalogue/types';
import { IconButton } from '../../../ui/button';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { useSheets } from '../../../ui/sheets/sheets';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { MovementThumbnail } from '../movement-thumbnail';

export interface VariationChoice {
  movement: Movement;
  variations: readonly Variation[];
  onChoose: (variationId: string) => void;
}

/** Names the chosen variation, and leads to its neighbours or to any other. */
export function VariationHeading({ movement, variations, onChoose }: VariationChoice): ReactNode {
  const sheets = useSheets();
  const { exercise, variation: chosen } = movement;
  const name = (
    <Text variant="strong" centred>
      {variationLabel(chosen)}
    </Text>
  );
  if (variations.length === 1) return name;

  const index = variations.indexOf(chosen);
  const step = (by: number): void =>
    onChoose((variations.at((index + by) % variations.length) ?? chosen).id);
  const openMenu = (): void =>
    sheets.menu({
      title: 'Variations',
      items: variations.map((variation) => ({
        label: variationLabel(variation),
        leading: <MovementThumbnail movement={{ exercise, variation }} size={40} />,
        selected: variation === chosen,
        onPress: () => onChoose(variation.id),
      })),
    });

  return (
    <Row gap="xs" style={styles.row}>
      <IconButton
        label="Previous variation"
        tapKind="step"
        icon={ChevronLeft}
        tone="text"
        onPress={() => step(-1)}
      />
      <Touchable aria-live="polite" onPress={openMenu} style={styles.middle}>
        {name}
        <Row gap="xs">
          <Text variant="caption" tone="muted">
            {`Variation ${index + 1} of ${variations.length}`}
          </Text>
          <Icon shape={ChevronDown} tone="muted" size={14} />
        </Row>
      </Touchable>
      <IconButton
        label="Next variation"
        tapKind="step"
        icon={ChevronRight}
        tone="text"
        onPress={() => step(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { margin: -space.xs },
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
