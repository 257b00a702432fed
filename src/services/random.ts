import { bytesToHex } from '@noble/hashes/utils.js';

export interface RandomService {
  /** Returns cryptographically secure bytes. */
  getBytes: (byteCount: number) => Uint8Array;
  /** Returns a version 4 UUID. */
  createUuid: () => string;
}

export function createRandomService(
  getBytes: RandomService['getBytes'],
): RandomService {
  return { getBytes, createUuid: () => formatUuid(getBytes(16)) };
}

/** Sets the version and variant bits of RFC 9562, section 5.4. */
function formatUuid(bytes: Uint8Array): string {
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  view.setUint8(6, (view.getUint8(6) & 0x0f) | 0x40);
  view.setUint8(8, (view.getUint8(8) & 0x3f) | 0x80);
  return bytesToHex(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
