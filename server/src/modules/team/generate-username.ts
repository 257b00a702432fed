import { randomBytes } from 'node:crypto';

/** A neutral username, which its owner can change in the app. */
export function generateUsername(): string {
  return `local_${randomBytes(4).toString('hex')}`;
}
