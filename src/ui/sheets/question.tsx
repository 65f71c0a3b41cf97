import type { ReactNode } from 'react';
import { Button, type ButtonKind } from '../button';
import { Stack } from '../layout';
import { Text } from '../text';

export interface QuestionProps<Answer> {
  message: string;
  /** The message reports a failure. */
  error?: boolean;
  answers: readonly { label: string; value: Answer; kind?: ButtonKind }[];
  cancelLabel?: string;
  onAnswer: (answer: Answer | null) => void;
}

export function Question<Answer>({
  message,
  error,
  answers,
  cancelLabel = 'Cancel',
  onAnswer,
}: QuestionProps<Answer>): ReactNode {
  return (
    <Stack gap="lg">
      <Text role={error ? 'alert' : undefined} tone="muted">
        {message}
      </Text>
      <Stack gap="sm">
        {answers.map(({ label, value, kind }) => (
          <Button key={label} label={label} kind={kind} onPress={() => onAnswer(value)} />
        ))}
        <Button
          label={cancelLabel}
          kind={answers.length > 0 ? 'quiet' : 'secondary'}
          tone="text"
          onPress={() => onAnswer(null)}
        />
      </Stack>
    </Stack>
  );
}
