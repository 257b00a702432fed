import type { Transaction } from 'sequelize';
import sql, { type Sql } from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import type { Viewer } from '../../http/authentication.js';
import { PAGE_SIZE } from '../../http/pagination.js';
import {
  buildListItemColumns,
  RESTAURANT_TABLES,
  type ListItemRow,
} from './queries.js';
import type { Recommendation } from './schemas.js';

export type RecommendationRow = ListItemRow &
  Pick<Recommendation, 'removalReason' | 'mergedIntoId' | 'isAuthor'> & {
    createdAt: Date;
  };

/** One row for each restaurant that `viewer` recommended or added. */
function buildRecommendationsQuery(viewer: Viewer): Sql {
  return sql`SELECT ${buildListItemColumns(viewer)}, removal_reason AS "removalReason", merged_into_id AS "mergedIntoId",
      (created_by = ${viewer.id}) IS TRUE AS "isAuthor", entries.created_at AS "createdAt"
    FROM ${RESTAURANT_TABLES} JOIN (
      SELECT restaurant_id, max(created_at) AS created_at FROM (
        SELECT restaurant_id, created_at FROM votes WHERE user_id = ${viewer.id} AND list_id IS NULL AND value = 1
        UNION ALL SELECT id, created_at FROM restaurants WHERE created_by = ${viewer.id}
      ) contributions GROUP BY restaurant_id
    ) entries ON entries.restaurant_id = restaurants.id`;
}

export function listRecommendationRows(
  viewer: Viewer,
  after: [createdAt: Date, restaurantId: string] | undefined,
): Promise<RecommendationRow[]> {
  return selectRows(sql`${buildRecommendationsQuery(viewer)}
    WHERE ${after ? sql`(entries.created_at, restaurants.id) < (${after[0]}, ${after[1]})` : sql`true`}
    ORDER BY entries.created_at DESC, restaurants.id DESC LIMIT ${PAGE_SIZE + 1}`);
}

export async function findRecommendationRow(
  viewer: Viewer,
  id: string,
  transaction: Transaction,
): Promise<RecommendationRow | undefined> {
  const [row] = await selectRows<RecommendationRow>(
    sql`${buildRecommendationsQuery(viewer)} WHERE restaurants.id = ${id}`,
    transaction,
  );
  return row;
}
