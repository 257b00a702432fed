import { ApiError } from '../api/errors';
import type { LocalPhoto } from '../services';
import {
  getNextState,
  INITIAL_STATE,
  isCancelled,
  type EntryEvent,
  type FailureCause,
} from './entryState';
import { getHandler } from './mutations';
import type {
  NewRestaurant,
  QueuedMutation,
  QueuedPayload,
} from './queueTypes';
import { hasSameDetails } from './restaurantChoice';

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

export function getNewRestaurant(payload: QueuedPayload): NewRestaurant | null {
  return 'restaurant' in payload && payload.restaurant.type === 'new'
    ? payload.restaurant
    : null;
}

/**
 * Gives `entry` the current details of its new restaurant, so that it cannot send outdated ones.
 * If the server rejected the outdated ones, the entry is sent again.
 */
export function applyRestaurantDetails(
  entry: QueuedMutation,
  restaurant: NewRestaurant,
): QueuedMutation {
  const previous = getNewRestaurant(entry.payload);
  if (
    previous?.clientId !== restaurant.clientId ||
    hasSameDetails(previous, restaurant)
  ) {
    return entry;
  }
  const payload = { ...entry.payload, restaurant } as QueuedPayload;
  return entry.status === 'rejected' && !previous.savedId
    ? createEntry(entry.clientId, payload, entry.createdAt)
    : { ...entry, payload };
}

/** True if the entry deletes something from the server, after Undo, Edit or Discard. */
export function isReversal(entry: QueuedMutation): boolean {
  return isCancelled(entry) || entry.payload.kind === 'removal';
}

/** True if the entry is sent without any action of the user's. */
export function isSendable({ status }: QueuedMutation): boolean {
  return status === 'pending' || status === 'cancelled';
}

/** True if the entry is sent automatically, and an earlier attempt did not complete. */
export function isRetrying(entry: QueuedMutation): boolean {
  return entry.status === 'cancelled' || getRetryErrorCode(entry) !== null;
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
