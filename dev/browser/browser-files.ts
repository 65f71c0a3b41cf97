import type { Files } from '../../src/ports/files';
import { promised } from '../stand-ins/promised';
import { chooseFile } from './choose-file';

const DOWNLOAD_START_MS = 60_000;

export const browserFiles: Files = {
  async pick() {
    const file = await chooseFile();
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      read: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      release: () => Promise.resolve(),
    };
  },

  /** A browser does not tell whether a download was cancelled. */
  async save(file) {
    const pieces: Blob[] = [];
    await file.produce((bytes) => promised(() => void pieces.push(new Blob([bytes.slice()]))));
    const href = URL.createObjectURL(new Blob(pieces, { type: file.mimeType }));
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
    return 'saved';
  },
};
