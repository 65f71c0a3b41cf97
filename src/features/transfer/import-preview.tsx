import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isUnspecified } from '../../domain/import/match/unspecified';
import type { ImportPlan } from '../../domain/import/plan';
import { describeAnswers } from '../../domain/import/questions';
import type { SettledName } from '../../domain/import/settle';
import type { ImportChoices } from '../../domain/import/types';
import { RowGroup } from '../../ui/card';
import { Stack } from '../../ui/layout';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Scroll } from '../../ui/scroll';
import { Segmented } from '../../ui/segmented';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { TotalsGrid } from '../../ui/totals-grid';
import { useFormat } from '../app-state/hooks';
import { PreviewRow, type PreviewItem } from './preview-row';
import { useMatchEditor } from './use-match-editor';

const HINTS = {
  names: 'Tap a name to change what it becomes. Your choice is remembered.',
  workouts: 'Each can be edited in History afterwards.',
  skipped: 'These rows are left out. To keep one, correct it in the file before you import.',
};

interface ImportPreviewProps {
  plan: ImportPlan;
  choices: ImportChoices;
  onChoose: (choices: ImportChoices) => Promise<void>;
}

export function ImportPreview({ plan, choices, onChoose }: ImportPreviewProps): ReactNode {
  const { sessions, updates, names, skipped, alreadyThere } = plan;
  const workouts = [...sessions, ...updates].reverse();
  const parts = { names, workouts, skipped };
  const format = useFormat();
  const editMatch = useMatchEditor();
  const [part, setPart] = useState<keyof typeof HINTS>(workouts.length > 0 ? 'names' : 'skipped');

  async function change(name: SettledName): Promise<void> {
    const match = await editMatch(name);
    if (!match) return;
    await onChoose({ ...choices, matches: new Map(choices.matches).set(name.name.key, match) });
  }

  if (workouts.length === 0 && skipped.length === 0) {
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
  const days = [...sessions, ...updates.map(({ session }) => session)].map(({ day }) => day).sort();
  const [first, last] = [days[0], days.at(-1)];
  const header = (
    <Stack gap="md" style={styles.header}>
      {first && last ? (
        <TotalsGrid
          totals={[
            { label: 'New workouts', value: format.number(sessions.length) },
            { label: 'New sets', value: format.number(plan.sets) },
            { label: 'First', value: format.day(first) },
            { label: 'Last', value: format.day(last) },
          ]}
        />
      ) : (
        <Notice error message="No new set can be imported. The skipped rows say why." />
      )}
      {updates.length > 0 && (
        <Notice
          message={`This updates ${format.count(updates.length, 'workout')} in your log. See Workouts for the changes.`}
        />
      )}
      {alreadyThere > 0 && (
        <Notice
          message={`Left out: ${format.count(alreadyThere, 'workout')} already in your log.`}
        />
      )}
      {names.some(({ movement }) => isUnspecified(movement.variation)) && (
        <Notice message="Sets marked “Which step?” count towards no skill unless you choose their step." />
      )}
      {!!answers && (
        <RowGroup>
          <ListRow
            title="Change your answers"
            detail={answers}
            onPress={() => onChoose({ matches: choices.matches })}
          />
        </RowGroup>
      )}
      <Segmented
        label="Preview"
        value={part}
        onChange={setPart}
        options={[
          { value: 'names', label: 'Exercises' },
          { value: 'workouts', label: 'Workouts' },
          { value: 'skipped', label: `${format.number(skipped.length)} skipped` },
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
      renderItem={({ item }) => <PreviewRow item={item} onChange={change} />}
    />
  );
}

const styles = StyleSheet.create({ header: { marginBottom: space.md } });
