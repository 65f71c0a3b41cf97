import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { duplicateRoutine } from '../../actions/routines/edit-routines';
import type { ListedRoutine } from '../../domain/routines/due';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { useSheets } from '../../ui/sheets/sheets';
import { useToast } from '../../ui/toasts';
import { space } from '../../ui/tokens';
import { useRun } from '../app-state/use-run';
import { useAppNavigation } from '../navigation/routes';
import { FigureStrip } from './figure-strip';
import { RoutineRow } from './routine-row';
import { useDeleteRoutine } from './use-delete-routine';

interface RoutineCardProps extends ListedRoutine {
  due: boolean;
  onStart: () => unknown;
}

export function RoutineCard({ onStart, ...listed }: RoutineCardProps): ReactNode {
  const { routine, due } = listed;
  const navigation = useAppNavigation();
  const run = useRun();
  const sheets = useSheets();
  const toast = useToast();
  const remove = useDeleteRoutine();
  const edit = (routineId: string): void => navigation.navigate('RoutineEditor', { routineId });

  async function duplicate(): Promise<void> {
    const copy = (await run(duplicateRoutine, routine.id)).value;
    if (!copy) return;
    toast({ title: `${copy.name} added`, action: { label: 'Edit', onPress: () => edit(copy.id) } });
  }

  const openMenu = (): void =>
    sheets.menu({
      title: routine.name,
      items: [
        { label: 'Edit', icon: Pencil, onPress: () => edit(routine.id) },
        { label: 'Duplicate', icon: Copy, onPress: duplicate },
        { label: 'Delete', icon: Trash, danger: true, onPress: () => remove(routine) },
      ],
    });

  return (
    <Card role="group" aria-label={routine.name} style={styles.card}>
      <RoutineRow
        {...listed}
        onPress={() => edit(routine.id)}
        action={<IconButton label={`${routine.name} options`} icon={Ellipsis} onPress={openMenu} />}
      />
      <Row wrap style={styles.foot}>
        <FigureStrip items={routine.items} />
        <Button
          label="Start"
          icon={Play}
          kind={due ? 'primary' : 'secondary'}
          small
          onPress={onStart}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  foot: { justifyContent: 'space-between', padding: space.md, paddingTop: 0 },
});
