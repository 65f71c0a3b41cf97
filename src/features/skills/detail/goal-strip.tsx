import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { removeGoal } from '../../../actions/skills/progress';
import type { SkillStanding } from '../../../domain/skills/standing';
import { Button } from '../../../ui/button';
import { Icon } from '../../../ui/icon';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { themedStyles } from '../../../ui/theme';
import { radius, space } from '../../../ui/tokens';
import { useFormat, useToday } from '../../app-state/hooks';
import { useRun } from '../../app-state/use-run';

export function GoalStrip({ standing }: { standing: SkillStanding }): ReactNode {
  const { skill, achievedOn } = standing;
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  const run = useRun();
  return (
    <Row style={styles.strip}>
      <Icon shape={Flag} tone="accentInk" size={18} />
      <Stack grow>
        <Text variant="label" tone="accentInk">
          {achievedOn === null ? 'Your goal' : `Goal achieved ${format.day(achievedOn, today)}`}
        </Text>
      </Stack>
      <Button
        label="Remove goal"
        kind="quiet"
        tone="text"
        small
        style={styles.remove}
        onPress={() => run(removeGoal, skill.id)}
      />
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: { paddingLeft: space.md, borderRadius: radius.field, backgroundColor: colours.accentSoft },
  remove: { maxWidth: '45%' },
}));
