import { ApiError } from '../api/errors';
import type { LocalPhoto } from '../services';
import {
  getNextState,
  INITIAL_STATE,
  type EntryEvent,
  type FailureCause,
} from './entryState';
import { getHandler } from './mutations';
import type { QueuedMutation, QueuedPayload, VisibleEntry } from './queueTypes';

/** These 4xx statuses do not depend on the entry. */
const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];
/** Unlike an outage, these may affect one entry alone. 507 is full photo storage. */
const SERVER_ERROR_STATUSES = [500, 507];

export function createEntry(
  clientId: string,
  payload: QueuedPayload,
  createdAt = new Date().toISOString(),
): QueuedMutation {
  return { clientId, createdAt, payload, ...INITIAL_STATE };
}

/** Returns null if `event` removes the entry from the queue. */
export function applyEvent(
  { clientId, createdAt, payload, ...state }: QueuedMutation,
  event: EntryEvent,
): QueuedMutation | null {
  const nextState = getNextState(state, event);
  return nextState && { clientId, createdAt, payload, ...nextState };
}

function getReplacementKey(payload: QueuedPayload): string | undefined {
  const key = getHandler(payload).getReplacementKey?.(payload);
  return key && `${payload.kind}:${key}`;
}

/** Drops the entries that have the same replacement key as `entry`. */
export function appendEntry(
  entries: QueuedMutation[],
  entry: QueuedMutation,
): QueuedMutation[] {
  const key = getReplacementKey(entry.payload);
  const keptEntries = key
    ? entries.filter(queued => getReplacementKey(queued.payload) !== key)
    : entries;
  return [...keptEntries, entry];
}

export function getPhoto(payload: QueuedPayload): LocalPhoto | null {
  return 'photo' in payload ? payload.photo : null;
}

export function isVisibleEntry(entry: QueuedMutation): entry is VisibleEntry {
  return entry.status !== 'cancelled' && entry.payload.kind !== 'removal';
}

/** The error code of the last attempt of an entry that is still sent automatically, or null. */
export function getRetryErrorCode(entry: QueuedMutation): string | null {
  return entry.status === 'pending' ? entry.errorCode : null;
}

export function getFailureCause(error: unknown): FailureCause {
  if (!(error instanceof ApiError)) {
    return 'exception';
  }
  const { status } = error;
  if (status === null || TRANSIENT_CLIENT_STATUSES.includes(status)) {
    return 'transient';
  }
  if (status >= 400 && status < 500) {
    return 'rejection';
  }
  return SERVER_ERROR_STATUSES.includes(status) ? 'serverError' : 'transient';
}
