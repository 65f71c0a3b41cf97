import { appendFileSync, statSync } from 'node:fs';
import type { NewId } from '../../src/domain/new-id';
import type { Region } from '../../src/domain/settings/types';
import type { Instant } from '../../src/domain/time/types';
import type { Services } from '../../src/ports/services';
import { createPhone, type PhoneStandIn } from '../stand-ins/phone';
import { createMemoryFiles, type MemoryFiles } from './memory-files';
import { createMemoryPhotos, type MemoryPhotos } from './memory-photos';
import { createNodeSql } from './node-sql';

export type NodeServices = Services & PhoneStandIn & { photos: MemoryPhotos; files: MemoryFiles };

interface NodeServicesOptions {
  /** The database file, in a folder that exists, or `:memory:`. */
  path: string;
  now?: Instant;
  region?: Partial<Region>;
}

export const MONDAY_NOON = Date.UTC(2026, 5, 15, 12);

export const BRITAIN: Region = {
  decimalSeparator: '.',
  groupingSeparator: ',',
  weekStartsOn: 1,
  dateOrder: 'dmy',
  uses24HourClock: true,
  usesMetric: true,
};

const photosByPath = new Map<string, Map<string, Uint8Array>>();

/** One launch of the app. A later launch on the same path finds its database and photos. */
export function createNodeServices({
  path,
  now = MONDAY_NOON,
  region,
}: NodeServicesOptions): NodeServices {
  const launch = countLaunch(path);
  const photos = createMemoryPhotos(launch > 1 ? photosByPath.get(path) : undefined);
  photosByPath.set(path, photos.stored);
  return {
    ...createPhone(createNodeSql(path), { now: () => now }),
    newId: createIds(launch),
    photos,
    files: createMemoryFiles(),
    region: { ...BRITAIN, ...region },
  };
}

/** Counted beside the database, so that launches in other processes count too. */
function countLaunch(path: string): number {
  if (path === ':memory:') return 1;
  const tally = `${path}.launches`;
  appendFileSync(tally, '|');
  return statSync(tally).size;
}

/** The same on every run, and sorting in the order made. */
function createIds(launch: number): NewId {
  let count = 0;
  return () => `id${String(launch).padStart(5, '0')}n${String(++count).padStart(7, '0')}`;
}
