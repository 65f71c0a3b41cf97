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
  const words = records.map((record) => describeRecord(record, movement, format));
  const detail = words.map(({ sentence }) => sentence).join('\n');
  return {
    title: `New record · ${movementName(movement)}`,
    detail,
    brief: words.length > 1 ? words.map(({ brief }) => brief).join('\n') : detail,
    icon: Trophy,
    tone: 'record',
  };
}
