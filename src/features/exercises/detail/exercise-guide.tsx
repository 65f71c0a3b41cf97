import Check from 'lucide-react-native/icons/check';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Movement } from '../../../domain/catalogue/catalogue';
import { MUSCLE_LABELS } from '../../../domain/catalogue/labels';
import { otherNames } from '../../../domain/catalogue/names';
import { Badge } from '../../../ui/badge';
import { Card } from '../../../ui/card';
import type { Tone } from '../../../ui/colours';
import { Icon, type IconShape } from '../../../ui/icon';
import { Row, Stack } from '../../../ui/layout';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { useAppNavigation } from '../../navigation/routes';

/** All that is written about the exercise. Whatever it lacks is left out. */
export function ExerciseGuide({ movement }: { movement: Movement }): ReactNode {
  const navigation = useAppNavigation();
  const { id, builtIn, explanation, cues, faults, safety, muscles } = movement.exercise;
  const names = otherNames(movement.exercise, movement.variation);
  if (![explanation, cues, faults, safety, muscles, names].some((part) => part?.length))
    return null;
  const duplicate = (): void => navigation.navigate('NewExercise', { originalId: id });
  return (
    <Section
      title="Explanation"
      action={builtIn ? { label: 'Duplicate to edit', onPress: duplicate } : undefined}
    >
      <Card>
        {explanation
          .split(/\n\s*\n/)
          .filter(Boolean)
          .map((paragraph, index) => (
            <Text key={index} selectable>
              {paragraph}
            </Text>
          ))}
        <Points title="Cues" points={cues} icon={Check} tone="accentInk" />
        <Points title="Common faults" points={faults} icon={X} tone="danger" />
        <Points title="Safety" points={safety ? [safety] : []} icon={ShieldAlert} tone="text" />
        {muscles.length > 0 && (
          <Part title="Main muscles">
            <Row wrap>
              {muscles.map((muscle) => (
                <Badge key={muscle} label={MUSCLE_LABELS[muscle]} />
              ))}
            </Row>
          </Part>
        )}
        {names.length > 0 && (
          <Part title="Also called">
            <Text>{names.join(', ')}</Text>
          </Part>
        )}
      </Card>
    </Section>
  );
}

function Part({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Stack style={styles.part}>
      <Text role="heading" aria-level={3} variant="label" tone="muted">
        {title}
      </Text>
      {children}
    </Stack>
  );
}

interface PointsProps {
  title: string;
  points: readonly string[];
  icon: IconShape;
  tone: Tone;
}

function Points({ title, points, icon, tone }: PointsProps): ReactNode {
  if (points.length === 0) return null;
  return (
    <Part title={title}>
      {points.map((point, index) => (
        <Row key={index} style={styles.point}>
          <View style={styles.mark}>
            <Icon shape={icon} tone={tone} size={17} />
          </View>
          <Text>{point}</Text>
        </Row>
      ))}
    </Part>
  );
}

const styles = StyleSheet.create({
  part: { gap: 6, paddingTop: 2 },
  point: { alignItems: 'flex-start' },
  mark: { paddingTop: 3 },
});
