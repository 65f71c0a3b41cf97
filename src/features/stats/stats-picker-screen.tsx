import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { observeTrainedHistories } from '../../data/history/queries';
import type { Movement } from '../../domain/catalogue/catalogue';
import { movementName } from '../../domain/catalogue/movement-name';
import type { TrainedHistory } from '../../domain/history/types';
import { trainedFirst } from '../../domain/stats/trained-first';
import { factLine } from '../../domain/words';
import { RowGroup } from '../../ui/card';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { Section } from '../../ui/section';
import { EmptyState } from '../../ui/states';
import { useCatalogue, useFormat, useToday } from '../app-state/hooks';
import { Loaded } from '../app-state/loaded';
import { useQuery } from '../app-state/use-query';
import { MovementThumbnail } from '../exercises/movement-thumbnail';
import { useAppNavigation } from '../navigation/routes';

export function StatsPickerScreen(): ReactNode {
  const catalogue = useCatalogue();
  const query = useQuery(observeTrainedHistories);
  const [search, setSearch] = useState('');
  return (
    <Screen
      title="Choose exercise"
      toolbar={<SearchField label="Search exercises" value={search} onChange={setSearch} />}
    >
      <Loaded query={query}>
        {(histories) => (
          <List
            data={trainedFirst(histories, catalogue, search)}
            resetKey={search}
            getItemType={(row) => typeof row}
            keyExtractor={(row) => (typeof row === 'string' ? row : row.variation.id)}
            renderItem={({ item }) =>
              typeof item === 'string' ? (
                <Section title={item} />
              ) : (
                <Choice movement={item} history={histories.get(item.variation.id)} />
              )
            }
            ListEmptyComponent={
              <EmptyState icon={SearchX} title="No exercise matches" message="Try another name." />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

function Choice({
  movement,
  history,
}: {
  movement: Movement;
  history?: TrainedHistory;
}): ReactNode {
  const navigation = useAppNavigation();
  const format = useFormat();
  const today = useToday();
  const last = history?.recent.at(-1);
  return (
    <RowGroup>
      <ListRow
        title={movementName(movement)}
        detail={factLine(
          history && format.count(history.sessionCount, 'workout'),
          last && format.recentDay(last.day, today),
        )}
        leading={<MovementThumbnail movement={movement} />}
        trailing={null}
        onPress={() => navigation.popTo('Stats', { variationId: movement.variation.id })}
      />
    </RowGroup>
  );
}
