import type { Transaction } from 'sequelize';
import sql, { type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { preventFlattening } from '../../../database/planner-workarounds.js';
import { selectRows } from '../../../database/query.js';
import { idSchema } from '../../../http/validation.js';
import { REPORT_TARGET_TYPES } from '../../../models/report.js';
import { CITY_JSON } from '../../../modules/cities/queries.js';
import { COUNT_LIMIT, loadPage } from '../paging.js';
import { buildRange } from '../queries.js';

const MAX_COMPLAINTS_SHOWN = 5;

export const reportTargetSchema = z.object({
  targetType: z.enum(REPORT_TARGET_TYPES),
  targetId: idSchema,
});

export type ReportTargetKey = z.output<typeof reportTargetSchema>;

/** The columns that code reads. The template reads the rest. */
export interface ReportedTarget extends ReportTargetKey {
  complaintCount: number;
  lastReportedAt: Date;
  /** False once the target is deleted or removed. */
  isLive: boolean;
  authorName: string | null;
  photoId: string | null;
  restaurantName: string | null;
  listTitle: string | null;
  dishName: string | null;
  currentPrice: string | null;
}

/** The first open report of each target, the longest waiting first. */
const OPEN_TARGETS = sql`SELECT target_type, target_id FROM reports first
  WHERE status = 'open' AND NOT EXISTS (${preventFlattening(sql`
    SELECT FROM reports WHERE status = 'open' AND target_id = first.target_id AND target_type = first.target_type
      AND (created_at, id) < (first.created_at, first.id)`)})
  ORDER BY created_at, id`;

function buildUserJson(userId: Sql): Sql {
  return sql`(SELECT json_build_object('id', id, 'username', username, 'role', role, 'bannedAt', banned_at)
    FROM users WHERE id = ${userId})`;
}

const OPEN_REPORTS_OF_TARGET = sql`reports
  WHERE status = 'open' AND target_id = targets.target_id AND target_type = targets.target_type`;

/** Describes each `(target_type, target_id)` row of `targets` that has open reports. */
function selectTargets(targets: Sql, transaction?: Transaction) {
  return selectRows<ReportedTarget>(
    sql`SELECT target_type AS "targetType", target_id AS "targetId", totals.*,
        (SELECT json_agg(json_build_object(
            'reason', reason, 'note', note, 'snapshot', snapshot,
            'reporter', ${buildUserJson(sql`reporter_id`)}, 'author', ${buildUserJson(sql`author_id`)}))
          FROM (SELECT * FROM ${OPEN_REPORTS_OF_TARGET} ORDER BY note IS NULL, created_at LIMIT ${MAX_COMPLAINTS_SHOWN}) shown
        ) AS complaints,
        authors.id AS "authorId", authors.username AS "authorName", authors.role AS "authorRole",
        authors.banned_at AS "authorBannedAt",
        CASE target_type WHEN 'photo' THEN photos.id WHEN 'profile_photo' THEN authors.photo_id END AS "photoId",
        restaurants.id AS "restaurantId", restaurants.name AS "restaurantName", restaurants.address,
        foodlists.title AS "listTitle", meals.dish_name AS "dishName", meals.current_price AS "currentPrice", meals.label,
        meals.is_hidden AS "isHidden", ${buildUserJson(sql`meals.spotted_by`)} AS spotter, ${CITY_JSON} AS city,
        CASE target_type
          WHEN 'photo' THEN photos.status = 'approved'
          WHEN 'profile_photo' THEN authors.photo_id IS NOT NULL
          WHEN 'profile' THEN authors.id IS NOT NULL
          WHEN 'list' THEN foodlists.published_at IS NOT NULL
          WHEN 'restaurant' THEN restaurants.status <> 'removed'
          WHEN 'meal' THEN meals.id IS NOT NULL
        END IS TRUE AS "isLive"
      FROM (${targets}) targets (target_type, target_id)
      CROSS JOIN LATERAL (
        SELECT count(*)::int AS "complaintCount", min(created_at) AS "reportedAt", max(created_at) AS "lastReportedAt",
          array_agg(DISTINCT reason) AS reasons
        FROM ${OPEN_REPORTS_OF_TARGET} HAVING count(*) > 0
      ) totals
      LEFT JOIN photos ON target_type = 'photo' AND photos.id = target_id
      LEFT JOIN meals ON target_type = 'meal' AND meals.id = target_id
      LEFT JOIN foodlists ON target_type = 'list' AND foodlists.id = target_id
      LEFT JOIN restaurants ON restaurants.id = COALESCE(photos.restaurant_id, meals.restaurant_id, target_id)
      LEFT JOIN cities ON cities.id = restaurants.city_id
      LEFT JOIN users authors ON authors.id = CASE target_type
        WHEN 'photo' THEN photos.user_id
        WHEN 'list' THEN foodlists.owner_id
        WHEN 'restaurant' THEN restaurants.created_by
        -- Each complaint about a meal has its own author.
        WHEN 'meal' THEN NULL
        ELSE target_id END
      ORDER BY "reportedAt", target_id, target_type`,
    transaction,
  );
}

export function listReportedTargets(pageNumber: number) {
  return loadPage(
    range => selectTargets(sql`${OPEN_TARGETS} ${buildRange(range)}`),
    pageNumber,
  );
}

export async function countReportedTargets(): Promise<number> {
  const rows = await selectRows(
    sql`${OPEN_TARGETS} ${buildRange({ limit: COUNT_LIMIT, offset: 0 })}`,
  );
  return rows.length;
}

export async function findReportedTarget(
  { targetType, targetId }: ReportTargetKey,
  transaction: Transaction,
) {
  const [target] = await selectTargets(
    sql`SELECT ${targetType}::text, ${targetId}::uuid`,
    transaction,
  );
  return target;
}
