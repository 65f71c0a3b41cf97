import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { Skill } from '../../../domain/catalogue/types';
import { unique } from '../../../domain/collections';
import { placedSteps } from '../../../domain/skills/choose-steps';
import { describeCycle, stepIdsOf } from '../../../domain/skills/edit-skill';
import { Button, IconButton } from '../../../ui/button';
import { RowGroup } from '../../../ui/card';
import { Section } from '../../../ui/section';
import { useSheets } from '../../../ui/sheets/sheets';
import { Text } from '../../../ui/text';
import { useCatalogue } from '../../app-state/hooks';
import { PrerequisiteRow } from '../prerequisite-row';
import { stepMenuItem } from '../step-menu-item';
import { SkillChoice } from './skill-choice';

interface PrerequisitesFieldProps {
  control: Control<Skill>;
  /** The skill as the form has it now. */
  getSkill: () => Skill;
}

export function PrerequisitesField({ control, getSkill }: PrerequisitesFieldProps): ReactNode {
  const catalogue = useCatalogue();
  const sheets = useSheets();
  const { value: stepIds, onChange } = useController({ control, name: 'requiredStepIds' }).field;
  const required = stepIds.flatMap((id) => catalogue.findStep(id) ?? []);

  async function chooseStepOf(other: Skill, closeSkills: () => void): Promise<void> {
    const skill = getSkill();
    const name = skill.name.trim() || 'This skill';
    const tried = { ...skill, name, requiredStepIds: stepIdsOf(other) };
    const message = describeCycle(tried, catalogue.skills);
    if (message) {
      const title = `${other.name} cannot come first`;
      await sheets.ask({ title, message, error: true, answers: [], cancelLabel: 'OK' });
      return;
    }
    sheets.menu({
      title: other.name,
      detail: 'Which step has to be mastered?',
      items: placedSteps(other).map((placed) =>
        stepMenuItem(placed, catalogue, () => {
          onChange(unique([...stepIds, placed.step.id]));
          closeSkills();
        }),
      ),
    });
  }

  const add = (): void =>
    sheets.open({
      title: 'Add prerequisite',
      render: (close) => (
        <SkillChoice exceptId={getSkill().id} onChoose={(other) => chooseStepOf(other, close)} />
      ),
    });

  return (
    <Section title="Prerequisites">
      <Text variant="detail" tone="muted">
        Steps of other skills that come first. They advise, and lock nothing.
      </Text>
      <RowGroup>
        {required.map((placed) => (
          <PrerequisiteRow
            key={placed.step.id}
            required={placed}
            action={
              <IconButton
                label={`Remove ${placed.skill.name}, step ${placed.number}`}
                icon={X}
                onPress={() => onChange(stepIds.filter((id) => id !== placed.step.id))}
              />
            }
          />
        ))}
      </RowGroup>
      <Button label="Add prerequisite" icon={Plus} onPress={add} />
    </Section>
  );
}
