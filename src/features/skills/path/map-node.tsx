import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clamp } from '../../../domain/limits';
import type { MapFrame } from '../../../domain/skills/path/path-layout';
import type { PathNode } from '../../../domain/skills/path/path-to';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { themedStyles } from '../../../ui/theme';
import { radius, TEXT_SCALE_LIMIT, typeScale } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { useCatalogue } from '../../app-state/hooks';
import { MovementThumbnail } from '../../exercises/movement-thumbnail';
import { SkillThumbnail } from '../skill-thumbnail';
import { useOpenSkill } from '../use-open-skill';

export const STATE_LOOKS = {
  done: { label: 'done', icon: Check, tone: 'accentInk' },
  now: { label: 'to train now', icon: Play, tone: 'accentInk' },
  ahead: { label: 'ahead', icon: CircleDashed, tone: 'muted' },
} as const;

const PICTURE = 56;
const PADDING = 7;
const TEXT_LINES = 3;

export function nodeSizeAt(fontScale: number): Omit<MapFrame, 'width'> {
  const scale = clamp(fontScale, { min: 1, max: TEXT_SCALE_LIMIT.content });
  return {
    nodeWidth: { min: 74 * scale, max: 104 * scale },
    nodeHeight:
      PICTURE + 3 * PADDING + Math.ceil(TEXT_LINES * typeScale.caption.lineHeight * scale),
  };
}

interface MapNodeProps {
  node: PathNode;
  frame: { left: number; top: number; width: number; height: number };
}

export function MapNode({ node, frame }: MapNodeProps): ReactNode {
  const { standing, needed, state } = node;
  const { skill } = standing;
  const { label, icon, tone } = STATE_LOOKS[state];
  const styles = useStyles();
  const openSkill = useOpenSkill();
  const catalogue = useCatalogue();
  const partway = needed < skill.steps.length && skill.steps[needed - 1];
  const progress = `${Math.min(standing.reached, needed)} of ${needed}`;
  return (
    <Touchable
      aria-label={`${skill.name}, ${progress} needed steps, ${label}`}
      style={[styles.node, styles[state], frame]}
      onPress={() => openSkill(skill.id)}
    >
      {partway ? (
        <MovementThumbnail movement={catalogue.movement(partway.variationId)} size={PICTURE} />
      ) : (
        <SkillThumbnail skill={skill} size={PICTURE} />
      )}
      <View style={styles.name}>
        <Text variant="caption" centred numberOfLines={2}>
          {skill.name}
        </Text>
      </View>
      <Row gap="xs">
        <Icon shape={icon} tone={tone} size={12} />
        <Text variant="caption" tone={tone}>
          {progress}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  node: {
    position: 'absolute',
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: PADDING,
    borderRadius: radius.button,
    borderWidth: 1.5,
  },
  name: { flex: 1, justifyContent: 'center', alignSelf: 'stretch' },
  done: { backgroundColor: colours.accentSoft, borderColor: colours.accentSoft },
  now: { backgroundColor: colours.card, borderColor: colours.accentInk },
  ahead: { backgroundColor: colours.card, borderColor: colours.card },
}));
