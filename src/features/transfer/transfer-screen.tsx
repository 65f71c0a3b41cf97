import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileDown from 'lucide-react-native/icons/file-down';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { dayOf } from '../../domain/time/day';
import { Button } from '../../ui/button';
import { Card, RowGroup } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Scroll } from '../../ui/scroll';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useAppState, useFormat, useToday } from '../app-state/hooks';
import { PastImports } from './past-imports';
import { useFileCommands } from './use-file-commands';
import { useProgress } from './use-work';
import { WorkProgress } from './work-progress';

export function TransferScreen(): ReactNode {
  const format = useFormat();
  const today = useToday();
  const lastBackupAt = useAppState((state) => state.preferences.lastBackupAt);
  const progress = useProgress();
  const commands = useFileCommands(progress);
  return (
    <Screen title="Backup, import and export">
      <Scroll>
        <WorkProgress progress={progress}>
          <Card>
            <Stack gap="xs">
              <Text variant="strong">
                {lastBackupAt === null
                  ? 'No backup yet'
                  : `Backed up on ${format.day(dayOf(lastBackupAt), today)} at ${format.time(lastBackupAt)}`}
              </Text>
              <Text variant="detail" tone="muted">
                One file holds your workouts, routines, goals, exercises, photos and settings. Keep
                it somewhere other than this phone.
              </Text>
            </Stack>
            <Button label="Back up now" kind="primary" onPress={commands.backUp} />
          </Card>
          <RowGroup>
            <ListRow
              title="Restore a backup"
              detail="See what it holds before anything is replaced"
              leading={<Icon shape={ArchiveRestore} tone="accentInk" />}
              onPress={commands.restore}
            />
          </RowGroup>
          <Section title="Other apps and spreadsheets">
            <RowGroup>
              <ListRow
                title="Import workouts"
                detail="A CSV file from Strong, Hevy, FitNotes or your own spreadsheet"
                leading={<Icon shape={FileDown} tone="accentInk" />}
                onPress={commands.importCsv}
              />
              <ListRow
                title="Export as CSV"
                detail="One row for each set, ready for a spreadsheet"
                leading={<Icon shape={FileSpreadsheet} tone="accentInk" />}
                onPress={commands.exportCsv}
              />
            </RowGroup>
          </Section>
          <PastImports progress={progress} />
        </WorkProgress>
      </Scroll>
    </Screen>
  );
}
