import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { groupBy } from '../../domain/collections';
import { recordsOfUnsaved } from '../../domain/history/unsaved';
import { addExercise } from '../../domain/sessions/add-exercise';
import { runsOf } from '../../domain/sessions/groups';
import { nextSet } from '../../domain/sessions/next-set';
import { previousEntry } from '../../domain/sessions/previous';
import { findSet, occurrenceOf } from '../../domain/sessions/sets';
import type { Block, Session } from '../../domain/sessions/types';
import { Button } from '../../ui/button';
import { Row, useIsCramped } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Scroll } from '../../ui/scroll';
import { useSheets } from '../../ui/sheets/sheets';
import { EmptyState } from '../../ui/states';
import { useCatalogue, useServices } from '../app-state/hooks';
import { Loaded } from '../app-state/loaded';
import { useStableCallback } from '../app-state/use-stable-callback';
import { useExercisePicker } from '../exercise-picker/use-exercise-picker';
import { CurrentStepsProvider } from '../skills/step-progress';
import { BlockCard } from './block-card';
import { BlockGroup } from './block-group';
import { DetailsFields } from './details-fields';
import { EditorContext, type SessionCommands, type WeightFocus } from './editor-context';
import { useBlockMenu } from './use-block-menu';
import { useHistoriesBefore, useReadHistoryBefore } from './use-histories-before';
import { useSetMenu } from './use-set-menu';
import { WeightTools } from './weight-tools';

interface SessionEditorProps {
  session: Session;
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

/** The screen on which a workout is logged, live or afterwards. */
export function SessionEditor({
  session,
  commands,
  subtitle,
  mainAction,
  opening,
  closing,
}: SessionEditorProps): ReactNode {
  const { edit } = commands;
  const { blocks } = session;
  const { newId } = useServices();
  const catalogue = useCatalogue();
  const sheets = useSheets();
  const cramped = useIsCramped();
  const pickExercises = useExercisePicker();
  const readHistoryBefore = useReadHistoryBefore(session);
  const histories = useHistoriesBefore(session);
  const [weightFocus, focusWeight] = useState<WeightFocus | null>(null);
  const [revealedIds, setRevealedIds] = useState<string[]>([]);
  const [firstIds] = useState(() => blocks.map(({ id }) => id));

  const records = recordsOfUnsaved(session, histories.data ?? new Map(), catalogue);
  const recordsByVariation = groupBy(records, (record) => record.variationId);
  const next = session.status === 'active' ? nextSet(session) : undefined;
  const weighed = weightFocus && findSet(session, weightFocus.setId);

  const openSetMenu = useStableCallback(useSetMenu(session, edit, records));
  const openBlockMenu = useStableCallback(
    useBlockMenu(session, edit, {
      revealedIds,
      reveal: (id) => setRevealedIds([...revealedIds, id]),
    }),
  );
  const editor = useMemo(() => {
    // The weight tools close with any menu, so they never act on a row that was left behind.
    const leavingWeight = (open: (id: string) => void) => (id: string) => {
      focusWeight(null);
      open(id);
    };
    return {
      ...commands,
      focusWeight,
      openSetMenu: leavingWeight(openSetMenu),
      openBlockMenu: leavingWeight(openBlockMenu),
    };
  }, [commands, openSetMenu, openBlockMenu]);

  async function addExercises(): Promise<void> {
    focusWeight(null);
    for (const variationId of await pickExercises()) {
      const history = await readHistoryBefore(variationId);
      if (!history || !(await edit(addExercise(variationId, history, newId)))) return;
    }
  }

  const openDetails = (): void =>
    sheets.open({
      title: 'Title and notes',
      render: (close) => <DetailsFields session={session} edit={edit} onDone={close} />,
    });

  const renderBlock = (block: Block): ReactNode => (
    <BlockCard
      key={block.id}
      block={block}
      history={histories.data?.get(block.variationId)}
      previous={previousEntry(histories.data?.get(block.variationId), session.sourceRoutineId)}
      occurrence={occurrenceOf(blocks, blocks.indexOf(block))}
      records={recordsByVariation.get(block.variationId)}
      nextSetId={next?.block === block ? next.set.id : undefined}
      revealsOtherMeasure={revealedIds.includes(block.id)}
      isNew={!firstIds.includes(block.id)}
      bodyWeightKg={session.bodyWeightKg}
      cramped={cramped}
    />
  );

  return (
    <EditorContext value={editor}>
      <Screen
        title={session.title}
        subtitle={subtitle}
        actions={mainAction}
        footer={
          weighed && (
            <WeightTools
              focus={weightFocus}
              canBeAssisted={catalogue.movement(weighed.block.variationId).exercise.usesBodyWeight}
            />
          )
        }
      >
        <Scroll dense>
          {opening}
          <Loaded query={histories}>
            {() => (
              <CurrentStepsProvider session={session}>
                {runsOf(blocks).map((run) => (
                  <BlockGroup key={run[0]?.id} size={run.length}>
                    {run.map(renderBlock)}
                  </BlockGroup>
                ))}
                {blocks.length === 0 && (
                  <EmptyState
                    icon={Dumbbell}
                    title="No exercises yet"
                    message="Add an exercise, enter a set and tick it when it is done."
                  />
                )}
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
              </CurrentStepsProvider>
            )}
          </Loaded>
        </Scroll>
      </Screen>
    </EditorContext>
  );
}
