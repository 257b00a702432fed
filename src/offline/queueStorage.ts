import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import * as v from 'valibot';
import { entryStateSchema } from './entryState';
import { payloadSchema } from './payloadSchemas';
import type { QueuedMutation } from './queueTypes';
import { convertVersion1Payload } from './version1Payload';
import { version1StateSchema } from './version1State';

const FORMAT_VERSION = 2;

const storedQueueSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.picklist([1, FORMAT_VERSION]),
    entries: v.array(v.unknown()),
  }),
);
const entryFieldsSchema = v.object({
  clientId: v.string(),
  createdAt: v.string(),
  payload: payloadSchema,
});

export type QueueUpdate = (entries: QueuedMutation[]) => QueuedMutation[];

/** AsyncStorage failed, as it does when the device is full. */
export class QueueStorageError extends Error {
  constructor(key: string, cause: unknown) {
    super(`Cannot read or write "${key}": ${String(cause)}`);
    this.name = 'QueueStorageError';
  }
}

export function getQueueStorageKey(accountId: string): string {
  return `offlineQueue:${accountId}`;
}

function parseEntry(entry: unknown, version: number): QueuedMutation | null {
  const fields = v.safeParse(entryFieldsSchema, entry);
  const state = v.safeParse(
    version === 1 ? version1StateSchema : entryStateSchema,
    entry,
  );
  if (!fields.success || !state.success) {
    return null;
  }
  const { payload } = fields.output;
  return {
    ...fields.output,
    ...state.output,
    payload: version === 1 ? convertVersion1Payload(payload) : payload,
  };
}

function parseQueue(json: string) {
  const queue = v.safeParse(storedQueueSchema, json);
  if (!queue.success) {
    return { entries: [], isComplete: false };
  }
  const { version, entries: storedEntries } = queue.output;
  const entries = storedEntries.flatMap(
    entry => parseEntry(entry, version) ?? [],
  );
  return { entries, isComplete: entries.length === storedEntries.length };
}

async function readQueue(key: string): Promise<QueuedMutation[]> {
  const json = await AsyncStorage.getItem(key);
  if (json === null) {
    return [];
  }
  const { entries, isComplete } = parseQueue(json);
  if (!isComplete) {
    // The next write drops what is corrupt or from a newer release, so a copy is kept.
    await AsyncStorage.setItem(`${key}:unreadable`, json);
  }
  return entries;
}

function writeQueue(key: string, entries: QueuedMutation[]): Promise<void> {
  return entries.length === 0
    ? AsyncStorage.removeItem(key)
    : AsyncStorage.setItem(
        key,
        JSON.stringify({ version: FORMAT_VERSION, entries }),
      );
}

const storageMutex = new Mutex();

/** Reads, updates and writes an account's queue. Calls are serialized in call order. */
export function updateStoredQueue(
  accountId: string,
  update: QueueUpdate,
): Promise<QueuedMutation[]> {
  const key = getQueueStorageKey(accountId);
  function throwStorageError(cause: unknown): never {
    throw new QueueStorageError(key, cause);
  }
  return storageMutex.runExclusive(async () => {
    const entries = update(await readQueue(key).catch(throwStorageError));
    await writeQueue(key, entries).catch(throwStorageError);
    return entries;
  });
}
