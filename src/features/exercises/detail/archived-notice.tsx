import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { bringBack } from '../../../actions/exercises/remove-entry';
import type { Movement } from '../../../domain/catalogue/catalogue';
import { Notice } from '../../../ui/notice';
import { useRun } from '../../app-state/use-run';

export function ArchivedNotice({ movement }: { movement: Movement }): ReactNode {
  const run = useRun();
  const { exercise, variation } = movement;
  const entry = [exercise, variation].find(({ archived }) => archived);
  if (!entry) return null;

  const noun = exercise.archived ? 'exercise' : 'variation';
  if (entry.builtIn) {
    const message = `This ${noun} has left Rung’s catalogue. Your sets and records stay.`;
    return <Notice icon={Archive} message={message} />;
  }
  return (
    <Notice
      icon={Archive}
      message={`This ${noun} is archived, so lists and the picker leave it out.`}
      action={{ label: 'Bring back', onPress: () => run(bringBack, variation.id) }}
    />
  );
}
