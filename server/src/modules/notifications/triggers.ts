import sql from 'sql-template-tag';
import { z } from 'zod';
import { executeStatement } from '../../database/query.js';
import { buildItemMealId } from '../foodlists/item-sql.js';
import { publishEvent } from '../realtime/events.js';
import { deliverNotifications } from './delivery.js';

export const listChangeSchema = z.object({
  listId: z.string(),
  changedAt: z.coerce.date(),
});
export const upvoteSchema = z.object({
  voterId: z.string(),
  listId: z.string().nullable(),
  restaurantId: z.string(),
});

/** Notifies those who followed the list when it changed. Running it again for the same change adds nothing. */
export async function notifyListFollowers({
  listId,
  changedAt,
}: z.output<typeof listChangeSchema>): Promise<void> {
  // A notification that is still waiting for quiet hours to end covers this change too.
  const followers = await executeStatement<{ userId: string }>(sql`
    WITH followers AS (
      SELECT users.id FROM follows JOIN users ON users.id = follower_id
      WHERE target_type = 'list' AND target_id = ${listId} AND follows.created_at <= ${changedAt} AND notify_list_changes
    ), inserted AS (
      INSERT INTO notifications (user_id, type, ref_id, created_at)
      SELECT id, 'list_changed', ${listId}, ${changedAt} FROM followers
      WHERE NOT EXISTS (
        SELECT FROM notifications WHERE user_id = followers.id AND ref_id = ${listId}
          AND (created_at = ${changedAt} OR queued_until IS NOT NULL)
      )
    )
    SELECT id AS "userId" FROM followers`);
  for (const { userId } of followers) {
    await deliverNotifications(userId);
  }
}

/**
 * Notifies the users who added or recommended the restaurant, and the one who first reported the price on the voted
 * row. Each hears about a voter once.
 */
export async function notifyUpvote({
  voterId,
  listId,
  restaurantId,
}: z.output<typeof upvoteSchema>): Promise<void> {
  const recipients = await executeStatement<{ userId: string }>(sql`
    WITH contributors AS (
      SELECT created_by AS id FROM restaurants WHERE id = ${restaurantId}
      UNION SELECT user_id FROM votes WHERE restaurant_id = ${restaurantId} AND list_id IS NULL AND value = 1
      UNION (
        SELECT price_reports.user_id FROM list_items
        JOIN restaurant_summaries AS summaries USING (restaurant_id)
        JOIN meals ON meals.id = ${buildItemMealId(null)}
        JOIN price_reports ON meal_id = meals.id AND price = current_price AND source IN ('user', 'menu_scan')
        WHERE list_id = ${listId} AND list_items.restaurant_id = ${restaurantId}
        ORDER BY price_reports.observed_at, receipt_order LIMIT 1
      )
    ), recipients AS (
      SELECT users.id, users.notify_upvotes FROM contributors JOIN users USING (id)
      WHERE users.id <> ${voterId}
        AND EXISTS (SELECT FROM votes WHERE restaurant_id = ${restaurantId} AND user_id = ${voterId} AND value = 1)
        AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = users.id AND blocked_id = ${voterId})
    ), inserted AS (
      INSERT INTO notifications (user_id, type, ref_id, voter_id, created_at)
      SELECT id, 'upvote', ${restaurantId}, ${voterId}, ${new Date()} FROM recipients WHERE notify_upvotes
      ON CONFLICT DO NOTHING
    )
    SELECT id AS "userId" FROM recipients`);
  for (const { userId } of recipients) {
    await publishEvent({ userId }, { type: 'upvote', listId, restaurantId });
    await deliverNotifications(userId);
  }
}
