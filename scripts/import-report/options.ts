import { parseArgs } from 'node:util';
import type { Question } from '../../src/domain/import/questions';
import { DATE_ORDERS, type ImportChoices } from '../../src/domain/import/types';
import { isWithin, LIMITS } from '../../src/domain/limits';
import { Refusal } from '../../src/domain/refusal';
import { UNITS } from '../../src/domain/units/types';
import { toStoredKg } from '../../src/domain/units/weight';

/** The option that answers each question that an empty log can raise. */
export const ANSWERS: Partial<Record<Question['about'], string>> = {
  unit: '--unit kg|lb',
  dateOrder: '--dates dmy|mdy',
  bodyWeightKg: '--body-weight KG',
  weightsIncludeBody: '--weights-include-body | --weights-are-added',
};

function misuse(problem: string): Refusal {
  const options = Object.values(ANSWERS).map((option) => `[${option}]`);
  return new Refusal(`${problem}\nUsage: npm run -s import:report -- FILE ${options.join(' ')}`);
}

function parse(args: string[]) {
  try {
    return parseArgs({
      args,
      allowPositionals: true,
      options: {
        unit: { type: 'string' },
        dates: { type: 'string' },
        'body-weight': { type: 'string' },
        'weights-include-body': { type: 'boolean' },
        'weights-are-added': { type: 'boolean' },
      },
    });
  } catch (error) {
    throw misuse((error as Error).message);
  }
}

function oneOf<Choice extends string>(given: string | undefined, choices: readonly Choice[]) {
  const choice = choices.find((one) => one === given?.toLowerCase());
  if (given !== undefined && !choice) throw misuse(`"${given}" is not ${choices.join(' or ')}.`);
  return choice;
}

function readBodyWeight(given: string | undefined): number | undefined {
  if (given === undefined) return undefined;
  const kg = Number(given.replace(',', '.'));
  if (isWithin(kg, LIMITS.bodyWeightKg)) return toStoredKg(kg, 'kg');
  const { min, max } = LIMITS.bodyWeightKg;
  throw misuse(`"${given}" is not a body weight from ${min} to ${max} kg.`);
}

export function readOptions(args: string[]): { path: string; choices: ImportChoices } {
  const { values, positionals } = parse(args);
  const [path, ...others] = positionals;
  if (path === undefined || others.length > 0) throw misuse('Name one file.');
  const { 'weights-include-body': included, 'weights-are-added': added } = values;
  if (included && added) throw misuse('Weights either include the body or are added.');
  return {
    path,
    choices: {
      unit: oneOf(values.unit, UNITS),
      dateOrder: oneOf(values.dates, DATE_ORDERS),
      bodyWeightKg: readBodyWeight(values['body-weight']),
      weightsIncludeBody: added ? false : included,
    },
  };
}
