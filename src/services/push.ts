/** A notification that passed the member's toggles, quiet hours and daily cap. */
export type PushNotification =
  | { id: string; type: 'list_changed'; listId: string; listTitle: string }
  | {
      id: string;
      type: 'upvote';
      restaurantId: string;
      restaurantName: string;
    };

/** Only `notification` is shown to the member. The other events mark cached data as stale. */
export type PushEvent =
  | { type: 'notification'; notification: PushNotification }
  | { type: 'list_changed'; listId: string; cityId: string }
  | { type: 'upvote'; listId: string | null; restaurantId: string }
  /** Delivery started or resumed, so earlier data events may have been lost. */
  | { type: 'resync' };

export type PushListener = (event: PushEvent) => void;

export interface PushService {
  /** Starts delivery for the session. Returns a function that stops it. */
  register(sessionToken: string): () => void;
  /** Subscribes `listener` to events. Returns a function that unsubscribes it. */
  onReceive(listener: PushListener): () => void;
}
