import { useIsFocused } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Movement } from '../../../domain/catalogue/catalogue';
import { movementName, variationLabel } from '../../../domain/catalogue/movement-name';
import type { Variation } from '../../../domain/catalogue/types';
import { Badge } from '../../../ui/badge';
import { Button, IconButton } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Row, Stack } from '../../../ui/layout';
import { useReveal, type ViewHandle } from '../../../ui/scroll';
import { Text } from '../../../ui/text';
import { themedStyles } from '../../../ui/theme';
import { radius, space } from '../../../ui/tokens';
import { AnimatedFigure } from '../../figures/animated-figure';
import { useAppNavigation } from '../../navigation/routes';
import { PhotoImage } from '../../photos/photo-image';
import { variationFacts } from '../describe-exercise';
import { PinnedNote } from './pinned-note';

const PICTURE_HEIGHT = 220;

export interface VariationChoice {
  movement: Movement;
  variations: readonly Variation[];
  onChoose: (variationId: string) => void;
}

/** The chosen variation, which scrolls into view whenever another is chosen. */
export function VariationCard(choice: VariationChoice): ReactNode {
  const navigation = useAppNavigation();
  const reveal = useReveal();
  const card = useRef<ViewHandle>(null);
  const { exercise, variation } = choice.movement;
  const hasSiblings = choice.variations.length > 1;
  useEffect(() => reveal(card.current), [reveal, variation.id]);

  return (
    <View ref={card} collapsable={false}>
      <Card>
        {hasSiblings && <Stepper {...choice} />}
        <Picture movement={choice.movement} />
        {!!variation.description && <Text>{variation.description}</Text>}
        <Row wrap>
          {variationFacts(variation).map((fact) => (
            <Badge key={fact} label={fact} />
          ))}
        </Row>
        <PinnedNote movement={choice.movement}>
          {!variation.builtIn && (
            <Button
              label="Edit variation"
              icon={Pencil}
              small
              grow
              onPress={() =>
                navigation.navigate('EditVariation', {
                  exerciseId: exercise.id,
                  variationId: variation.id,
                })
              }
            />
          )}
        </PinnedNote>
      </Card>
    </View>
  );
}

function Stepper({ movement: { variation }, variations, onChoose }: VariationChoice): ReactNode {
  const styles = useStyles();
  const index = variations.indexOf(variation);
  const step = (by: number): void =>
    onChoose((variations.at((index + by) % variations.length) ?? variation).id);
  return (
    <Row gap="xs" style={styles.stepper}>
      <IconButton
        label="Previous variation"
        icon={ChevronLeft}
        tone="text"
        onPress={() => step(-1)}
      />
      <Stack grow aria-live="polite">
        <Text role="heading" aria-level={2} variant="strong" centred>
          {variationLabel(variation)}
        </Text>
        <Text variant="caption" tone="muted" centred>
          {`Variation ${index + 1} of ${variations.length}`}
        </Text>
      </Stack>
      <IconButton label="Next variation" icon={ChevronRight} tone="text" onPress={() => step(1)} />
    </Row>
  );
}

function Picture({ movement }: { movement: Movement }): ReactNode {
  const styles = useStyles();
  const focused = useIsFocused();
  const { name, imageUri } = movement.exercise;
  const { figureId } = movement.variation;
  if (imageUri)
    return <PhotoImage name={imageUri} label={`Photo of ${name}`} style={styles.well} />;
  return (
    figureId !== null && (
      <View style={styles.well}>
        <AnimatedFigure
          figureId={figureId}
          label={`Figure of ${movementName(movement)}`}
          height={PICTURE_HEIGHT}
          paused={!focused}
        />
      </View>
    )
  );
}

const useStyles = themedStyles((colours) => ({
  stepper: { margin: -space.xs },
  well: {
    height: PICTURE_HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colours.well,
  },
}));
