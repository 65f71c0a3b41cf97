import { useIsFocused } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Movement } from '../../../domain/catalogue/catalogue';
import { movementName } from '../../../domain/catalogue/movement-name';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Row, useIsCramped } from '../../../ui/layout';
import { useReveal, type ViewHandle } from '../../../ui/scroll';
import { Text } from '../../../ui/text';
import { themedStyles } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';
import { AnimatedFigure } from '../../figures/animated-figure';
import { useAppNavigation } from '../../navigation/routes';
import { PhotoImage } from '../../photos/photo-image';
import { variationFacts } from '../describe-exercise';
import { PinnedNote } from './pinned-note';
import { VariationHeading, type VariationChoice } from './variation-heading';

const PICTURE_HEIGHT = 220;

/** The chosen variation, which scrolls into view whenever another is chosen. */
export function VariationCard(choice: VariationChoice): ReactNode {
  const navigation = useAppNavigation();
  const cramped = useIsCramped();
  const reveal = useReveal();
  const card = useRef<ViewHandle>(null);
  const { exercise, variation } = choice.movement;
  useEffect(() => reveal(card.current), [reveal, variation.id]);

  return (
    <View ref={card} collapsable={false}>
      <Card>
        <VariationHeading {...choice} />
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
              icon={cramped ? undefined : Pencil}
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
  well: {
    height: PICTURE_HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colours.well,
  },
}));
