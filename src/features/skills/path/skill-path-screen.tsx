import { useMemo, type ReactNode } from 'react';
import { observeStandings } from '../../../data/skills';
import { describeCurrentStep } from '../../../domain/skills/nearness';
import { pathTo } from '../../../domain/skills/path/path-to';
import type { SkillStanding, Standings } from '../../../domain/skills/standing';
import { Badge } from '../../../ui/badge';
import { BelowTheFold } from '../../../ui/below-the-fold';
import { Row } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { Scroll } from '../../../ui/scroll';
import { Section } from '../../../ui/section';
import { DeletedState } from '../../../ui/states';
import { useCatalogue, useFormat } from '../../app-state/hooks';
import { Loaded } from '../../app-state/loaded';
import { useQuery } from '../../app-state/use-query';
import type { SkillRoutes } from '../routes';
import { SkillCard } from '../skill-card';
import { STATE_LOOKS } from './map-node';
import { PathMap } from './path-map';

export function SkillPathScreen({ skillId }: SkillRoutes['SkillPath']): ReactNode {
  const skill = useCatalogue().findSkill(skillId);
  const query = useQuery(observeStandings);
  const goal = query.data?.get(skillId);
  return (
    <Screen title="Path map" subtitle={skill?.name}>
      <Scroll>
        <Loaded query={query}>
          {(standings) =>
            goal ? <Content goal={goal} standings={standings} /> : <DeletedState noun="skill" />
          }
        </Loaded>
      </Scroll>
    </Screen>
  );
}

function Content({ goal, standings }: { goal: SkillStanding; standings: Standings }): ReactNode {
  const catalogue = useCatalogue();
  const format = useFormat();
  const path = useMemo(() => pathTo(goal.skill, standings), [goal, standings]);
  const trainable = path.filter(({ state }) => state === 'now');
  return (
    <>
      <Row wrap>
        {Object.entries(STATE_LOOKS).map(([state, { label, icon, tone }]) => {
          const { length } = path.filter((node) => node.state === state);
          return <Badge key={state} label={`${length} ${label}`} icon={icon} tone={tone} />;
        })}
      </Row>
      <PathMap path={path} />
      {path.length === 1 && <Notice message="This skill rests on no other." />}
      {trainable.length > 0 && (
        <BelowTheFold>
          <Section title="To train now">
            {trainable.map(({ id, standing }) => (
              <SkillCard
                key={id}
                standing={standing}
                detail={describeCurrentStep(standing, catalogue, format)}
              />
            ))}
          </Section>
        </BelowTheFold>
      )}
    </>
  );
}
