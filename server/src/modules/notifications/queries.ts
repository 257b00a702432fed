import type { Transaction } from 'sequelize';
import sql, { type Sql } from 'sql-template-tag';
import { executeStatement, selectRows } from '../../database/query.js';
import { getDateDaysAgo, HOUR_MS } from '../../time.js';
import { buildItemMealId } from '../foodlists/queries.js';
import { buildNotBannedCondition } from '../visibility/queries.js';
import type { Delivery, WaitingRecipient } from './plan-deliveries.js';

const LIST_CHANGE_WINDOW_MS = HOUR_MS;

/** A condition on the recipient in `users`: the up-vote stands, and its voter is neither banned nor blocked. */
function buildStandingUpvoteCondition(voterId: Sql, restaurantId: Sql): Sql {
  return sql`EXISTS (SELECT FROM votes WHERE restaurant_id = ${restaurantId} AND votes.user_id = ${voterId} AND value = 1)
    AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = users.id AND blocked_id = ${voterId})
    AND ${buildNotBannedCondition(voterId)}`;
}

/** The `NotificationContent` of a row of `notifications` for its recipient in `users`, or null. */
const NOTIFICATION_CONTENT = sql`CASE
  WHEN type = 'list_changed' AND notify_list_changes THEN (
    SELECT json_build_object('id', notifications.id, 'type', type, 'listId', ref_id, 'listTitle', title)
    FROM foodlists JOIN follows ON (follower_id, target_type, target_id) = (users.id, 'list', foodlists.id)
    WHERE foodlists.id = ref_id AND published_at IS NOT NULL)
  WHEN type = 'upvote' AND notify_upvotes THEN (
    SELECT json_build_object('id', notifications.id, 'type', type, 'restaurantId', ref_id, 'restaurantName', name)
    FROM restaurants WHERE restaurants.id = ref_id AND status = 'active'
      AND ${buildStandingUpvoteCondition(sql`voter_id`, sql`ref_id`)})
  END`;

/** Those of `userIds` who have a notification that is neither sent nor dropped. */
export function listWaitingRecipients(
  userIds: string[],
  transaction: Transaction,
): Promise<WaitingRecipient[]> {
  return selectRows(
    sql`SELECT users.id AS "userId", quiet_start AS "quietStart", quiet_end AS "quietEnd", time_zone AS "timeZone",
        waiting.notifications, (
          SELECT count(*)::integer FROM notifications
          WHERE user_id = users.id AND dropped_at IS NULL AND sent_at > ${getDateDaysAgo(1)}
        ) AS "sentCount"
      FROM users, LATERAL (
        SELECT json_agg(json_build_object('id', id, 'content', ${NOTIFICATION_CONTENT}) ORDER BY created_at, id) AS notifications
        FROM notifications WHERE user_id = users.id AND sent_at IS NULL AND dropped_at IS NULL
        HAVING count(*) > 0
      ) waiting
      WHERE users.id = ANY(${userIds}::uuid[])`,
    transaction,
  );
}

export async function saveDeliveries(
  deliveries: Delivery[],
  transaction: Transaction,
): Promise<void> {
  const getColumn = (name: keyof Delivery) =>
    deliveries.map(delivery => delivery[name] ?? null);
  await executeStatement(
    sql`UPDATE notifications
      SET queued_until = saved.queued_until, sent_at = saved.sent_at, dropped_at = saved.dropped_at
      FROM unnest(${getColumn('id')}::uuid[], ${getColumn('queuedUntil')}::timestamptz[],
        ${getColumn('sentAt')}::timestamptz[], ${getColumn('droppedAt')}::timestamptz[]
      ) AS saved (id, queued_until, sent_at, dropped_at)
      WHERE notifications.id = saved.id`,
    transaction,
  );
}

interface ListFollow {
  followerId: string;
  createdAt: Date;
}

/** The follows of a list that precede `cursor`, newest first. */
export function listFollowsBefore(
  {
    listId,
    cursor,
    limit,
  }: { listId: string; cursor: ListFollow; limit: number },
  transaction: Transaction,
): Promise<ListFollow[]> {
  return selectRows(
    sql`SELECT follower_id AS "followerId", created_at AS "createdAt" FROM follows
      WHERE target_type = 'list' AND target_id = ${listId}
        AND (created_at, follower_id) < (${cursor.createdAt}, ${cursor.followerId}::uuid)
      ORDER BY created_at DESC, follower_id DESC LIMIT ${limit}`,
    transaction,
  );
}

/** A notification about the list from the last hour covers this change too. An older one that no phone received is replaced. */
export async function insertListNotifications(
  userIds: string[],
  { listId, changedAt }: { listId: string; changedAt: Date },
  transaction: Transaction,
): Promise<void> {
  const windowStart = new Date(changedAt.getTime() - LIST_CHANGE_WINDOW_MS);
  await executeStatement(
    sql`WITH inserted AS (
        INSERT INTO notifications (user_id, type, ref_id, created_at)
        SELECT id, 'list_changed', ${listId}, ${changedAt} FROM users
        WHERE id = ANY(${userIds}::uuid[]) AND notify_list_changes AND banned_at IS NULL
          AND (SELECT max(created_at) > ${windowStart} FROM notifications WHERE user_id = users.id AND ref_id = ${listId}) IS NOT TRUE
        RETURNING user_id
      )
      DELETE FROM notifications
      WHERE user_id = ANY(ARRAY(SELECT user_id FROM inserted)) AND ref_id = ${listId} AND received_at IS NULL`,
    transaction,
  );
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
        JOIN price_reports ON price_reports.meal_id = meals.id AND price = current_price AND source IN ('user', 'menu_scan')
        WHERE list_id = ${listId} AND list_items.restaurant_id = ${restaurantId}
        ORDER BY price_reports.observed_at, receipt_order LIMIT 1
      )
    ), recipients AS (
      SELECT users.id, users.notify_upvotes FROM contributors JOIN users USING (id)
      WHERE users.id <> ${voterId} AND ${buildStandingUpvoteCondition(sql`${voterId}`, sql`${restaurantId}`)}
    ), inserted AS (
      INSERT INTO notifications (user_id, type, ref_id, voter_id, created_at)
      SELECT id, 'upvote', ${restaurantId}, ${voterId}, ${new Date()} FROM recipients WHERE notify_upvotes
      ON CONFLICT DO NOTHING
    )
    SELECT id AS "userId" FROM recipients`);
}
