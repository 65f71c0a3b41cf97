import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useEffect, useState, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { holdPhotos, pickPhoto } from '../../actions/photos';
import type { PhotoPick } from '../../ports/photos';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { radius } from '../../ui/tokens';
import { useRuntime } from '../app-state/hooks';
import { useOnceAtATime } from '../app-state/use-once-at-a-time';
import { useRun } from '../app-state/use-run';
import { PhotoImage } from './photo-image';

interface PhotoFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string | null>;
}

const PROBLEMS: Partial<Record<PhotoPick['outcome'], string>> = {
  denied: 'Rung may not open your photos. Allow photo access in your phone’s settings to add one.',
  unreadable: 'That photo could not be read. Choose another, or download it to your phone first.',
};

/**
 * Keep it mounted for as long as its form is open: it holds what was picked, and when it goes,
 * every photo that was not saved goes too.
 */
export function PhotoField<Values extends FieldValues>(props: PhotoFieldProps<Values>): ReactNode {
  const { value, onChange } = useController(props).field;
  const app = useRuntime();
  const run = useRun('The photo was not added');
  const [problem, setProblem] = useState<string>();

  useEffect(() => {
    const release = holdPhotos(app);
    return () => void release();
  }, [app]);

  const choose = useOnceAtATime(async () => {
    setProblem(undefined);
    const { value: pick } = await run(pickPhoto);
    if (pick?.outcome === 'picked') onChange(pick.name);
    else if (pick) setProblem(PROBLEMS[pick.outcome]);
  });

  function remove(): void {
    setProblem(undefined);
    onChange(null);
  }

  return (
    <Stack gap="sm">
      <Text variant="label" tone="muted">
        Photo
      </Text>
      {value ? (
        <Card>
          <PhotoImage name={value} label="Chosen photo" style={styles.photo} />
          <Row wrap>
            <Button label="Replace photo" small grow onPress={choose} />
            <Button label="Remove photo" small grow tone="danger" onPress={remove} />
          </Row>
        </Card>
      ) : (
        <Button label="Choose photo" icon={ImagePlus} onPress={choose} />
      )}
      {!!problem && <Notice error message={problem} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ photo: { height: 200, borderRadius: radius.field } });
