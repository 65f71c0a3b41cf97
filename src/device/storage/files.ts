import { appendFile, mkdir, read, stat, writeFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { Files, FileToSave, PickedFile } from '../../ports/files';
import { fromBase64, toBase64 } from './base64';
import { blameFullDisk, pathOf, removeIfPresent, uriOf } from './file-system';
import { exportsFolder } from './leftovers';

/**
 * A smaller file is copied and measured at once, as the size that Android reports can be stale.
 * A larger one, such as a video picked by mistake, is copied only if it is read.
 */
const COPY_AT_ONCE_BYTES = 32 * 1024 * 1024;

interface LocalCopy {
  path: string;
  size: number;
}

/** Null for an empty file, which Android counts as a failed copy. */
async function copyToCache({ uri, size }: DocumentPickerResponse): Promise<LocalCopy | null> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    if (size === 0) return null;
    throw new Error(copy.copyError);
  }
  const path = pathOf(copy.localUri);
  return { path, size: (await stat(path)).size };
}

async function pickFile(): Promise<PickedFile> {
  // Any type is offered, because file providers often mislabel CSV.
  const [picked] = await pick({ mode: 'import' });
  let copying: Promise<LocalCopy | null> | undefined;
  const localCopy = () => (copying ??= copyToCache(picked));
  const reportedSize = picked.size ?? 0;

  return {
    name: picked.name ?? 'Unnamed file',
    sizeBytes: reportedSize > COPY_AT_ONCE_BYTES ? reportedSize : ((await localCopy())?.size ?? 0),
    async read(offset, length) {
      const copy = await localCopy();
      // Android rejects a read from the end, and iOS takes a length of 0 to mean everything.
      if (!copy || offset >= copy.size || length <= 0) return new Uint8Array();
      const available = Math.min(length, copy.size - offset);
      return fromBase64(await read(copy.path, available, offset, 'base64'));
    },
    async release() {
      const copy = await copying?.catch(() => null);
      if (copy) await removeIfPresent(copy.path.slice(0, copy.path.lastIndexOf('/')));
      // On iOS the picked address is itself a copy. On Android it is the trainee's own file.
      else if (Platform.OS === 'ios') await removeIfPresent(pathOf(picked.uri));
    },
  };
}

async function saveFile(file: FileToSave): Promise<'saved'> {
  // iOS takes the name to suggest from this path, and Android from `fileName`.
  const path = `${exportsFolder()}/${file.name}`;
  await mkdir(exportsFolder());
  try {
    await writeFile(path, '').catch(blameFullDisk);
    await file.produce((bytes) => appendFile(path, toBase64(bytes), 'base64').catch(blameFullDisk));
    const [{ error }] = await saveDocuments({
      sourceUris: [uriOf(path)],
      fileName: file.name,
      mimeType: file.mimeType,
      copy: true,
    });
    if (error) throw new Error(error);
    return 'saved';
  } finally {
    await removeIfPresent(path);
  }
}

async function unlessCancelled<Result>(dialog: Promise<Result>): Promise<Result | null> {
  try {
    return await dialog;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

export const files: Files = {
  pick: () => unlessCancelled(pickFile()),
  save: async (file) => (await unlessCancelled(saveFile(file))) ?? 'cancelled',
};
