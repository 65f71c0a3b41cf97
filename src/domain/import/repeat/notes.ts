import { MAX_NOTES_LENGTH } from '../../limits';
import type { FinishedSession } from '../../sessions/types';
import { clip, printable } from '../read/text';
import { insertBefore } from './insert-before';
import { digestOf } from './marks';

// Notes are compared a line at a time. A line's owner is its exercise's variation, or the workout.

export const WORKOUT = '';

type Noted = Pick<FinishedSession, 'notes' | 'blocks'>;

/** Lines by their marks. */
type Lines = ReadonlyMap<string, string>;

export interface NoteChanges {
  /** The file's lines that the log neither has nor had. */
  newLines: Lines;
  /** The log's lines that the file should have, and lacks. */
  goneLines: Lines;
}

const markOf = (owner: string, line: string): string =>
  digestOf(`${owner} ${printable(line).trim()}`);

export function linesOf({ notes, blocks }: Noted): Lines {
  const lines = new Map<string, string>();
  function add(owner: string, note: string): void {
    if (!note) return;
    for (const line of note.split('\n')) {
      if (printable(line).trim()) lines.set(markOf(owner, line), line);
    }
  }
  add(WORKOUT, notes);
  // No file has a row for an exercise without sets.
  for (const { variationId, note, sets } of blocks) if (sets.length > 0) add(variationId, note);
  return lines;
}

export function compareNotes(stored: FinishedSession, incoming: Noted): NoteChanges {
  const [now, inFile] = [linesOf(stored), linesOf(incoming)];
  const imported = new Set(stored.importMarks?.notes ?? now.keys());
  return {
    newLines: new Map([...inFile].filter(([mark]) => !imported.has(mark) && !now.has(mark))),
    goneLines: new Map([...now].filter(([mark]) => imported.has(mark) && !inFile.has(mark))),
  };
}

/** Puts each new line before the one that follows it in the file, or else last. */
export function withLines(own: string, written: string, owner: string, added: Lines): string {
  const lines = own ? own.split('\n') : [];
  let next: string | undefined;
  for (const line of written.split('\n').reverse()) {
    if (added.has(markOf(owner, line))) insertBefore(lines, next, line);
    if (line && lines.includes(line)) next = line;
  }
  return lines.join('\n');
}

export function withoutLines(own: string, owner: string, gone: Lines): string {
  const lines = own.split('\n').filter((line) => !gone.has(markOf(owner, line)));
  return lines.join('\n');
}

export function notesFit({ notes, blocks }: Noted): boolean {
  const all = [notes, ...blocks.map(({ note }) => note)];
  return all.every((note) => clip(note, MAX_NOTES_LENGTH) === note);
}
