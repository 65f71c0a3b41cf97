import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Imported } from '../../actions/transfer/import-csv';
import { groupBy } from '../../domain/collections';
import { describeImport } from '../../domain/import/describe-import';
import { capitalise, factLine } from '../../domain/words';
import { useAnnouncement } from '../../ui/announce';
import { Button } from '../../ui/button';
import { Row, Stack } from '../../ui/layout';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { useFormat } from '../app-state/hooks';
import { useAppNavigation } from '../navigation/routes';
import { EarnedRecords, EarnedSteps } from './earned-rows';
import { useUndoImport } from './use-undo-import';
import type { Progress } from './use-work';
import { WorkProgress } from './work-progress';

interface ImportResultProps {
  imported: Imported;
  progress: Progress;
}

export function ImportResult({ imported, progress }: ImportResultProps): ReactNode {
  const { sets, records, steps } = imported;
  const navigation = useAppNavigation();
  const format = useFormat();
  const undo = useUndoImport(progress);
  const headline = describeImport(imported, format);
  useAnnouncement(headline);

  const skills = [...groupBy(steps, ({ skill }) => skill).values()];
  const items = [
    ...(skills.length > 0 ? ['Steps mastered', ...skills] : []),
    ...(records.length > 0 ? ['Records', ...records] : []),
  ];
  return (
    <Screen
      title="Import"
      footer={
        <WorkProgress progress={progress}>
          <Row wrap>
            <Button
              label="Undo import"
              grow
              onPress={async () => (await undo(imported)) && navigation.goBack()}
            />
            <Button label="Done" kind="primary" grow onPress={() => navigation.popToTop()} />
          </Row>
        </WorkProgress>
      }
    >
      <List
        data={items}
        getItemType={(item) => (Array.isArray(item) ? 'steps' : typeof item)}
        ListHeaderComponent={
          <Stack style={styles.header}>
            <Text variant="display">{headline}</Text>
            <Text tone="muted">
              {capitalise(
                factLine(
                  sets > 0 && format.count(sets, 'set'),
                  steps.length > 0 && format.count(steps.length, 'skill step'),
                  items.length === 0 && 'your records stand as they were',
                ),
              )}
            </Text>
          </Stack>
        }
        renderItem={({ item }) => {
          if (typeof item === 'string') return <Section title={item} />;
          return Array.isArray(item) ? <EarnedSteps steps={item} /> : <EarnedRecords {...item} />;
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: space.md } });
