import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { executeStatement, selectRows } from '../../database/query.js';
import { User } from '../../models/user.js';
import { buildItemMealId } from '../foodlists/queries.js';
import type { NotificationContent } from '../realtime/schemas.js';

interface WaitingNotification {
  id: string;
  /** Null if the user would no longer get it: its toggle is off, its list or restaurant is gone, or its voter is blocked. */
  content: NotificationContent | null;
}

export function listWaitingNotifications(
  user: User,
  transaction: Transaction,
): Promise<WaitingNotification[]> {
  return selectRows<WaitingNotification>(
    sql`SELECT notifications.id, CASE
        WHEN type = 'list_changed' AND ${user.notifyListChanges} THEN (
          SELECT json_build_object('id', notifications.id, 'type', type, 'listId', ref_id, 'listTitle', title)
          FROM foodlists JOIN follows ON (follower_id, target_type, target_id) = (user_id, 'list', foodlists.id)
          WHERE foodlists.id = ref_id AND published_at IS NOT NULL)
        WHEN type = 'upvote' AND ${user.notifyUpvotes} THEN (
          SELECT json_build_object('id', notifications.id, 'type', type, 'restaurantId', ref_id, 'restaurantName', name)
          FROM restaurants WHERE restaurants.id = ref_id AND status = 'active'
            AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = user_id AND blocked_id = voter_id))
      END AS content
      FROM notifications WHERE user_id = ${user.id} AND sent_at IS NULL AND dropped_at IS NULL
      ORDER BY created_at, id`,
    transaction,
  );
}

/** Returns the list's followers. A notification that is queued until quiet hours end covers this change too. */
export function insertListNotifications(
  listId: string,
  changedAt: Date,
): Promise<{ userId: string }[]> {
  return executeStatement(sql`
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
}

/** Returns the recipients, those who have disabled the notification included. */
export function insertUpvoteNotifications(
  voterId: string,
  listId: string | null,
  restaurantId: string,
): Promise<{ userId: string }[]> {
  return executeStatement(sql`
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
}
