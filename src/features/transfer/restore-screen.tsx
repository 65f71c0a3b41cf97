import type { ReactNode } from 'react';
import { restoreBackup } from '../../actions/transfer/restore';
import { describeLoss } from '../../domain/backup/contents';
import { dayOf } from '../../domain/time/day';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Scroll } from '../../ui/scroll';
import { useSheets } from '../../ui/sheets/sheets';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toasts';
import { useFormat } from '../app-state/hooks';
import { useAppNavigation } from '../navigation/routes';
import { ContentsTable } from './contents-table';
import { openedBackup } from './handover';
import { useProgress, useWork } from './use-work';
import { WorkProgress } from './work-progress';

export function RestoreScreen(): ReactNode {
  const backup = openedBackup.useTaken();
  const { createdAt, fileName, holds, replaces } = backup;
  const navigation = useAppNavigation();
  const format = useFormat();
  const sheets = useSheets();
  const toast = useToast();
  const progress = useProgress();
  const work = useWork(progress, { doing: 'Restoring', failed: 'Nothing was restored' });
  const loss = describeLoss(replaces, format);

  async function restore(): Promise<void> {
    const confirmed =
      !loss ||
      (await sheets.confirm({
        title: 'Replace everything on this phone?',
        message: `The backup takes the place of ${loss}. This cannot be undone.`,
        confirmLabel: 'Replace everything',
      }));
    if (!confirmed) return;
    if (!(await work((app, pace) => restoreBackup(app, backup, pace).then(() => true)))) return;
    navigation.popToTop();
    toast({ title: 'Backup restored' });
  }

  return (
    <Screen
      title="Restore"
      footer={
        <WorkProgress progress={progress}>
          <Button label="Restore this backup" kind="primary" onPress={restore} />
        </WorkProgress>
      }
    >
      <Scroll>
        <Stack>
          <Text variant="title">
            Made on {format.day(dayOf(createdAt))} at {format.time(createdAt)}
          </Text>
          <Text tone="muted">{fileName}</Text>
        </Stack>
        {(replaces.lastWorkout ?? '') > (holds.lastWorkout ?? '') && (
          <Notice
            error
            message="This phone has newer workouts than the backup. To keep them, go back and export them as CSV, then import that file after restoring."
          />
        )}
        <ContentsTable holds={holds} replaces={replaces} />
        <Notice
          message={
            loss
              ? 'Restoring replaces all that is on this phone, settings included. Nothing is merged.'
              : 'Your settings come from the backup too.'
          }
        />
      </Scroll>
    </Screen>
  );
}
