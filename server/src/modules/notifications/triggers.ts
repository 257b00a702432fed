import { z } from 'zod';
import { runInTransaction } from '../../database/connection.js';
import { enqueueJob } from '../../database/enqueue-job.js';
import { NOTIFY_LIST_FOLLOWERS_JOB } from '../foodlists/list-changes.js';
import { publishUserEvents } from '../realtime/events.js';
import { lockUsers } from '../users/lock-users.js';
import { deliverNotifications, RECIPIENT_BATCH_SIZE } from './delivery.js';
import {
  insertListNotifications,
  insertUpvoteNotifications,
  listFollowsBefore,
} from './queries.js';

export const listChangeSchema = z.object({
  listId: z.string(),
  changedAt: z.coerce.date(),
  /** The last follow of the previous batch. */
  cursor: z
    .object({ followerId: z.string(), createdAt: z.coerce.date() })
    .optional(),
});
export const upvoteSchema = z.object({
  voterId: z.string(),
  listId: z.string().nullable(),
  restaurantId: z.string(),
});

const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/**
 * Notifies one batch of those who followed the list when it changed. The next batch's job is enqueued in the same
 * transaction, so a process that stops or is killed loses no progress. Idempotent.
 */
export function notifyListFollowers({
  listId,
  changedAt,
  cursor = { createdAt: changedAt, followerId: MAX_UUID },
}: z.output<typeof listChangeSchema>): Promise<void> {
  const change = { listId, changedAt };
  return runInTransaction(async transaction => {
    const follows = await listFollowsBefore(
      { listId, cursor, limit: RECIPIENT_BATCH_SIZE },
      transaction,
    );
    const userIds = follows.map(follow => follow.followerId);
    await lockUsers(userIds, transaction);
    await insertListNotifications(userIds, change, transaction);
    await deliverNotifications(userIds, transaction);
    if (follows.length === RECIPIENT_BATCH_SIZE) {
      await enqueueJob(
        NOTIFY_LIST_FOLLOWERS_JOB,
        { ...change, cursor: follows.at(-1) },
        { transaction },
      );
    }
  });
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
  const event = { type: 'upvote', listId, restaurantId } as const;
  for (
    let start = 0;
    start < recipients.length;
    start += RECIPIENT_BATCH_SIZE
  ) {
    const userIds = recipients
      .slice(start, start + RECIPIENT_BATCH_SIZE)
      .map(({ userId }) => userId);
    await runInTransaction(async transaction => {
      await lockUsers(userIds, transaction);
      await publishUserEvents(
        userIds.map(userId => ({ userId, event })),
        transaction,
      );
      await deliverNotifications(userIds, transaction);
    });
  }
}
