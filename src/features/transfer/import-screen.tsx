import { useState, type ReactNode } from 'react';
import { commitImport, previewImport, type Imported } from '../../actions/transfer/import-csv';
import type { ImportPlan } from '../../domain/import/plan';
import type { ImportChoices } from '../../domain/import/types';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Scroll } from '../../ui/scroll';
import { useFormat } from '../app-state/hooks';
import { useAppNavigation } from '../navigation/routes';
import { useUnsavedGuard } from '../navigation/use-unsaved-guard';
import { openedCsv } from './handover';
import { ImportPreview } from './import-preview';
import { ImportQuestion } from './import-question';
import { ImportResult } from './import-result';
import { useProgress, useWork } from './use-work';
import { WorkProgress } from './work-progress';

/** The questions that the file leaves open, then the preview, then what the import earned. */
export function ImportScreen(): ReactNode {
  const { file, preview: first } = openedCsv.useTaken();
  const [choices, setChoices] = useState<ImportChoices>({});
  const [preview, setPreview] = useState(first);
  const [imported, setImported] = useState<Imported>();
  const progress = useProgress();
  const preparing = useWork(progress, { doing: 'Preparing', failed: 'Nothing was imported' });
  const importing = useWork(progress, { doing: 'Importing', failed: 'Nothing was imported' });

  async function choose(changed: ImportChoices): Promise<void> {
    const next = await preparing((app, pace) => previewImport(app, file, changed, pace));
    if (!next) return;
    setChoices(changed);
    setPreview(next);
  }

  if (imported) return <ImportResult imported={imported} progress={progress} />;

  if ('about' in preview) {
    return (
      <Screen title="Import" subtitle={`From ${file.source}`}>
        <Scroll>
          <WorkProgress progress={progress}>
            <ImportQuestion
              question={preview}
              onAnswer={(answer) => choose({ ...choices, ...answer })}
            />
          </WorkProgress>
        </Scroll>
      </Screen>
    );
  }

  const commit = async (): Promise<void> => {
    const result = await importing((app, pace) => commitImport(app, file.fileName, preview, pace));
    if (result) setImported(result);
  };
  return (
    <Screen
      title="Import"
      subtitle={`From ${file.source}`}
      footer={
        <WorkProgress progress={progress}>
          <ImportButton plan={preview} edited={!!choices.matches} onPress={commit} />
        </WorkProgress>
      }
    >
      <ImportPreview plan={preview} choices={choices} onChoose={choose} />
    </Screen>
  );
}

interface ImportButtonProps {
  plan: ImportPlan;
  /** Matches were changed, and only importing keeps them. */
  edited: boolean;
  onPress: () => Promise<void>;
}

function ImportButton({
  plan: { sessions, updates },
  edited,
  onPress,
}: ImportButtonProps): ReactNode {
  const navigation = useAppNavigation();
  const format = useFormat();
  useUnsavedGuard(edited);
  const workouts = sessions.length + updates.length;
  return workouts > 0 ? (
    <Button
      label={`${sessions.length > 0 ? 'Import' : 'Update'} ${format.count(workouts, 'workout')}`}
      kind="primary"
      onPress={onPress}
    />
  ) : (
    <Button label="Done" kind="primary" onPress={() => navigation.goBack()} />
  );
}
