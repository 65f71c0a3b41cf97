import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ImportPlan } from '../../domain/import/plan';
import { describeAnswers } from '../../domain/import/questions';
import type { SettledName } from '../../domain/import/settle';
import type { ImportChoices } from '../../domain/import/types';
import { RowGroup } from '../../ui/card';
import { Stack } from '../../ui/layout';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { Scroll } from '../../ui/scroll';
import { Segmented } from '../../ui/segmented';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { useFormat } from '../app-state/hooks';
import { PreviewRow, type PreviewItem } from './preview-row';
import { PreviewSummary } from './preview-summary';
import { useMatchEditor } from './use-match-editor';

const HINTS = {
  names: 'Tap a name to change what it becomes. Your choice is remembered.',
  workouts: 'Each can be edited in History afterwards.',
  deleted: 'Switch on any that you want back.',
  skipped: 'These rows are left out. To keep one, correct it in the file before you import.',
};

type Part = keyof typeof HINTS;

function firstPart({ sessions, updates, deleted }: ImportPlan): Part {
  // Bringing one back can raise a question, after which the preview starts afresh.
  if (deleted.some(({ isBack }) => isBack)) return 'deleted';
  if (sessions.length > 0) return 'names';
  if (updates.length > 0) return 'workouts';
  return deleted.length > 0 ? 'deleted' : 'skipped';
}

interface ImportPreviewProps {
  plan: ImportPlan;
  choices: ImportChoices;
  onChoose: (choices: ImportChoices) => Promise<void>;
}

export function ImportPreview({ plan, choices, onChoose }: ImportPreviewProps): ReactNode {
  const { sessions, updates, names, skipped } = plan;
  const workouts = [...sessions, ...updates].reverse();
  const deleted = [...plan.deleted].reverse();
  const parts = { names, workouts, deleted, skipped };
  const format = useFormat();
  const editMatch = useMatchEditor();
  const [part, setPart] = useState(() => firstPart(plan));

  function bringBack(key: string, isBack: boolean): Promise<void> {
    const others = (choices.broughtBack ?? []).filter((one) => one !== key);
    return onChoose({ ...choices, broughtBack: isBack ? [...others, key] : others });
  }

  async function change(name: SettledName): Promise<void> {
    const match = await editMatch(name);
    if (!match) return;
    await onChoose({ ...choices, matches: new Map(choices.matches).set(name.name.key, match) });
  }

  if (workouts.length + deleted.length + skipped.length === 0) {
    return (
      <Scroll>
        <EmptyState
          icon={CircleCheck}
          title="Nothing new"
          message="Every workout in this file is in your log already. A later export adds only what is new."
        />
      </Scroll>
    );
  }

  const answers = describeAnswers(choices, format);
  const header = (
    <Stack gap="md" style={styles.header}>
      <PreviewSummary plan={plan} />
      {!!answers && (
        <RowGroup>
          <ListRow
            title="Change your answers"
            detail={answers}
            onPress={() => onChoose({ matches: choices.matches, broughtBack: choices.broughtBack })}
          />
        </RowGroup>
      )}
      <Segmented<Part>
        label="Preview"
        value={part}
        onChange={setPart}
        options={[
          { value: 'names', label: 'Exercises' },
          { value: 'workouts', label: 'Workouts' },
          ...(['deleted', 'skipped'] as const)
            .filter((value) => value === part || parts[value].length > 0)
            .map((value) => ({ value, label: `${format.number(parts[value].length)} ${value}` })),
        ]}
      />
      <Text variant="detail" tone="muted">
        {parts[part].length > 0 ? HINTS[part] : 'There are none.'}
      </Text>
    </Stack>
  );

  return (
    <List<PreviewItem>
      data={parts[part]}
      getItemType={() => part}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <PreviewRow item={item} onChange={change} onBringBack={bringBack} />
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { marginBottom: space.md } });
