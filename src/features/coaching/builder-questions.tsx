import type { ReactNode } from 'react';
import { EQUIPMENT_LABELS } from '../../domain/catalogue/labels';
import { equipmentOfSkills } from '../../domain/coaching/equipment';
import type { Preferences } from '../../domain/settings/types';
import type { SkillStanding } from '../../domain/skills/standing';
import { ChipChoice, ManyOf } from '../../ui/choices';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { useCatalogue } from '../app-state/hooks';
import { useAppNavigation } from '../navigation/routes';

export type Answers = NonNullable<Preferences['trainingSetup']> & { skippedGoalIds: string[] };

const LENGTHS = [15, 20, 30, 45, 60, 90].map((value) => ({ value, label: `${value} min` }));

interface BuilderQuestionsProps {
  goals: readonly SkillStanding[];
  answers: Answers;
  onChange: (answers: Answers) => void;
}

export function BuilderQuestions({ goals, answers, onChange }: BuilderQuestionsProps): ReactNode {
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  const { equipment, minutes, skippedGoalIds } = answers;
  const goalIds = goals.map(({ skill }) => skill.id);
  const goalsBut = (ids: string[]): string[] => goalIds.filter((id) => !ids.includes(id));

  return (
    <>
      <Section title="Goals">
        {goals.length === 0 ? (
          <Notice
            message="You have no goals yet, so this will be a routine for the whole body."
            action={{ label: 'Browse Skills', onPress: () => navigation.navigate('Skills') }}
          />
        ) : (
          <ManyOf
            label="Goals"
            options={goals.map(({ skill }) => ({ value: skill.id, label: skill.name }))}
            chosen={goalsBut(skippedGoalIds)}
            onChange={(chosen) => onChange({ ...answers, skippedGoalIds: goalsBut(chosen) })}
          />
        )}
      </Section>
      <Section title="Equipment at hand">
        <ManyOf
          label="Equipment at hand"
          options={equipmentOfSkills(catalogue).map((value) => ({
            value,
            label: EQUIPMENT_LABELS[value],
          }))}
          chosen={equipment}
          onChange={(chosen) => onChange({ ...answers, equipment: chosen })}
        />
      </Section>
      <Section title="Time available">
        <ChipChoice
          label="Time available"
          options={LENGTHS}
          value={minutes}
          onChange={(chosen) => onChange({ ...answers, minutes: chosen })}
        />
      </Section>
    </>
  );
}
