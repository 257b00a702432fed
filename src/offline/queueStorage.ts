import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueuedMutation } from './queueTypes';

const FORMAT_VERSION = 1;

interface StoredQueue {
  version: number;
  entries: QueuedMutation[];
}

export type QueueUpdate = (entries: QueuedMutation[]) => QueuedMutation[];

export function getQueueStorageKey(accountId: string): string {
  return `offlineQueue:${accountId}`;
}

function parseQueue(json: string): QueuedMutation[] | null {
  try {
    const { version, entries } = JSON.parse(json) as StoredQueue;
    return version === FORMAT_VERSION && Array.isArray(entries)
      ? entries
      : null;
  } catch {
    return null;
  }
}

async function readQueue(key: string): Promise<QueuedMutation[]> {
  const json = await AsyncStorage.getItem(key);
  if (json === null) {
    return [];
  }
  const entries = parseQueue(json);
  if (!entries) {
    // Keeps a corrupt or newer queue from being overwritten, and from blocking new adds.
    await AsyncStorage.setItem(`${key}:unreadable`, json);
  }
  return entries ?? [];
}

async function applyUpdate(
  key: string,
  update: QueueUpdate,
): Promise<QueuedMutation[]> {
  const entries = update(await readQueue(key));
  if (entries.length === 0) {
    await AsyncStorage.removeItem(key);
  } else {
    const stored: StoredQueue = { version: FORMAT_VERSION, entries };
    await AsyncStorage.setItem(key, JSON.stringify(stored));
  }
  return entries;
}

let lastUpdate: Promise<unknown> = Promise.resolve();

/** Reads, changes and writes an account's queue. Updates run one at a time, in call order. */
export function updateStoredQueue(
  accountId: string,
  update: QueueUpdate,
): Promise<QueuedMutation[]> {
  const run = () => applyUpdate(getQueueStorageKey(accountId), update);
  const result = lastUpdate.then(run, run);
  lastUpdate = result;
  return result;
}
