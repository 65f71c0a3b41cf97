import { strFromU8 } from 'fflate';
import { z } from 'zod';
import { checksum } from '../checksum';
import { formatVersion, migrationFrom, MIGRATIONS } from '../migrations';
import { eachAtPace, type Pace } from '../pace';
import type { Session } from '../sessions/types';
import { openArchive } from './archive';
import { LIBRARY, MANIFEST, PHOTO_ENTRY, WORKOUTS_ENTRY } from './format';
import { damaged, foreign, newer } from './format';
import { migrateLibrary, migrateList } from './migrate-backup';
import { librarySchema } from './schemas/library';
import { instant } from './schemas/parts';
import { sessionsSchema } from './schemas/sessions';
import type { Backup } from './types';

const entryName = z
  .string()
  .refine((name) => name === LIBRARY || WORKOUTS_ENTRY.test(name) || PHOTO_ENTRY.test(name));

const versioned = z.object({ version: z.int().positive() });
export const manifestSchema = z.object({
  catalogueVersion: z.int(),
  createdAt: instant,
  checksums: z.record(entryName, z.int()),
});

function parse<Value>(
  name: string,
  bytes: Uint8Array,
  schema: z.ZodType<Value>,
  migrate = (stored: unknown) => stored,
): Value {
  try {
    return schema.parse(migrate(JSON.parse(strFromU8(bytes))));
  } catch (error) {
    const place = error instanceof z.ZodError && error.issues[0]?.path.join('.').slice(0, 80);
    throw damaged(place ? `${name} has a wrong value at ${place}` : `${name} cannot be read`);
  }
}

/** Reads and checks every entry, or refuses the file by name of the cause. */
export async function readBackup(
  bytes: Uint8Array,
  pace: Pace,
  migrations = MIGRATIONS,
): Promise<Backup> {
  const archive = openArchive(bytes);
  if (!archive.names.includes(MANIFEST) && !archive.names.includes(LIBRARY)) throw foreign();
  const manifest = archive.read(MANIFEST);
  const { version } = parse(MANIFEST, manifest, versioned);
  if (version > formatVersion(migrations)) throw newer();
  const migrate = migrationFrom(version, migrations);
  const { checksums, createdAt, catalogueVersion } = parse(MANIFEST, manifest, manifestSchema);

  // fflate does not compare an entry with the zip's own checksum, so the manifest repeats them.
  function readIntact(name: string): Uint8Array {
    const entry = archive.read(name);
    if (checksum(entry) !== checksums[name]) throw damaged(`${name} is not as it was saved`);
    return entry;
  }

  const library = parse(LIBRARY, readIntact(LIBRARY), librarySchema, (old) =>
    migrateLibrary(old, migrate),
  );
  const names = Object.keys(checksums).filter((name) => name !== LIBRARY);
  const pages: Session[][] = [];
  await eachAtPace(names, pace, (name) => {
    const entry = readIntact(name);
    if (!WORKOUTS_ENTRY.test(name)) return;
    pages.push(parse(name, entry, sessionsSchema, (old) => migrateList(old, 'sessions', migrate)));
  });
  const unlisted = archive.names.find(
    (name) => entryName.safeParse(name).success && !(name in checksums),
  );
  if (unlisted) throw damaged(`${unlisted} is not in its list of contents`);

  return {
    createdAt,
    catalogueVersion,
    data: { ...library, sessions: pages.flat() },
    photoNames: names.filter((name) => PHOTO_ENTRY.test(name)),
    readPhoto: archive.read,
  };
}
