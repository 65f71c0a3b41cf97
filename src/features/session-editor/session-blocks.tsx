import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useMemo, useState, type ReactNode } from 'react';
import { observeGuidance, outlineOf, type Guidance } from '../../data/guidance';
import { groupBy } from '../../domain/collections';
import { recordsOfUnsaved } from '../../domain/history/unsaved';
import { runsOf } from '../../domain/sessions/groups';
import { nextSet } from '../../domain/sessions/next-set';
import { previousEntry } from '../../domain/sessions/previous';
import { occurrenceOf } from '../../domain/sessions/sets';
import type { Block, Session } from '../../domain/sessions/types';
import { useDrawnCount } from '../../ui/below-the-fold';
import { useIsCramped } from '../../ui/layout';
import { EmptyState } from '../../ui/states';
import { useCatalogue } from '../app-state/hooks';
import { Loaded } from '../app-state/loaded';
import { useQuery } from '../app-state/use-query';
import { useStableCallback } from '../app-state/use-stable-callback';
import { BlockCard } from './block-card';
import { BlockGroup } from './block-group';
import { useSession } from './edited-session';
import { EditorContext, type Editor, type SessionCommands } from './editor-context';
import { useAdvice } from './use-advice';
import { useBlockMenu } from './use-block-menu';
import { useSetMenu } from './use-set-menu';

const BLOCKS_IN_SIGHT = 2;

interface BlocksProps extends Pick<Editor, 'source' | 'focusWeight'> {
  commands: SessionCommands;
  /** What follows the blocks. It appears with the last of them, so that it never moves. */
  children: ReactNode;
}

export function SessionBlocks(props: BlocksProps): ReactNode {
  const session = useSession(props.source);
  const query = useQuery(observeGuidance, outlineOf(session));
  return (
    <Loaded query={query}>
      {(guidance) => <Blocks {...props} session={session} guidance={guidance} />}
    </Loaded>
  );
}

function Blocks({
  session,
  guidance,
  source,
  commands,
  focusWeight,
  children,
}: BlocksProps & { session: Session; guidance: Guidance }): ReactNode {
  const { blocks } = session;
  const cramped = useIsCramped();
  const advice = useAdvice(session, guidance);
  const shown = useDrawnCount(BLOCKS_IN_SIGHT);
  const [revealedIds, setRevealedIds] = useState<string[]>([]);
  const [firstIds] = useState(() => blocks.map(({ id }) => id));

  const records = recordsOfUnsaved(session, guidance.before, useCatalogue());
  const recordsByVariation = groupBy(records, (record) => record.variationId);
  const next = session.status === 'active' ? nextSet(session) : undefined;

  // The weight tools close with any menu, so they never act on a row that was left behind.
  const leavingWeight = (open: (id: string) => void) => (id: string) => {
    focusWeight(null);
    open(id);
  };
  const revealed = { revealedIds, reveal: (id: string) => setRevealedIds([...revealedIds, id]) };
  const openSetMenu = useStableCallback(leavingWeight(useSetMenu(session, commands.edit, records)));
  const openBlockMenu = useStableCallback(
    leavingWeight(useBlockMenu(session, commands.edit, revealed)),
  );
  const editor = useMemo(
    () => ({ ...commands, source, focusWeight, openSetMenu, openBlockMenu }),
    [commands, source, focusWeight, openSetMenu, openBlockMenu],
  );

  function renderBlock(block: Block): ReactNode {
    const index = blocks.indexOf(block);
    if (index >= shown) return null;
    const history = guidance.before.get(block.variationId);
    return (
      <BlockCard
        key={block.id}
        block={block}
        history={history}
        previous={previousEntry(history, session.sourceRoutineId)}
        occurrence={occurrenceOf(blocks, index)}
        records={recordsByVariation.get(block.variationId)}
        advice={advice}
        nextSetId={next?.block === block ? next.set.id : undefined}
        revealsOtherMeasure={revealedIds.includes(block.id)}
        isNew={!firstIds.includes(block.id)}
        cramped={cramped}
      />
    );
  }

  return (
    <EditorContext value={editor}>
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
      {blocks.length <= shown && children}
    </EditorContext>
  );
}
