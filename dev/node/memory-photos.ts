import type { PhotoPick, Photos } from '../../src/ports/photos';
import { promised } from '../stand-ins/promised';

type Choice = Uint8Array | Exclude<PhotoPick['outcome'], 'picked'>;

export interface MemoryPhotos extends Photos {
  stored: Map<string, Uint8Array>;
  /** What the library gives when it is next opened. Without this the trainee cancels. */
  willPick(choice: Choice): void;
}

export function createMemoryPhotos(stored = new Map<string, Uint8Array>()): MemoryPhotos {
  const choices: Choice[] = [];

  function existing(name: string): Uint8Array {
    const bytes = stored.get(name);
    if (!bytes) throw new Error(`ENOENT: no such file, '${name}'`);
    return bytes;
  }

  function write(name: string, bytes: Uint8Array): void {
    if (stored.has(name)) throw new Error(`EEXIST: file already exists, '${name}'`);
    stored.set(name, new Uint8Array(bytes));
  }

  function pick(id: string): PhotoPick {
    const choice = choices.shift() ?? 'cancelled';
    if (typeof choice === 'string') return { outcome: choice };
    const name = `photos/${id}.jpg`;
    write(name, choice);
    return { outcome: 'picked', name };
  }

  return {
    stored,
    willPick: (choice) => void choices.push(choice),
    pick: (id) => promised(() => pick(id)),
    locate: (name) => promised(() => (stored.has(name) ? `file:///documents/${name}` : null)),
    list: () => promised(() => [...stored.keys()]),
    read: (name) => promised(() => existing(name).slice()),
    write: (name, bytes) => promised(() => write(name, bytes)),
    remove: (name) =>
      promised(() => {
        existing(name);
        stored.delete(name);
      }),
    removeAll: () => promised(() => stored.clear()),
  };
}
