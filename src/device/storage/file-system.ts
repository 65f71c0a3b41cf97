import { exists, readDir, unlink } from '@dr.pogodin/react-native-fs';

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
