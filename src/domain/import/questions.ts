import type { Format } from '../format/format';
import type { Day } from '../time/types';
import { capitalise, factLine, listOf } from '../words';
import { quoted } from './read/text';
import type { ImportChoices } from './types';

/** Something that the file cannot tell. `about` is the choice that answers it. */
export type Question =
  | { about: 'dateOrder'; text: string; dmy: Day; mdy: Day }
  | { about: 'unit'; name: string; value: number }
  | { about: 'weightsIncludeBody'; names: string[] }
  | { about: 'bodyWeightKg' }
  | Differences;

/** How many sets, and which lines of notes, the file has more and less than the log. */
interface Differences {
  about: 'differences';
  days: Day[];
  added: number;
  gone: number;
  addedLines: string[];
  goneLines: string[];
}

type Answer = [label: string, answer: ImportChoices];

const DAYS_NAMED = 3;
const DIFFERENCES = { follow: 'follow the file', add: 'only add', keep: 'keep your log' };

export function describeQuestion(
  question: Question,
  format: Format,
): { title: string; message: string } {
  switch (question.about) {
    case 'dateOrder':
      return {
        title: 'Does the day or the month come first?',
        message: `Dates such as ${quoted(question.text)} can be read either way.`,
      };
    case 'unit':
      return {
        title: 'Are the weights in kilograms or pounds?',
        message: `The file gives no unit. It has ${question.name} at ${question.value}.`,
      };
    case 'weightsIncludeBody':
      return {
        title: 'Do the weights include your body?',
        message: `The weights for ${listOf(question.names)} are about as much as a person weighs.`,
      };
    case 'bodyWeightKg':
      return {
        title: 'What was your body weight then?',
        message: 'It is taken off the weights that include it, which leaves what you added.',
      };
    case 'differences':
      return {
        title: 'Is the file right, or your log?',
        message: describeDifferences(question, format),
      };
  }
}

function describeDifferences(question: Differences, format: Format): string {
  const { added, gone, addedLines, goneLines } = question;
  const days = question.days
    .slice(0, DAYS_NAMED)
    .map((day) => format.day(day).replaceAll(' ', '\u00a0'));
  const more = question.days.length - days.length;
  if (more > 0) days.push(`in ${format.count(more, 'more workout')}`);
  const parts = [
    ...(added + gone > 0 ? ['sets'] : []),
    ...(addedLines.length + goneLines.length > 0 ? ['notes'] : []),
  ];
  return `They have different ${listOf(parts)} on ${listOf(days)}.`;
}

function answersToDifferences(question: Differences, format: Format): Answer[] {
  const counted = (count: number, noun: string): string[] =>
    count > 0 ? [format.count(count, noun)] : [];
  function change(verb: string, sets: number, lines: string[]): string[] {
    const things = [...counted(sets, 'set'), ...counted(lines.length, 'note')];
    return things.length > 0 ? [`${verb} ${listOf(things)}`] : [];
  }
  const adding = change('add', question.added, question.addedLines);
  const removing = change('remove', question.gone, question.goneLines);
  const both = adding.map((add): Answer => [`Both: only ${add}`, { differences: 'add' }]);
  return [
    [`The file: ${[...adding, ...removing].join(', ')}`, { differences: 'follow' }],
    ...(removing.length > 0 ? both : []),
    ['My log: leave it as it is', { differences: 'keep' }],
  ];
}

export function answersTo(
  question: Exclude<Question, { about: 'bodyWeightKg' }>,
  format: Format,
): Answer[] {
  switch (question.about) {
    case 'dateOrder':
      return [
        [`Day first: ${format.day(question.dmy)}`, { dateOrder: 'dmy' }],
        [`Month first: ${format.day(question.mdy)}`, { dateOrder: 'mdy' }],
      ];
    case 'unit':
      return [
        ['Kilograms', { unit: 'kg' }],
        ['Pounds', { unit: 'lb' }],
      ];
    case 'weightsIncludeBody':
      return [
        ['They include my body', { weightsIncludeBody: true }],
        ['They are added weight', { weightsIncludeBody: false }],
      ];
    case 'differences':
      return answersToDifferences(question, format);
  }
}

/** The answers given so far in one line, or empty when nothing was asked. */
export function describeAnswers(choices: ImportChoices, format: Format): string {
  const { dateOrder, unit, weightsIncludeBody, bodyWeightKg, differences } = choices;
  return capitalise(
    factLine(
      dateOrder && (dateOrder === 'dmy' ? 'day first' : 'month first'),
      unit && (unit === 'kg' ? 'kilograms' : 'pounds'),
      weightsIncludeBody === true && 'weights include your body',
      weightsIncludeBody === false && 'weights are added',
      bodyWeightKg !== undefined && `body weight ${format.weight(bodyWeightKg)}`,
      differences && DIFFERENCES[differences],
    ),
  );
}
