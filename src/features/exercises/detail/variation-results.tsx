import Flag from 'lucide-react-native/icons/flag';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { observeVariationReport, type VariationReport } from '../../../data/variation-records';
import { METRIC_NAMES } from '../../../domain/records/describe-record';
import { capitalise, factLine, unbroken } from '../../../domain/words';
import { Badge } from '../../../ui/badge';
import { BelowTheFold } from '../../../ui/below-the-fold';
import { RowGroup } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { Notice } from '../../../ui/notice';
import { Section } from '../../../ui/section';
import { useFormat, useToday } from '../../app-state/hooks';
import { Loaded } from '../../app-state/loaded';
import { useQuery } from '../../app-state/use-query';
import { useAppNavigation } from '../../navigation/routes';
import { useOpenWorkout } from '../../session/use-open-workout';
import { BodyWeightNotice } from '../../stats/body-weight-notice';
import { describeBest } from './describe-best';
import { RecentSets } from './recent-sets';

interface VariationResultsProps {
  variationId: string;
  /** What follows the results. It waits for them, so that they never push it down. */
  children: ReactNode;
}

/** A variation's standing bests and latest sets, the workout in progress included. */
export function VariationResults({ variationId, children }: VariationResultsProps): ReactNode {
  const report = useQuery(observeVariationReport, variationId);
  return (
    <>
      <Loaded query={report}>{(data) => <Results {...data} />}</Loaded>
      {report.status !== 'loading' && <BelowTheFold>{children}</BelowTheFold>}
    </>
  );
}

function Results({ movement, bests, noEstimate, recent }: VariationReport): ReactNode {
  const navigation = useAppNavigation();
  const format = useFormat();
  const today = useToday();
  const open = useOpenWorkout();
  const openStats = (): void =>
    navigation.navigate('Stats', { variationId: movement.variation.id });

  return (
    <>
      <Section
        title="Records"
        action={recent.length > 0 ? { label: 'Stats', onPress: openStats } : undefined}
      >
        {bests.length === 0 ? (
          <Notice icon={Trophy} message="None yet. Your first set is the baseline." />
        ) : (
          <RowGroup>
            {bests.map((best) => (
              <ListRow
                key={best.metric}
                title={capitalise(describeBest(best, movement, format))}
                detail={factLine(
                  METRIC_NAMES[best.metric],
                  unbroken(format.recentDay(best.day, today)),
                )}
                leading={
                  best.isBaseline ? (
                    <Icon shape={Flag} tone="muted" />
                  ) : (
                    <Icon shape={Trophy} tone="record" />
                  )
                }
                trailing={best.isBaseline ? <Badge label="Baseline" /> : undefined}
                onPress={() => open(best.sessionId)}
              />
            ))}
          </RowGroup>
        )}
        {noEstimate === 'no-body-weight' ? (
          <BodyWeightNotice affects="e1rm" />
        ) : (
          noEstimate && (
            <Notice message="An estimated one-rep max needs a set of 1 to 12 reps under load." />
          )
        )}
      </Section>
      {recent.length > 0 && (
        <BelowTheFold>
          <RecentSets exercise={movement.exercise} entries={recent} onOpen={open} />
        </BelowTheFold>
      )}
    </>
  );
}
