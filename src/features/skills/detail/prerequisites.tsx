import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import type { SkillStanding } from '../../../domain/skills/standing';
import { Badge } from '../../../ui/badge';
import { RowGroup } from '../../../ui/card';
import { Row, useIsCramped } from '../../../ui/layout';
import { Section } from '../../../ui/section';
import { PrerequisiteRow } from '../prerequisite-row';
import { useOpenSkill } from '../use-open-skill';

const MET = <Badge label="met" icon={Check} tone="accentInk" />;
const UNMET = <Badge label="unmet" icon={X} tone="record" />;

export function Prerequisites({ standing }: { standing: SkillStanding }): ReactNode {
  const openSkill = useOpenSkill();
  const cramped = useIsCramped();
  if (standing.prerequisites.length === 0) return null;
  return (
    <Section title="Prerequisites">
      <RowGroup>
        {standing.prerequisites.map((required) => {
          const badge = <Row>{required.met ? MET : UNMET}</Row>;
          return (
            <PrerequisiteRow
              key={required.step.id}
              required={required}
              trailing={!cramped && badge}
              onPress={() => openSkill(required.skill.id)}
            >
              {cramped && badge}
            </PrerequisiteRow>
          );
        })}
      </RowGroup>
    </Section>
  );
}
