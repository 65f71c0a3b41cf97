import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { chunk } from '../collections';
import { formatVersion } from '../migrations';
import { eachAtPace, type Pace } from '../pace';
import { checkBackupSize, LIBRARY, MANIFEST, workoutsEntry } from './format';
import type { Backup } from './types';

const WORKOUTS_PER_ENTRY = 50;

const json = (value: unknown): Uint8Array => strToU8(JSON.stringify(value));

/** Writes the zip an entry at a time, so that only one photo is in memory at once. */
export async function writeBackup(
  { createdAt, catalogueVersion, data, photoNames, readPhoto }: Backup,
  append: (bytes: Uint8Array) => Promise<void>,
  pace: Pace,
): Promise<void> {
  const { sessions, ...library } = data;
  const checksums: Record<string, number> = {};
  const entries = [
    { name: LIBRARY, read: () => json(library) },
    ...chunk(sessions, WORKOUTS_PER_ENTRY).map((page, index) => ({
      name: workoutsEntry(index),
      read: () => json(page),
    })),
    ...photoNames.map((name) => ({ name, read: () => readPhoto(name) })),
    {
      name: MANIFEST,
      read: () => json({ version: formatVersion(), catalogueVersion, createdAt, checksums }),
    },
  ];

  const pending: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    pending.push(bytes);
  });
  let unpackedBytes = 0;
  await eachAtPace(entries, pace, async ({ name, read }) => {
    const bytes = await read();
    // A file that could not be restored must not pass for a backup.
    checkBackupSize(entries.length, (unpackedBytes += bytes.length));
    const entry = name.endsWith('.json')
      ? new ZipDeflate(name, { level: 1 })
      : new ZipPassThrough(name);
    zip.add(entry);
    entry.push(bytes, true);
    checksums[name] = entry.crc >>> 0;
    if (name === MANIFEST) zip.end();
    for (const piece of pending.splice(0)) await append(piece);
  });
}
