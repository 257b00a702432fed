import { ApiError, getErrorCode } from '../api/errors';
import type { LocalPhoto } from '../services';
import type { QueuedMutation, QueuedPayload, VisibleEntry } from './queueTypes';

const MAX_SERVER_ERROR_COUNT = 5;
/** These 4xx statuses say nothing against the entry itself. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Unlike an outage, these may affect one entry alone. 507 is full photo storage. */
const ENTRY_FAULT_STATUSES: (number | null)[] = [500, 507];

export function createEntry(
  clientId: string,
  payload: QueuedPayload,
  createdAt = new Date().toISOString(),
): QueuedMutation {
  return {
    clientId,
    createdAt,
    payload,
    status: 'pending',
    errorCode: null,
    serverErrorCount: 0,
    isPossiblySaved: false,
    isDiscarded: false,
  };
}

export function isVoteFor(
  payload: QueuedPayload,
  { listId, restaurantId }: { listId: string; restaurantId: string },
): boolean {
  return (
    payload.kind === 'vote' &&
    payload.listId === listId &&
    payload.restaurantId === restaurantId
  );
}

/** A vote replaces the queued vote on the same list item, so the last tap wins. */
export function appendEntry(
  entries: QueuedMutation[],
  entry: QueuedMutation,
): QueuedMutation[] {
  const { payload } = entry;
  const keptEntries =
    payload.kind === 'vote'
      ? entries.filter(queued => !isVoteFor(queued.payload, payload))
      : entries;
  return [...keptEntries, entry];
}

export function getPhoto(payload: QueuedPayload): LocalPhoto | null {
  return 'photo' in payload ? payload.photo : null;
}

/** True if the entry's next request saves prices or a photo, which Discard must then delete. */
export function isRemovableStep({ payload }: QueuedMutation): boolean {
  return 'restaurant' in payload && payload.restaurant.type === 'existing';
}

export function isVisibleEntry(entry: QueuedMutation): entry is VisibleEntry {
  return !entry.isDiscarded && entry.payload.kind !== 'removal';
}

export function resetFailures(entry: QueuedMutation): QueuedMutation {
  return { ...entry, status: 'pending', errorCode: null, serverErrorCount: 0 };
}

/** Returns null if the entry can simply be dropped. */
export function discardEntry(entry: QueuedMutation): QueuedMutation | null {
  return entry.isPossiblySaved
    ? { ...resetFailures(entry), isDiscarded: true }
    : null;
}

export function isRejection(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.status !== null &&
    error.status >= 400 &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

export function recordFailure(
  entry: QueuedMutation,
  error: unknown,
): QueuedMutation {
  const errorCode = getErrorCode(error);
  if (isRejection(error)) {
    return { ...entry, errorCode, status: 'rejected', isPossiblySaved: false };
  }
  const isEntryFault =
    !(error instanceof ApiError) || ENTRY_FAULT_STATUSES.includes(error.status);
  const serverErrorCount = entry.serverErrorCount + (isEntryFault ? 1 : 0);
  const status =
    serverErrorCount >= MAX_SERVER_ERROR_COUNT ? 'setAside' : entry.status;
  return { ...entry, errorCode, serverErrorCount, status };
}
