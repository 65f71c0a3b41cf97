import ListChecks from 'lucide-react-native/icons/list-checks';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { observeStandings } from '../../data/skills';
import { CATEGORY_LABELS } from '../../domain/catalogue/labels';
import { describeStatus } from '../../domain/skills/describe-status';
import { NO_FILTER, skillRows } from '../../domain/skills/skill-list';
import { factLine } from '../../domain/words';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/choices';
import { CreateButton } from '../../ui/header-buttons';
import { Row } from '../../ui/layout';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { Section } from '../../ui/section';
import { EmptyState } from '../../ui/states';
import { useCatalogue, useFormat, useToday } from '../app-state/hooks';
import { Loaded } from '../app-state/loaded';
import { useQuery } from '../app-state/use-query';
import { CategoryFilter } from '../exercises/category-filter';
import { useAppNavigation } from '../navigation/routes';
import { SkillCard } from './skill-card';

export function SkillsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  const format = useFormat();
  const today = useToday();
  const query = useQuery(observeStandings);
  const [filter, setFilter] = useState(NO_FILTER);
  const rows = useMemo(
    () => (query.data ? skillRows(catalogue, query.data, filter) : []),
    [catalogue, query.data, filter],
  );

  return (
    <Screen
      title="Skills"
      actions={<CreateButton onPress={() => navigation.navigate('SkillEditor', {})} />}
      toolbar={
        <>
          <SearchField
            label="Search skills"
            value={filter.search}
            onChange={(search) => setFilter({ ...filter, search })}
          />

          <CategoryFilter
            value={filter.category}
            onChange={(category) => setFilter({ ...filter, category })}
          />
        </>
      }
    >
      <Loaded query={query}>
        {() => (
          <List
            data={rows}
            resetKey={JSON.stringify(filter)}
            getItemType={(row) => typeof row}
            keyExtractor={(row) => (typeof row === 'string' ? row : row.skill.id)}
            renderItem={({ item }) =>
              typeof item === 'string' ? (
                <Section title={item} />
              ) : (
                <SkillCard
                  standing={item}
                  detail={factLine(
                    CATEGORY_LABELS[item.skill.category],
                    describeStatus(item, catalogue, format, today),
                  )}
                />
              )
            }
            ListHeaderComponent={
              <Row>
                <Chip
                  label="Prerequisites met"
                  icon={ListChecks}
                  selected={filter.onlyMet}
                  onPress={() => setFilter({ ...filter, onlyMet: !filter.onlyMet })}
                />
              </Row>
            }
            ListEmptyComponent={
              <EmptyState
                icon={SearchX}
                title="No skill matches"
                message="Try another name or category, or create your own."
              >
                <Button label="Show all skills" onPress={() => setFilter(NO_FILTER)} />
              </EmptyState>
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
