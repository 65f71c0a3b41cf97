import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { deleteAllData } from '../../actions/delete-all-data';
import { dayOf } from '../../domain/time/day';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useSheets } from '../../ui/sheets/sheets';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toasts';
import { useAppState, useFormat } from '../app-state/hooks';
import { useRun } from '../app-state/use-run';
import { FormField } from '../fields/form-fields';
import { useAppNavigation } from '../navigation/routes';

const CONFIRMATION = 'DELETE';

export function DataSettings(): ReactNode {
  const navigation = useAppNavigation();
  const lastBackupAt = useAppState((state) => state.preferences.lastBackupAt);
  const format = useFormat();
  const run = useRun('Not everything was deleted');
  const sheets = useSheets();
  const toast = useToast();

  async function deleteAll(): Promise<void> {
    const confirmed = await sheets.form<true>({
      title: 'Delete all data?',
      render: (answer) => <DeleteAllForm onConfirm={() => answer(true)} />,
    });
    if (!confirmed || !(await run(deleteAllData)).ok) return;
    navigation.popToTop();
    toast({ title: 'All data deleted' });
  }

  return (
    <Section title="Your data">
      <RowGroup>
        <ListRow
          title="Backup, import and export"
          detail={
            lastBackupAt === null
              ? 'No backup yet'
              : `Last backup: ${format.day(dayOf(lastBackupAt))}, ${format.time(lastBackupAt)}`
          }
          onPress={() => navigation.navigate('Transfer')}
        />
      </RowGroup>
      <Text variant="detail" tone="muted">
        Rung has no account and sends nothing anywhere. The backup that your phone itself makes may
        include your log.
      </Text>
      <Button label="Delete all data" kind="danger" onPress={deleteAll} />
    </Section>
  );
}

function DeleteAllForm({ onConfirm }: { onConfirm: () => void }): ReactNode {
  const { control } = useForm({ defaultValues: { word: '' } });
  const word = useWatch({ control, name: 'word' });
  return (
    <>
      <Text tone="muted">
        This deletes every workout, record, routine, goal and setting, and your own exercises,
        skills and photos. The bundled catalogue stays. It cannot be undone.
      </Text>
      <FormField
        control={control}
        name="word"
        label={`Type ${CONFIRMATION} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Button
        label="Delete all data"
        kind="danger"
        disabled={word.trim() !== CONFIRMATION}
        onPress={onConfirm}
      />
    </>
  );
}
