import type { EntryIdentity } from '../queueTypes';

/** The server corrects `observedAt` by the offset between `sentAt` and its own clock. */
export function getClientTimes({ createdAt }: EntryIdentity) {
  return { observedAt: createdAt, sentAt: new Date().toISOString() };
}
