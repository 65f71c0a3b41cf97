import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { placedSteps } from '../../../domain/catalogue/catalogue';
import { movementName } from '../../../domain/catalogue/movement-name';
import type { Skill } from '../../../domain/catalogue/types';
import { unique } from '../../../domain/collections';
import { describeCriterion } from '../../../domain/skills/describe-step';
import { describeCycle, stepIdsOf } from '../../../domain/skills/edit-skill';
import { factLine } from '../../../domain/words';
import { Button, IconButton } from '../../../ui/button';
import { RowGroup } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { useSheets } from '../../../ui/sheets/sheets';
import { Text } from '../../../ui/text';
import { useCatalogue } from '../../app-state/hooks';
import { MovementThumbnail } from '../../exercises/movement-thumbnail';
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
        {required.map(({ skill, step, number }) => {
          const movement = catalogue.movement(step.variationId);
          const place = `${skill.name}, step ${number}`;
          return (
            <ListRow
              key={step.id}
              title={movementName(movement)}
              detail={factLine(describeCriterion(step), place)}
              leading={<MovementThumbnail movement={movement} />}
              action={
                <IconButton
                  label={`Remove ${place}`}
                  icon={X}
                  onPress={() => onChange(stepIds.filter((id) => id !== step.id))}
                />
              }
            />
          );
        })}
      </RowGroup>
      <Button label="Add prerequisite" icon={Plus} onPress={add} />
    </Section>
  );
}
