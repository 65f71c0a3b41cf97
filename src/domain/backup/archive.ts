import { unzipSync, type UnzipFileFilter, type Unzipped } from 'fflate';
import { Refusal } from '../refusal';
import { checkBackupSize, damaged, foreign } from './format';

interface Archive {
  names: string[];
  read: (name: string) => Uint8Array;
}

/**
 * Goes by the zip's directory and unpacks an entry only when asked. fflate's streaming reader finds
 * entries by their signature instead, which the bytes of a photo can contain.
 */
export function openArchive(bytes: Uint8Array): Archive {
  if (String.fromCharCode(...bytes.subarray(0, 2)) !== 'PK') throw foreign();

  function unzip(filter: UnzipFileFilter, cause: string): Unzipped {
    try {
      return unzipSync(bytes, { filter });
    } catch (error) {
      throw error instanceof Refusal ? error : damaged(cause);
    }
  }

  const names: string[] = [];
  let unpackedBytes = 0;
  unzip(({ name, size, originalSize }) => {
    checkBackupSize(names.push(name), (unpackedBytes += Math.max(size, originalSize)));
    return false;
  }, 'the file is incomplete');

  return {
    names,
    read(name) {
      const entry = unzip((file) => file.name === name, `${name} cannot be unpacked`)[name];
      if (!entry) throw damaged(`${name} is missing`);
      return entry;
    },
  };
}
