import type { RxDocumentData } from 'rxdb';
import type { SqlRow } from '../../ports/sql';

// Hermes has this, but React Native's types do not.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

const encoder = new TextEncoder();

/**
 * SQLite does not notice a changed byte, and most such changes leave JSON that still parses. This
 * takes four bytes a step, since a CRC's step for each byte would slow every read on Hermes.
 */
function checksumOf(json: string): number {
  // The padding fills up the last word.
  const bytes = encoder.encode(`${json}\0\0\0`);
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);
  let sum = bytes.length;
  for (let at = words.length; at-- > 0;) sum = (sum * 65599 + (words[at] as number)) | 0;
  return sum;
}

export function toRowJson(document: object): [checksum: number, json: string] {
  const json = JSON.stringify(document);
  return [checksumOf(json), json];
}

/** Null unless the row holds exactly what was written. */
export function documentIn<Doc>({ _checksum, _json }: SqlRow): RxDocumentData<Doc> | null {
  const isIntact = typeof _json === 'string' && checksumOf(_json) === _checksum;
  return isIntact ? (JSON.parse(_json) as RxDocumentData<Doc>) : null;
}
