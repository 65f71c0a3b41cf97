import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { movementName } from '../../../domain/catalogue/movement-name';
import { describeCriterion } from '../../../domain/skills/describe-step';
import type { Prerequisite } from '../../../domain/skills/standing';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { themedStyles } from '../../../ui/theme';
import { radius, space } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { useCatalogue } from '../../app-state/hooks';
import { useOpenSkill } from '../use-open-skill';

export function Prerequisites({ required }: { required: readonly Prerequisite[] }): ReactNode {
  const styles = useStyles();
  if (required.length === 0) return null;
  return (
    <Section title="Prerequisites">
      <Row wrap style={styles.badges}>
        {required.map((prerequisite) => (
          <PrerequisiteBadge key={prerequisite.step.id} {...prerequisite} />
        ))}
      </Row>
    </Section>
  );
}

function PrerequisiteBadge({ skill, step, met }: Prerequisite): ReactNode {
  const styles = useStyles();
  const openSkill = useOpenSkill();
  const name = movementName(useCatalogue().movement(step.variationId));
  const tone = met ? 'accentInk' : 'record';
  return (
    <Touchable
      accessibilityHint={`Opens ${skill.name}`}
      style={styles.target}
      onPress={() => openSkill(skill.id)}
    >
      <Row style={styles.badge}>
        <Icon shape={met ? Check : X} tone={tone} size={15} />
        <Text variant="detail">{`${name} ${describeCriterion(step)}`}</Text>
        <Text variant="label" tone={tone} style={styles.verdict}>
          {met ? 'met' : 'unmet'}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  badges: { rowGap: 0, marginVertical: -space.xs },
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: 3 },
  badge: {
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 9,
    borderRadius: radius.card,
    backgroundColor: colours.card,
  },
  verdict: { flexShrink: 0 },
}));
