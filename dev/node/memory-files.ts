import type { Files, PickedFile } from '../../src/ports/files';
import { promised } from '../stand-ins/promised';

interface SavedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface MemoryFiles extends Files {
  saved: SavedFile[];
  /** Picked files whose temporary copies the app has not released. */
  unreleased: Set<PickedFile>;
  /** What the "open" dialog gives next. Without this the trainee cancels. */
  willPick(name: string, content: Uint8Array | string): void;
  /** How the next "save as" dialog ends, after the content is written. Without this it saves. */
  willEndSave(ending: 'cancelled' | Error): void;
}

export function createMemoryFiles(): MemoryFiles {
  const saved: SavedFile[] = [];
  const unreleased = new Set<PickedFile>();
  const choices: { name: string; bytes: Buffer }[] = [];
  const endings: ('cancelled' | Error)[] = [];

  function pick(): PickedFile | null {
    const choice = choices.shift();
    if (!choice) return null;
    const file: PickedFile = {
      name: choice.name,
      sizeBytes: choice.bytes.length,
      read: (offset, length) =>
        promised(() => {
          if (!unreleased.has(file)) throw new Error(`ENOENT: no such file, '${file.name}'`);
          return new Uint8Array(choice.bytes.subarray(offset, offset + length));
        }),
      release: () => promised(() => void unreleased.delete(file)),
    };
    unreleased.add(file);
    return file;
  }

  return {
    saved,
    unreleased,
    willPick: (name, content) => void choices.push({ name, bytes: Buffer.from(content) }),
    willEndSave: (ending) => void endings.push(ending),
    pick: () => promised(pick),

    async save(file) {
      const pieces: Buffer[] = [];
      await file.produce((bytes) => promised(() => void pieces.push(Buffer.from(bytes))));
      const ending = endings.shift();
      if (ending === 'cancelled') return ending;
      if (ending) throw ending;
      const bytes = new Uint8Array(Buffer.concat(pieces));
      saved.push({ name: file.name, mimeType: file.mimeType, bytes });
      return 'saved';
    },
  };
}
