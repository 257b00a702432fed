import type { components } from '../api/schema.generated';

export type ServerSocketMessage = components['schemas']['ServerSocketMessage'];
export type ClientSocketMessage = components['schemas']['ClientSocketMessage'];

/** A notification that passed the user's toggles, quiet hours and daily cap. */
export type PushNotification = components['schemas']['Notification'];

/** Only `notification` is shown to the user. `unauthorized` ends delivery, and the other events mark cached data as stale. */
export type PushEvent =
  | Exclude<ServerSocketMessage, { type: 'ready' | 'heartbeat' }>
  | { type: 'unauthorized' };

export type PushListener = (event: PushEvent) => void;

export interface PushService {
  /** Starts delivery for the session. Returns a function that stops it. */
  register(sessionToken: string): () => void;
  /** Subscribes `listener` to events. Returns a function that unsubscribes it. */
  onReceive(listener: PushListener): () => void;
}
