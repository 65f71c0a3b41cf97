import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { addExercise } from '../../domain/sessions/add-exercise';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Scroll } from '../../ui/scroll';
import { useSheets } from '../../ui/sheets/sheets';
import { useServices } from '../app-state/hooks';
import { useExercisePicker } from '../exercise-picker/use-exercise-picker';
import { DetailsFields } from './details-fields';
import type { EditedSession } from './edited-session';
import type { SessionCommands, WeightFocus } from './editor-context';
import { SessionBlocks } from './session-blocks';
import { useReadHistoryBefore } from './use-read-history-before';
import { WeightTools } from './weight-tools';

interface SessionEditorProps {
  source: EditedSession;
  /** It has to stay the same object. */
  commands: SessionCommands;
  subtitle: ReactNode;
  /** Finish or Save. */
  mainAction: ReactNode;
  /** Stands above the blocks. */
  opening?: ReactNode;
  /** Stands beside "Title and notes". */
  closing?: ReactNode;
}

/** The screen on which a workout is logged, live or afterwards. A tick renders only its blocks. */
export function SessionEditor({
  source,
  commands,
  subtitle,
  mainAction,
  opening,
  closing,
}: SessionEditorProps): ReactNode {
  const { edit } = commands;
  const { newId } = useServices();
  const title = useSyncExternalStore(source.subscribe, () => source.getState().title);
  const sheets = useSheets();
  const pickExercises = useExercisePicker();
  const readHistoryBefore = useReadHistoryBefore();
  const [weightFocus, focusWeight] = useState<WeightFocus | null>(null);

  async function addExercises(): Promise<void> {
    focusWeight(null);
    for (const variationId of await pickExercises()) {
      const history = await readHistoryBefore(source.getState(), variationId);
      if (!history || !(await edit(addExercise(variationId, history, newId)))) return;
    }
  }

  const openDetails = (): void =>
    sheets.open({
      title: 'Title and notes',
      render: (close) => <DetailsFields session={source.getState()} edit={edit} onDone={close} />,
    });

  return (
    <Screen
      avoidsKeyboard
      title={title}
      subtitle={subtitle}
      actions={mainAction}
      footer={weightFocus && <WeightTools focus={weightFocus} focusWeight={focusWeight} />}
    >
      <Scroll dense>
        {opening}
        <SessionBlocks source={source} commands={commands} focusWeight={focusWeight}>
          <Button label="Add exercise" icon={Plus} onPress={addExercises} />
          <Row wrap>
            <Button
              label="Title and notes"
              icon={NotebookPen}
              kind="quiet"
              small
              grow
              onPress={openDetails}
            />
            {closing}
          </Row>
        </SessionBlocks>
      </Scroll>
    </Screen>
  );
}
