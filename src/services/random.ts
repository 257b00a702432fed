import { v4 as createUuidV4 } from 'uuid';

export interface RandomService {
  /** Returns cryptographically secure bytes. */
  getBytes: (byteCount: number) => Uint8Array;
  /** Returns a version 4 UUID. */
  createUuid: () => string;
}

export function createRandomService(
  getBytes: RandomService['getBytes'],
): RandomService {
  return { getBytes, createUuid: () => createUuidV4({ random: getBytes(16) }) };
}
