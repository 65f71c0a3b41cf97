import { groupBy } from '../../collections';
import type { FinishedSession } from '../../sessions/types';
import type { ImportedSession } from '../types';
import type { Marker } from './marks';
import { compareNotes, type NoteChanges } from './notes';

/** A workout as the log has it and as a later file has it. */
export interface Comparison extends NoteChanges {
  stored: FinishedSession;
  incoming: ImportedSession;
  /** The log's id for each of the file's sets that it has, or had until the trainee deleted it. */
  knownIds: Map<string, string>;
  /** How many of the file's sets are new. */
  added: number;
  /** The log's sets that the file should have, and lacks. */
  goneIds: Set<string>;
}

export const countChanges = ({ added, goneIds, newLines, goneLines }: Comparison): number =>
  added + goneIds.size + newLines.size + goneLines.size;

type Marked = [id: string, mark: string];

/** Gives the file's sets the ids of the first candidates with their marks, each id once. */
function pair(inFile: readonly Marked[], candidates: readonly Marked[]): Map<string, string> {
  const unpaired = groupBy(inFile, ([, mark]) => mark);
  const fileIds = new Map<string, string>();
  for (const [id, mark] of candidates) {
    const partner = !fileIds.has(id) && unpaired.get(mark)?.shift();
    if (partner) fileIds.set(id, partner[0]);
  }
  return new Map([...fileIds].map(([id, fileId]) => [fileId, id]));
}

/** Goes by what was imported last, so that an edit in the app is not taken for one in the file. */
export function compare(
  stored: FinishedSession,
  incoming: ImportedSession,
  marker: Marker,
): Comparison {
  const now = marker.stored(stored.blocks);
  const imported = Object.entries(stored.importMarks?.sets ?? now);
  const inFile = Object.entries(incoming.importMarks.sets);
  const untouched = imported.filter(([id, mark]) => now[id] === mark);
  const notes = compareNotes(stored, incoming);
  const comparing = (candidates: Marked[]): Comparison => {
    const knownIds = pair(inFile, [...untouched, ...candidates]);
    const paired = new Set(knownIds.values());
    const goneIds = new Set(imported.flatMap(([id]) => (id in now && !paired.has(id) ? id : [])));
    return { stored, incoming, knownIds, added: inFile.length - knownIds.size, goneIds, ...notes };
  };
  const asImported = comparing([...imported, ...Object.entries(now)]);
  // The file may have the app's edits too, as an export does.
  const asEdited = comparing([...Object.entries(now), ...imported]);
  return countChanges(asEdited) < countChanges(asImported) ? asEdited : asImported;
}
