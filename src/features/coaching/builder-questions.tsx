import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EQUIPMENT_LABELS } from '../../domain/catalogue/labels';
import { equipmentOfSkills } from '../../domain/coaching/equipment';
import type { Preferences } from '../../domain/settings/types';
import type { SkillStanding } from '../../domain/skills/standing';
import { Chip, ChipChoice } from '../../ui/choices';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { useCatalogue } from '../app-state/hooks';
import { useAppNavigation } from '../navigation/routes';

export type Answers = NonNullable<Preferences['trainingSetup']> & { skippedGoalIds: string[] };

const LENGTHS = [15, 20, 30, 45, 60, 90].map((value) => ({ value, label: `${value} min` }));

function toggle<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

interface BuilderQuestionsProps {
  goals: readonly SkillStanding[];
  answers: Answers;
  onChange: (answers: Answers) => void;
}

export function BuilderQuestions({ goals, answers, onChange }: BuilderQuestionsProps): ReactNode {
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  const { equipment, minutes, skippedGoalIds } = answers;
  const choice = (
    key: string,
    label: string,
    selected: boolean,
    toggled: Partial<Answers>,
  ): ReactNode => (
    <Chip
      key={key}
      label={label}
      selected={selected}
      icon={selected ? Check : Plus}
      onPress={() => onChange({ ...answers, ...toggled })}
    />
  );
  return (
    <>
      <Section title="Goals">
        {goals.length === 0 ? (
          <Notice
            message="You have no goals yet, so this will be a routine for the whole body."
            action={{ label: 'Browse Skills', onPress: () => navigation.navigate('Skills') }}
          />
        ) : (
          <Row wrap style={styles.chips}>
            {goals.map(({ skill: { id, name } }) =>
              choice(id, name, !skippedGoalIds.includes(id), {
                skippedGoalIds: toggle(skippedGoalIds, id),
              }),
            )}
          </Row>
        )}
      </Section>
      <Section title="Equipment at hand">
        <Row wrap style={styles.chips}>
          {equipmentOfSkills(catalogue).map((item) =>
            choice(item, EQUIPMENT_LABELS[item], equipment.includes(item), {
              equipment: toggle(equipment, item),
            }),
          )}
        </Row>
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

const styles = StyleSheet.create({ chips: { columnGap: 6, rowGap: 0 } });
