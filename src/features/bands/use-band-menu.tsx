import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { SetValues } from '../../domain/sessions/types';
import type { Band } from '../../domain/settings/types';
import { useSheets } from '../../ui/sheets/sheets';
import { useAppState, useFormat } from '../app-state/hooks';
import { BandSwatch } from './band-swatch';
import { useBandForm } from './use-band-form';

export function useBandMenu(): (
  inUse: SetValues['band'],
  onChoose: (band: Band | null) => unknown,
) => void {
  const bands = useAppState((state) => state.preferences.bands);
  const format = useFormat();
  const sheets = useSheets();
  const addBand = useBandForm();
  return (inUse, onChoose) =>
    sheets.menu({
      title: 'Band',
      detail: 'Its assistance is entered as negative weight.',
      items: [
        ...bands.map((band) => ({
          label: band.name,
          detail: format.load(-band.assistanceKg, true),
          leading: <BandSwatch colour={band.colour} />,
          selected: band.name === inUse?.name && band.colour === inUse.colour,
          onPress: () => onChoose(band),
        })),
        inUse && { label: 'No band', icon: X, onPress: () => onChoose(null) },
        {
          label: 'Add a band',
          icon: Plus,
          onPress: () => addBand().then((band) => band && onChoose(band)),
        },
      ],
    });
}
