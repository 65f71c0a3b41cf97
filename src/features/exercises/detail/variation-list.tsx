import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { observeLiveHistories } from '../../../data/variation-records';
import { variationLabel } from '../../../domain/catalogue/movement-name';
import { headlineBests } from '../../../domain/records/headline';
import { NO_BESTS } from '../../../domain/records/replay';
import { Badge } from '../../../ui/badge';
import { RowGroup } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { space } from '../../../ui/tokens';
import { useCatalogue, useFormat } from '../../app-state/hooks';
import { useQuery } from '../../app-state/use-query';
import { useAppNavigation } from '../../navigation/routes';
import { variationFacts } from '../describe-exercise';
import { MovementThumbnail } from '../movement-thumbnail';
import { describeBest } from './describe-best';
import type { VariationChoice } from './variation-heading';

export function VariationList({
  movement: chosen,
  variations,
  onChoose,
}: VariationChoice): ReactNode {
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  const format = useFormat();
  const { exercise } = chosen;
  const ids = variations.map(({ id }) => id);
  const histories = useQuery(observeLiveHistories, ids).data;
  const add = (): void => navigation.navigate('EditVariation', { exerciseId: exercise.id });

  return (
    <Section
      title="Variations"
      action={exercise.archived ? undefined : { label: 'Add variation', onPress: add }}
    >
      <View role="radiogroup" aria-label="Variations">
        <RowGroup>
          {ids.map(catalogue.movement).map((movement) => {
            const { variation } = movement;
            const best = headlineBests(histories?.get(variation.id)?.bests ?? NO_BESTS).find(
              ({ metric }) => exercise.type !== 'weighted' || metric === 'maxWeight',
            );
            return (
              <ListRow
                key={variation.id}
                role="radio"
                aria-checked={movement === chosen}
                title={variationLabel(variation)}
                detail={variation.description}
                tone={movement === chosen ? 'accentInk' : 'text'}
                leading={<MovementThumbnail movement={movement} size={56} />}
                trailing={movement === chosen && <Icon shape={Check} tone="accentInk" />}
                onPress={() => onChoose(variation.id)}
              >
                <Row wrap gap="xs" style={styles.facts}>
                  {best && (
                    <Badge tone="record" label={`Best: ${describeBest(best, movement, format)}`} />
                  )}
                  {variationFacts(variation).map((fact) => (
                    <Badge key={fact} label={fact} />
                  ))}
                  {exercise.builtIn && !variation.builtIn && <Badge label="Yours" />}
                </Row>
              </ListRow>
            );
          })}
        </RowGroup>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ facts: { paddingTop: space.xs } });
