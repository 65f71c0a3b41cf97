import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

export const OUTPUT = '.output/phone';
export const PLATFORMS = ['android', 'ios'] as const;
export type PhonePlatform = (typeof PLATFORMS)[number];

/** Returns what the program printed. Throws, with its complaint, when it fails. */
export function run(program: string, args: string[]): string {
  return execFileSync(program, args, { encoding: 'utf8', stdio: 'pipe', maxBuffer: Infinity });
}

export function reactNative(...args: string[]): string {
  return run('npx', ['react-native', ...args]);
}

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}
