import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useMemo, type ReactNode } from 'react';
import { observeJourney } from '../../data/stats';
import {
  describeCriterion,
  describeMastery,
  describeReached,
  stepName,
} from '../../domain/skills/describe-step';
import type { SkillStanding } from '../../domain/skills/standing';
import { journeySeries, type JourneySources } from '../../domain/stats/journey';
import { factLine } from '../../domain/words';
import { RowGroup } from '../../ui/card';
import { useHasRoomForPicture } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { DeletedState, EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { useCatalogue, useFormat, useToday } from '../app-state/hooks';
import { Loaded } from '../app-state/loaded';
import { useQuery } from '../app-state/use-query';
import { MovementThumbnail } from '../exercises/movement-thumbnail';
import { useAppNavigation } from '../navigation/routes';
import { Chart } from './chart/chart';
import { journeyScale } from './journey-scale';
import type { StatsRoutes } from './routes';
import { SeriesList } from './series-list';

export function JourneyScreen({ skillId }: StatsRoutes['SkillJourney']): ReactNode {
  const query = useQuery(observeJourney, skillId);
  const standing = query.data?.standing;
  return (
    <Screen
      title="Skill journey"
      subtitle={standing && factLine(standing.skill.name, describeReached(standing))}
    >
      <Loaded query={query}>
        {(sources) => (sources ? <Journey sources={sources} /> : <DeletedState noun="skill" />)}
      </Loaded>
    </Screen>
  );
}

function Journey({ sources }: { sources: JourneySources }): ReactNode {
  const catalogue = useCatalogue();
  const format = useFormat();
  const today = useToday();
  const { standing } = sources;
  const series = useMemo(
    () => journeySeries(sources, catalogue, today, format),
    [sources, catalogue, today, format],
  );
  const scale = useMemo(() => journeyScale(standing.skill), [standing.skill]);
  return (
    <SeriesList series={series} heading="Along the way">
      {series.data.length > 0 ? (
        <>
          <Chart series={series} kind="line" scale={scale} />
          <Text variant="detail" tone="muted">
            The line climbs through a step as your best workout nears its target.
          </Text>
        </>
      ) : (
        <EmptyState
          icon={TrendingUp}
          title="This journey has not begun"
          message="Finish a workout with one of these steps, or mark a step as mastered."
        />
      )}
      <Steps standing={standing} />
    </SeriesList>
  );
}

/** Each opens the chart of its own variation. */
function Steps({ standing: { skill, masteries } }: { standing: SkillStanding }): ReactNode {
  const pictured = useHasRoomForPicture();
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  const format = useFormat();
  const today = useToday();
  return (
    <Section title="Steps">
      <RowGroup>
        {skill.steps.map((step, index) => {
          const { id, variationId } = step;
          const [number, mastery] = [index + 1, masteries[index]];
          return (
            <ListRow
              key={id}
              title={`${number}. ${stepName({ skill, step, number }, catalogue)}`}
              detail={factLine(
                describeCriterion(step),
                mastery && describeMastery(mastery, format, today),
              )}
              leading={
                pictured && (
                  <MovementThumbnail movement={catalogue.movement(variationId)} size={44} />
                )
              }
              onPress={() => navigation.push('Stats', { variationId })}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
