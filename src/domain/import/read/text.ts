import { FORMULA } from '../../export/columns';
import type { Layout } from './layouts';

const ACCENTS = /[\u0300-\u036f]/g;
const PUNCTUATION = /[\s!-/:-@[-`{-~’]+/;
const UNPRINTABLE = /[^\t\n -~\u00a0-\uffff]/g;

/** Words without case or accents. Unlike search words they keep their endings. */
export function plainWords(text: string): string[] {
  const bare = text.normalize('NFKD').toLowerCase().replace(ACCENTS, '');
  return bare.split(PUNCTUATION).filter(Boolean);
}

/** "WARM_UP" and "Warm-up" are both "warmup". */
export function keyword(text: string): string {
  return plainWords(text).join('');
}

export const printable = (text: string): string => text.normalize('NFC').replace(UNPRINTABLE, '');

export function readText(cell: string, layout: Layout): string {
  const guarded = layout.exact && cell.startsWith("'") && FORMULA.test(cell);
  const text = printable(guarded ? cell.slice(1) : cell);
  return (layout.escapesNewlines ? text.replaceAll('\\n', '\n') : text).trim();
}

export function readLine(cell: string, layout: Layout): string {
  const text = readText(cell, layout);
  return layout.exact ? text : text.replace(/\s+/g, ' ');
}

/** Counts an emoji as one character, as the app's forms do. */
export function clip(text: string, length: number): string {
  if (text.length <= length) return text;
  const characters = [...text];
  return characters.length <= length ? text : `${characters.slice(0, length - 1).join('')}…`;
}

export function quoted(cell: string): string {
  return `“${clip(cell, 30)}”`;
}
