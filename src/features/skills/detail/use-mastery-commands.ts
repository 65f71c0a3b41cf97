import { useEffect, useRef } from 'react';
import { markSteps, putDecisions } from '../../../actions/skills/progress';
import { placedSteps, type PlacedStep } from '../../../domain/catalogue/catalogue';
import { unique } from '../../../domain/collections';
import { stepsImpliedBy, unmasteredUpTo } from '../../../domain/skills/choose-steps';
import type { SkillStanding, Standings } from '../../../domain/skills/standing';
import { countOf, listOf } from '../../../domain/words';
import { useSheets } from '../../../ui/sheets/sheets';
import { useToast } from '../../../ui/toasts';
import { useCatalogue } from '../../app-state/hooks';
import { useOnceAtATime } from '../../app-state/use-once-at-a-time';
import { useRun } from '../../app-state/use-run';
import { stepMenuItem } from '../step-menu-item';

interface MasteryCommands {
  toggle: (placed: PlacedStep) => Promise<void>;
  /** Asks for the hardest step that the trainee can do, and marks all that it implies. */
  place: () => void;
}

const MOST_SKILLS_NAMED = 4;

export function useMasteryCommands(standing: SkillStanding, standings: Standings): MasteryCommands {
  const catalogue = useCatalogue();
  const run = useRun();
  const sheets = useSheets();
  const toast = useToast();
  const withdraw = useRef<() => void>(null);
  useEffect(() => () => withdraw.current?.(), []);

  async function mark(steps: readonly PlacedStep[], mastered: boolean): Promise<void> {
    const ids = steps.map(({ step }) => step.id);
    const { value: replaced } = await run(markSteps, ids, mastered);
    if (!replaced) return;
    const names = unique(steps.map(({ skill }) => skill.name));
    withdraw.current = toast({
      title: `${countOf(steps.length, 'step')} ${mastered ? 'mastered' : 'unmastered'}`,
      detail: `In ${names.length > MOST_SKILLS_NAMED ? `${names.length} skills` : listOf(names)}`,
      action: { label: 'Undo', onPress: () => run(putDecisions, replaced) },
    });
  }

  const toggle = useOnceAtATime(async (placed: PlacedStep) => {
    if (standing.masteries[placed.number - 1]) return mark([placed], false);
    const all = unmasteredUpTo(standing, placed.number);
    if (all.length === 1) return mark(all, true);
    const chosen = await sheets.ask({
      title: 'Mark the earlier steps too?',
      message: `${countOf(all.length - 1, 'earlier step is', 'earlier steps are')} not mastered yet.`,
      answers: [
        { label: 'Mark earlier steps too', value: all, kind: 'primary' },
        { label: 'Only this step', value: [placed] },
      ],
    });
    if (chosen) await mark(chosen, true);
  });

  const place = (): void =>
    sheets.menu({
      title: 'Which is the hardest you can do?',
      detail: 'It is marked as mastered, with the earlier steps and all that they rest on.',
      items: placedSteps(standing.skill).map((placed) => {
        const implied = stepsImpliedBy(placed, standings);
        return implied.length > 0 && stepMenuItem(placed, catalogue, () => mark(implied, true));
      }),
    });

  return { toggle, place };
}
