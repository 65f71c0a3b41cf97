import Trophy from 'lucide-react-native/icons/trophy';
import { movementName } from '../../domain/catalogue/movement-name';
import { describeRecord } from '../../domain/records/describe-record';
import type { PersonalRecord } from '../../domain/records/types';
import type { Toast } from '../../ui/toasts';
import type { AppState } from '../app-state/app-state';

/** One toast for all that a set has beaten, if it has beaten anything. */
export function recordToast(
  records: readonly PersonalRecord[],
  { catalogue, format }: AppState,
): Toast | null {
  if (!records[0]) return null;
  const movement = catalogue.movement(records[0].variationId);
  return {
    title: `New record · ${movementName(movement)}`,
    detail: records.map((record) => describeRecord(record, movement, format).sentence).join('\n'),
    icon: Trophy,
    tone: 'record',
  };
}
