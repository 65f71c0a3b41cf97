import { Refusal } from '../../refusal';

// Hermes has this, though React Native's types leave it out.
declare const TextDecoder: new (
  encoding: 'utf-8',
  options: { fatal: boolean },
) => { decode: (bytes: Uint8Array) => string };

export function notUtf8(): Refusal {
  return new Refusal(
    'This file is not UTF-8 text. Open it in your spreadsheet app, save it as “CSV UTF-8” and ' +
      'import that. If it is a Rung backup, use Restore.',
  );
}

export function decodeCsv(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw notUtf8();
  }
}
