import SearchX from 'lucide-react-native/icons/search-x';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { observeAllBests } from '../../data/stats';
import { searchTrained } from '../../domain/stats/trained-first';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { useCatalogue } from '../app-state/hooks';
import { Loaded } from '../app-state/loaded';
import { useQuery } from '../app-state/use-query';
import { RecordsCard } from './records-card';

export function RecordsScreen(): ReactNode {
  const catalogue = useCatalogue();
  const query = useQuery(observeAllBests);
  const [search, setSearch] = useState('');
  const found = query.data ? searchTrained(query.data, catalogue, search) : [];
  return (
    <Screen
      title="Records"
      subtitle="Your best at each load"
      toolbar={<SearchField label="Search records" value={search} onChange={setSearch} />}
    >
      <Loaded query={query}>
        {(all) => (
          <List
            data={found}
            resetKey={search}
            keyExtractor={({ variationId }) => variationId}
            renderItem={({ item }) => <RecordsCard history={item} />}
            ListFooterComponent={found.length > 0 ? Footnote : null}
            ListEmptyComponent={
              all.size > 0 ? (
                <EmptyState icon={SearchX} title="No record matches" message="Try another name." />
              ) : (
                <EmptyState
                  icon={Trophy}
                  title="No records yet"
                  message="Tick your first set of an exercise, and it stands here until you beat it."
                />
              )
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

function Footnote(): ReactNode {
  return (
    <Text variant="detail" tone="muted" centred style={styles.footnote}>
      A lighter load is listed only where you did more with it than with every heavier one.
    </Text>
  );
}

const styles = StyleSheet.create({ footnote: { padding: space.lg } });
