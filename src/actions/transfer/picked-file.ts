import type { Pace } from '../../domain/pace';
import { Refusal } from '../../domain/refusal';
import type { Files } from '../../ports/files';

const PIECE_BYTES = 512 * 1024;

/** Lets the trainee choose a file and reads it, unless it is past the limit. Null on cancelling. */
export async function readPickedFile(
  files: Files,
  limit: { megabytes: number; kind: string },
  pace: Pace,
): Promise<{ name: string; bytes: Uint8Array } | null> {
  const file = await files.pick();
  if (!file) return null;
  try {
    if (file.sizeBytes > limit.megabytes * 1e6) {
      throw new Refusal(
        `This file is too large, at ${Math.ceil(file.sizeBytes / 1e6)} MB. ` +
          `${limit.kind} can be up to ${limit.megabytes} MB, so check that it is the right one.`,
      );
    }
    const bytes = new Uint8Array(file.sizeBytes);
    for (let offset = 0; offset < bytes.length; offset += PIECE_BYTES) {
      await pace(offset / bytes.length);
      bytes.set(await file.read(offset, Math.min(PIECE_BYTES, bytes.length - offset)), offset);
    }
    return { name: file.name, bytes };
  } finally {
    await file.release();
  }
}
