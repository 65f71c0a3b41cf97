import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { exerciseNameClash } from '../../domain/catalogue/names';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { EmptyState } from '../../ui/states';
import { space } from '../../ui/tokens';
import { useCatalogue } from '../app-state/hooks';

interface ResultsEndProps {
  search: string;
  empty: boolean;
  onCreate: () => void;
  /** Given while a filter besides the search is on. */
  onClearFilters?: () => void;
}

/** The ways on from the end of a list of exercises, for a trainee who has not found theirs. */
export function ResultsEnd({
  search,
  empty,
  onCreate,
  onClearFilters,
}: ResultsEndProps): ReactNode {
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
