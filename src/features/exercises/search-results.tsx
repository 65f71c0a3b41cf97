import type { FlashListProps } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { exerciseNameClash } from '../../domain/catalogue/names';
import { searchMovements } from '../../domain/catalogue/search';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { List } from '../../ui/list';
import { EmptyState } from '../../ui/states';
import { space } from '../../ui/tokens';
import { useCatalogue } from '../app-state/hooks';

const DRAW_DISTANCE = 250;

interface WaysOn {
  search: string;
  onCreate: () => void;
  /** Given while a filter besides the search is on. */
  onClearFilters?: () => void;
}

interface SearchResultsProps<Item>
  extends
    WaysOn,
    Pick<
      FlashListProps<Item>,
      'keyExtractor' | 'getItemType' | 'renderItem' | 'ListHeaderComponent'
    > {
  data: readonly Item[];
  /** Changes with the filters. */
  filterKey: string;
}

/** A list of exercises that changes with each keystroke. */
export function SearchResults<Item>({
  search,
  filterKey,
  onCreate,
  onClearFilters,
  ...list
}: SearchResultsProps<Item>): ReactNode {
  const query = `${filterKey} ${search}`;
  const [scrolledQuery, setScrolledQuery] = useState<string>();
  const catalogue = useCatalogue();
  // The first search and name check cost several times the later ones, so no keystroke pays them.
  useEffect(() => {
    requestIdleCallback(() => {
      searchMovements(catalogue, 'p');
      exerciseNameClash(catalogue, 'p');
    });
  }, [catalogue]);

  return (
    <List
      {...list}
      resetKey={query}
      // Rows out of sight would be half of a keystroke's work, so they wait for the first scroll.
      drawDistance={scrolledQuery === query ? DRAW_DISTANCE : 0}
      onScroll={({ nativeEvent }) =>
        setScrolledQuery(nativeEvent.contentOffset.y > 0 ? query : undefined)
      }
      ListFooterComponent={
        <ResultsEnd
          search={search}
          empty={list.data.length === 0}
          onCreate={onCreate}
          onClearFilters={onClearFilters}
        />
      }
    />
  );
}

/** The ways on from the end of a list of exercises, for a trainee who has not found theirs. */
function ResultsEnd({
  search,
  empty,
  onCreate,
  onClearFilters,
}: WaysOn & { empty: boolean }): ReactNode {
  const catalogue = useCatalogue();
  const name = search.trim();
  return (
    <Stack gap="sm" style={styles.end}>
      {empty && (
        <EmptyState
          icon={SearchX}
          title="No exercise matches"
          message={`Try ${onClearFilters ? 'fewer filters' : 'another name'}, or create your own.`}
        />
      )}
      {empty && onClearFilters && <Button label="Clear filters" onPress={onClearFilters} />}
      {!!name && !exerciseNameClash(catalogue, name) && (
        <Button label={`Create “${name}”`} icon={Plus} onPress={onCreate} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ end: { paddingTop: space.md } });
