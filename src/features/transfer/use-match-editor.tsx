import { suggestTraits } from '../../domain/import/match/traits';
import type { SettledName } from '../../domain/import/settle';
import type { Match } from '../../domain/import/types';
import { useSheets } from '../../ui/sheets/sheets';
import { useFormat } from '../app-state/hooks';
import { useExercisePicker } from '../exercise-picker/use-exercise-picker';
import { MatchForm } from './match-form';

/** Lets the trainee say what a name becomes. It resolves to null when they leave it as it is. */
export function useMatchEditor(): (matched: SettledName) => Promise<Match | null> {
  const format = useFormat();
  const sheets = useSheets();
  const pickExercise = useExercisePicker();
  return async (matched) => {
    const { name, sets } = matched;
    const answer = await sheets.form<Match | 'pick'>({
      title: name.text,
      detail: `${format.count(sets.length, 'set')} in the file`,
      render: (give) => (
        <MatchForm
          matched={matched}
          suggested={suggestTraits(name, sets)}
          onSave={give}
          onPick={() => give('pick')}
        />
      ),
    });
    if (answer !== 'pick') return answer;
    const [variationId] = await pickExercise({ title: `Match ${name.text}`, multiple: false });
    return variationId ? { target: { variationId } } : null;
  };
}
