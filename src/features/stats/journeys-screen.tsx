import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { observeBegunSkills } from '../../data/stats';
import { describeReached } from '../../domain/skills/describe-step';
import { factLine } from '../../domain/words';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Loaded } from '../app-state/loaded';
import { useQuery } from '../app-state/use-query';
import { useAppNavigation } from '../navigation/routes';
import { SkillThumbnail } from '../skills/skill-thumbnail';

export function JourneysScreen(): ReactNode {
  const navigation = useAppNavigation();
  const query = useQuery(observeBegunSkills);
  return (
    <Screen title="Skill journeys">
      <Loaded query={query}>
        {(standings) => (
          <List
            data={standings}
            keyExtractor={({ skill }) => skill.id}
            renderItem={({ item: standing, item: { skill, goalStatus, reached } }) => (
              <RowGroup>
                <ListRow
                  title={skill.name}
                  detail={factLine(goalStatus === 'active' && 'Goal', describeReached(standing))}
                  leading={<SkillThumbnail skill={skill} size={56} />}
                  onPress={() => navigation.navigate('SkillJourney', { skillId: skill.id })}
                >
                  <ProgressBar value={reached} parts={skill.steps.length} />
                </ListRow>
              </RowGroup>
            )}
            ListEmptyComponent={
              <EmptyState
                icon={TrendingUp}
                title="No journeys yet"
                message="Train any step of a skill, and one line follows you from there to its last."
              >
                <Button label="Browse Skills" onPress={() => navigation.navigate('Skills')} />
              </EmptyState>
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
