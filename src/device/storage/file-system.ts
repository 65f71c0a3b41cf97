import { exists, getFSInfo, readDir, unlink } from '@dr.pogodin/react-native-fs';

/** The pickers percent-encode their addresses, and the file library does not decode them. */
export function pathOf(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export function uriOf(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export async function removeIfPresent(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

export async function removeMatching(folder: string, pattern: RegExp): Promise<void> {
  const matches = (await readDir(folder)).filter(({ name }) => pattern.test(name));
  await Promise.all(matches.map(({ path }) => unlink(path)));
}

/** Phones refuse writes somewhat before their last byte is used. */
const LEAST_ROOM_BYTES = 20 * 1024 * 1024;

/** For a failed write, since on iOS the library's error never says that the disk is full. */
export async function blameFullDisk(cause: unknown): Promise<never> {
  const { freeSpace } = await getFSInfo();
  throw freeSpace < LEAST_ROOM_BYTES ? new Error('No space is left.', { cause }) : cause;
}
