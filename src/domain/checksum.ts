import { ZipPassThrough } from 'fflate';

/** CRC-32, which fflate offers only as a property of a zip entry. */
export function checksum(bytes: Uint8Array): number {
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  entry.push(bytes, true);
  return entry.crc >>> 0;
}
