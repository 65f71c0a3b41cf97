import type { RxDocumentData } from 'rxdb';
import type { SqlRow } from '../../ports/sql';

// Hermes has this, but React Native's types do not.
declare const TextEncoder: new () => {
  encodeInto(text: string, bytes: Uint8Array): { read: number; written: number };
};

const encoder = new TextEncoder();
let bytes = new Uint8Array(2 ** 14);

/**
 * SQLite does not notice a changed byte, and most such changes leave JSON that still parses. This
 * takes four bytes a step, since a CRC's step for each byte would slow every read on Hermes.
 */
function checksumOf(json: string): number {
  const { read, written } = encoder.encodeInto(json, bytes);
  if (read < json.length) {
    bytes = new Uint8Array(bytes.length * 2);
    return checksumOf(json);
  }
  const words = new Int32Array(bytes.fill(0, written, written + 3).buffer);
  let sum = written;
  for (let at = (written + 3) >> 2; at-- > 0;) sum = (sum * 65599 + (words[at] as number)) | 0;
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
