import { Refusal } from '../refusal';

export const MANIFEST = 'rung-backup.json';
export const LIBRARY = 'library.json';
export const WORKOUTS_ENTRY = /^workouts\/\d+\.json$/;
export const PHOTO_ENTRY = /^photos\/[\w-]{1,100}\.(jpg|png|gif|webp)$/;

export const workoutsEntry = (index: number): string => `workouts/${index + 1}.json`;

/** The limit on the file, and again on all that it unpacks to. */
export const MAX_BACKUP_MEGABYTES = 250;
const MAX_ENTRIES = 2000;

export function checkBackupSize(entries: number, unpackedBytes: number): void {
  if (entries <= MAX_ENTRIES && unpackedBytes <= MAX_BACKUP_MEGABYTES * 1e6) return;
  throw new Refusal(
    `This backup is too large. One can hold up to ${MAX_BACKUP_MEGABYTES} MB in two thousand files, photos included.`,
  );
}

export function damaged(cause: string): Refusal {
  return new Refusal(`This backup is damaged: ${cause}. Try another copy of it, or an older one.`);
}

export function foreign(): Refusal {
  return new Refusal(
    'This file is not a Rung backup. Choose a file named like rung-backup-2026-04-13.zip, or use Import for a CSV file.',
  );
}

export function newer(): Refusal {
  return new Refusal(
    'This backup was made by a newer version of Rung. Update the app, then restore it.',
  );
}
