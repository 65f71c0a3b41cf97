import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PlacedStep } from '../../../domain/catalogue/catalogue';
import type { SkillStep } from '../../../domain/catalogue/types';
import {
  describeCriterion,
  describeEvidence,
  describeMastery,
  stepName,
} from '../../../domain/skills/describe-step';
import { latestNearness } from '../../../domain/skills/nearness';
import type { SkillStanding } from '../../../domain/skills/standing';
import type { Evidence } from '../../../domain/skills/types';
import { factLine } from '../../../domain/words';
import { Checkbox } from '../../../ui/checkbox';
import { Icon } from '../../../ui/icon';
import { Stack, useHasRoomForPicture } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { ProgressBar } from '../../../ui/progress-bar';
import { Text } from '../../../ui/text';
import { themedStyles } from '../../../ui/theme';
import { radius, space } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { useCatalogue, useFormat, useToday } from '../../app-state/hooks';
import { MovementThumbnail } from '../../exercises/movement-thumbnail';
import { useAppNavigation } from '../../navigation/routes';

interface StepCardProps {
  placed: PlacedStep;
  standing: SkillStanding;
  onToggle: (placed: PlacedStep) => unknown;
}

export function StepCard({ placed, standing, onToggle }: StepCardProps): ReactNode {
  const { step, number } = placed;
  const styles = useStyles();
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  const format = useFormat();
  const today = useToday();
  const pictured = useHasRoomForPicture();
  const movement = catalogue.movement(step.variationId);
  const { id: variationId, exerciseId, perSide } = movement.variation;
  const mastery = standing.masteries[number - 1];
  const isCurrent = standing.current?.number === number;
  return (
    <View
      role="group"
      aria-label={`Step ${number}`}
      style={[styles.card, isCurrent && styles.current]}
    >
      <ListRow
        title={`${number}. ${stepName(placed, catalogue)}`}
        detail={factLine(
          `${describeCriterion(step)}${perSide ? ' each side' : ''}`,
          mastery && describeMastery(mastery, format, today),
          isCurrent && 'current step',
        )}
        leading={pictured && <MovementThumbnail movement={movement} />}
        accessibilityHint="Opens the exercise"
        onPress={() => navigation.navigate('ExerciseDetail', { exerciseId, variationId })}
        action={
          <Checkbox
            label={`Step ${number} mastered`}
            checked={!!mastery}
            onToggle={() => onToggle(placed)}
          />
        }
      />
      {!mastery && !!step.note && (
        <Text variant="detail" tone={isCurrent ? 'text' : 'muted'} style={styles.note}>
          {step.note}
        </Text>
      )}
      {mastery?.source === 'auto' && <EvidenceLink evidence={mastery.evidence} step={step} />}
      {isCurrent && <LatestAttempt standing={standing} />}
    </View>
  );
}

function EvidenceLink({ evidence, step }: { evidence: Evidence; step: SkillStep }): ReactNode {
  const { exercise } = useCatalogue().movement(step.variationId);
  const sets = describeEvidence(evidence, step, exercise, useFormat());
  return (
    <WorkoutLink sessionId={evidence.sessionId}>
      <Text variant="detail">Earned with {sets}</Text>
    </WorkoutLink>
  );
}

function LatestAttempt({ standing }: { standing: SkillStanding }): ReactNode {
  const { lastAttempt } = standing;
  const format = useFormat();
  const today = useToday();
  const nearness = latestNearness(standing, useCatalogue(), format);
  if (!nearness || !lastAttempt) return null;
  const { summary, share, reason } = nearness;
  return (
    <WorkoutLink sessionId={lastAttempt.sessionId}>
      {summary && <Text variant="label">{summary}</Text>}
      <Text variant="detail" tone="muted">
        {factLine(format.recentDay(lastAttempt.day, today), reason)}
      </Text>
      {summary && <ProgressBar value={share} />}
    </WorkoutLink>
  );
}

function WorkoutLink(props: { sessionId: string; children: ReactNode }): ReactNode {
  const { sessionId, children } = props;
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Touchable
      accessibilityHint="Opens the workout"
      style={styles.link}
      onPress={() => navigation.navigate('SessionDetail', { sessionId })}
    >
      <Stack grow>{children}</Stack>
      <Icon shape={ChevronRight} tone="muted" size={18} />
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colours.card,
    backgroundColor: colours.card,
  },
  current: { borderColor: colours.accentInk },
  note: { paddingHorizontal: space.md, paddingBottom: space.md },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.md,
    paddingRight: space.sm,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colours.line,
  },
}));
