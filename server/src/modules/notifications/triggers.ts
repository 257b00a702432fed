import { z } from 'zod';
import { publishEvent } from '../realtime/events.js';
import { deliverNotifications } from './delivery.js';
import {
  insertListNotifications,
  insertUpvoteNotifications,
} from './queries.js';

export const listChangeSchema = z.object({
  listId: z.string(),
  changedAt: z.coerce.date(),
});
export const upvoteSchema = z.object({
  voterId: z.string(),
  listId: z.string().nullable(),
  restaurantId: z.string(),
});

/** Notifies those who followed the list when it changed. Idempotent for one change. */
export async function notifyListFollowers({
  listId,
  changedAt,
}: z.output<typeof listChangeSchema>): Promise<void> {
  const followers = await insertListNotifications(listId, changedAt);
  for (const { userId } of followers) {
    await deliverNotifications(userId);
  }
}

/**
 * Notifies the users who added or recommended the restaurant, and the one who first reported the price on the voted
 * row. Each is notified once per voter.
 */
export async function notifyUpvote({
  voterId,
  listId,
  restaurantId,
}: z.output<typeof upvoteSchema>): Promise<void> {
  const recipients = await insertUpvoteNotifications(
    voterId,
    listId,
    restaurantId,
  );
  for (const { userId } of recipients) {
    await publishEvent({ userId }, { type: 'upvote', listId, restaurantId });
    await deliverNotifications(userId);
  }
}
