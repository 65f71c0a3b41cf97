import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { answersTo, describeQuestion, type Question } from '../../domain/import/questions';
import type { ImportChoices } from '../../domain/import/types';
import { bodyWeightQuantity } from '../../domain/units/quantities';
import { useAnnouncement } from '../../ui/announce';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/states';
import { useFormat } from '../app-state/hooks';
import { useNumberPrompt } from '../fields/use-number-prompt';
import { NoteLines } from './note-lines';

const LINES_SHOWN = 3;

interface ImportQuestionProps {
  question: Question;
  onAnswer: (answer: ImportChoices) => Promise<void>;
}

export function ImportQuestion({ question, onAnswer }: ImportQuestionProps): ReactNode {
  const format = useFormat();
  const promptNumber = useNumberPrompt();
  const words = describeQuestion(question, format);
  useAnnouncement(words.title);

  async function enterBodyWeight(): Promise<void> {
    const bodyWeightKg = await promptNumber({
      title: 'Body weight at the time',
      label: `Body weight (${format.unit})`,
      quantity: bodyWeightQuantity(format.unit),
      value: null,
    });
    if (bodyWeightKg !== null) await onAnswer({ bodyWeightKg });
  }

  return (
    <EmptyState icon={CircleQuestionMark} {...words}>
      {question.about === 'differences' &&
        question.addedLines.length + question.goneLines.length > 0 && (
          <Card>
            <NoteLines label="Only in the file" lines={question.addedLines} most={LINES_SHOWN} />
            <NoteLines label="Only in your log" lines={question.goneLines} most={LINES_SHOWN} />
          </Card>
        )}
      {question.about === 'bodyWeightKg' ? (
        <Button label="Enter body weight" kind="primary" onPress={enterBodyWeight} />
      ) : (
        answersTo(question, format).map(([label, answer]) => (
          <Button key={label} label={label} onPress={() => onAnswer(answer)} />
        ))
      )}
    </EmptyState>
  );
}
