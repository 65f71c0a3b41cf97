import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isGoal, type SkillStanding } from '../../../domain/skills/standing';
import { Badge } from '../../../ui/badge';
import { IconButton } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { useSkillMenu } from './use-skill-menu';

export function HeaderActions({ standing }: { standing: SkillStanding }): ReactNode {
  const openMenu = useSkillMenu();
  const label = standing.goalStatus === 'achieved' ? 'Goal achieved' : 'Goal';
  return (
    <Row gap="xs" style={styles.actions}>
      {isGoal(standing) && <Badge label={label} icon={Flag} tone="accentInk" />}
      <IconButton label="Skill options" icon={Ellipsis} onPress={() => openMenu(standing)} />
    </Row>
  );
}

const styles = StyleSheet.create({ actions: { maxWidth: '48%' } });
