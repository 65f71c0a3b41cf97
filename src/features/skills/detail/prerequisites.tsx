import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { movementName } from '../../../domain/catalogue/movement-name';
import { describeCriterion } from '../../../domain/skills/describe-step';
import type { Prerequisite } from '../../../domain/skills/standing';
import { Badge } from '../../../ui/badge';
import { RowGroup } from '../../../ui/card';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { useCatalogue } from '../../app-state/hooks';
import { useOpenSkill } from '../use-open-skill';

const MET = <Badge label="met" icon={Check} tone="accentInk" />;
const UNMET = <Badge label="unmet" icon={X} />;

export function Prerequisites({ required }: { required: readonly Prerequisite[] }): ReactNode {
  const catalogue = useCatalogue();
  const openSkill = useOpenSkill();
  if (required.length === 0) return null;
  return (
    <Section title="Prerequisites">
      <RowGroup>
        {required.map(({ skill, step, met }) => (
          <Touchable
            key={step.id}
            accessibilityHint={`Opens ${skill.name}`}
            style={styles.row}
            onPress={() => openSkill(skill.id)}
          >
            <Text variant="label" style={styles.name}>
              {movementName(catalogue.movement(step.variationId))}{' '}
              <Text variant="detail" tone="muted">
                {describeCriterion(step)}
              </Text>
            </Text>
            {met ? MET : UNMET}
          </Touchable>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  name: { flex: 1 },
});
