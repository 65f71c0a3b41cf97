import Cable from 'lucide-react-native/icons/cable';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { deleteBand } from '../../actions/preferences';
import type { Band } from '../../domain/settings/types';
import { IconButton } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { CreateButton } from '../../ui/header-buttons';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Scroll } from '../../ui/scroll';
import { useSheets } from '../../ui/sheets/sheets';
import { EmptyState } from '../../ui/states';
import { useAppState, useFormat } from '../app-state/hooks';
import { useRun } from '../app-state/use-run';
import { BandSwatch } from './band-swatch';
import { useBandForm } from './use-band-form';

export function BandsScreen(): ReactNode {
  const bands = useAppState((state) => state.preferences.bands);
  const format = useFormat();
  const run = useRun();
  const sheets = useSheets();
  const openForm = useBandForm();

  async function remove({ id, name }: Band): Promise<void> {
    const message = 'It leaves this list. Sets that you logged with it keep its name and weight.';
    if (await sheets.confirm({ title: `Delete ${name}?`, message, confirmLabel: 'Delete' }))
      await run(deleteBand, id);
  }

  return (
    <Screen
      title="Bands"
      actions={<CreateButton first={bands.length === 0} onPress={() => openForm()} />}
    >
      <Scroll>
        {bands.length === 0 && (
          <EmptyState
            icon={Cable}
            title="No bands yet"
            message="List your resistance bands, then pick one by name from an exercise’s menu in a workout."
          />
        )}
        <RowGroup>
          {bands.map((band) => (
            <ListRow
              key={band.id}
              title={band.name}
              detail={`About ${format.weight(band.assistanceKg)} of assistance`}
              leading={<BandSwatch colour={band.colour} />}
              onPress={() => openForm(band)}
              action={
                <IconButton
                  label={`Delete ${band.name}`}
                  icon={Trash}
                  onPress={() => remove(band)}
                />
              }
            />
          ))}
        </RowGroup>
      </Scroll>
    </Screen>
  );
}
