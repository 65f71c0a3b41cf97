import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

export const MARK = 'assets/mark.svg';
export const ANDROID_RESOURCES = 'android/app/src/main/res';
export const IOS_TARGET = 'ios/Rung';

export async function writeAsset(path: string, content: Buffer): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
}
