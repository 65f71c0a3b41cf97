import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { movementName } from '../../../domain/catalogue/movement-name';
import type { Skill, SkillStep } from '../../../domain/catalogue/types';
import { moveItem } from '../../../domain/collections';
import { describeCriterion } from '../../../domain/skills/describe-step';
import { describeStepsProblem, skillsRequiring } from '../../../domain/skills/edit-skill';
import { newStep } from '../../../domain/skills/edit-step';
import { listOf } from '../../../domain/words';
import { Button, IconButton } from '../../../ui/button';
import { RowGroup } from '../../../ui/card';
import { DraggableList } from '../../../ui/draggable-list';
import { useHasRoomForPicture } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { useSheets } from '../../../ui/sheets/sheets';
import { Text } from '../../../ui/text';
import { useCatalogue, useServices } from '../../app-state/hooks';
import { useExercisePicker } from '../../exercise-picker/use-exercise-picker';
import { MovementThumbnail } from '../../exercises/movement-thumbnail';
import { StepForm } from './step-form';

interface StepsFieldProps {
  control: Control<Skill>;
  /** The rest of the form, which scrolls with the steps. */
  header: ReactNode;
  footer: ReactNode;
}

export function StepsField({ control, header, footer }: StepsFieldProps): ReactNode {
  const { movement, skills } = useCatalogue();
  const { newId } = useServices();
  const pictured = useHasRoomForPicture();
  const sheets = useSheets();
  const pickExercises = useExercisePicker();
  const rules = { validate: describeStepsProblem };
  const { value: steps, onChange } = useController({ control, name: 'steps', rules }).field;
  const nameOf = ({ variationId }: SkillStep): string => movementName(movement(variationId));
  const move = (from: number, to: number): void => onChange(moveItem(steps, from, to));

  async function add(): Promise<void> {
    const picked = await pickExercises({ title: 'Add step', multiple: true });
    if (picked.length === 0) return;
    onChange([...steps, ...picked.map((variationId) => newStep(newId(), movement(variationId)))]);
  }

  async function edit(step: SkillStep): Promise<void> {
    const edited = await sheets.form<SkillStep>({
      title: nameOf(step),
      detail: 'Mastered when one workout has these sets.',
      render: (answer) => <StepForm step={step} onDone={answer} />,
    });
    if (edited) onChange(steps.map((other) => (other.id === step.id ? edited : other)));
  }

  async function remove(step: SkillStep): Promise<void> {
    const dependants = listOf(skillsRequiring([step.id], skills).map(({ name }) => name));
    const loss = dependants && `, and it stops being a prerequisite of ${dependants}`;
    const confirmed = await sheets.confirm({
      title: `Remove ${nameOf(step)}?`,
      message: `Its criterion and note go with it${loss}.`,
      confirmLabel: 'Remove step',
    });
    if (confirmed) onChange(steps.filter(({ id }) => id !== step.id));
  }

  const openMenu = (step: SkillStep, at: number): void =>
    sheets.menu({
      title: nameOf(step),
      items: [
        { label: 'Edit criterion', icon: Pencil, onPress: () => edit(step) },
        at > 0 && { label: 'Move up', icon: ArrowUp, onPress: () => move(at, at - 1) },
        steps[at + 1] && { label: 'Move down', icon: ArrowDown, onPress: () => move(at, at + 1) },
        { label: 'Remove', icon: Trash, danger: true, onPress: () => remove(step) },
      ],
    });

  return (
    <DraggableList
      items={steps}
      keyOf={({ id }) => id}
      onMove={move}
      header={
        <>
          {header}
          <Section title="Steps">
            <Text variant="detail" tone="muted">
              Easiest first. Tap a step to set what masters it.
            </Text>
          </Section>
        </>
      }
      renderItem={(step, index, handle) => (
        <RowGroup>
          <ListRow
            title={`${index + 1}. ${nameOf(step)}`}
            detail={describeCriterion(step)}
            leading={pictured && <MovementThumbnail movement={movement(step.variationId)} />}
            onPress={() => edit(step)}
            action={
              <>
                <IconButton
                  label={`Step ${index + 1} options`}
                  icon={Ellipsis}
                  onPress={() => openMenu(step, index)}
                />
                {handle}
              </>
            }
          />
        </RowGroup>
      )}
      footer={
        <>
          <Button label="Add step" icon={Plus} onPress={add} />
          {footer}
        </>
      }
    />
  );
}
