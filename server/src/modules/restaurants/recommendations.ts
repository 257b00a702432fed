import sql, { type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { runInTransaction } from '../../database/connection.js';
import { selectRows } from '../../database/query.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { Viewer } from '../../http/authentication.js';
import {
  createPage,
  decodeCursor,
  PAGE_SIZE,
  type Page,
} from '../../http/pagination.js';
import { idSchema } from '../../http/validation.js';
import { castVote } from '../votes/votes.js';
import {
  buildListItemColumns,
  presentListItem,
  RESTAURANT_TABLES,
  type ListItemRow,
} from './list-item.js';
import type { Recommendation } from './schemas.js';

const cursorSchema = z.tuple([
  z
    .string()
    .regex(/^\d{1,13}$/)
    .transform(text => new Date(Number(text))),
  idSchema,
]);

type RecommendationRow = ListItemRow &
  Pick<Recommendation, 'removalReason' | 'mergedIntoId' | 'isAuthor'> & {
    createdAt: Date;
  };

/** One row for each restaurant that `viewer` recommended or added. */
function buildRecommendationsQuery(viewer: Viewer): Sql {
  return sql`SELECT ${buildListItemColumns(null)}, removal_reason AS "removalReason", merged_into_id AS "mergedIntoId",
      (created_by = ${viewer.id}) IS TRUE AS "isAuthor", entries.created_at AS "createdAt"
    FROM ${RESTAURANT_TABLES} JOIN (
      SELECT restaurant_id, max(created_at) AS created_at FROM (
        SELECT restaurant_id, created_at FROM votes WHERE user_id = ${viewer.id} AND list_id IS NULL AND value = 1
        UNION ALL SELECT id, created_at FROM restaurants WHERE created_by = ${viewer.id}
      ) contributions GROUP BY restaurant_id
    ) entries ON entries.restaurant_id = restaurants.id`;
}

function presentRecommendation(
  row: RecommendationRow,
  viewer: Viewer,
): Recommendation {
  const { removalReason, mergedIntoId, isAuthor, createdAt } = row;
  return {
    restaurant: presentListItem(row, viewer),
    removalReason,
    mergedIntoId,
    isAuthor,
    createdAt: createdAt.toISOString(),
  };
}

/** Newest first. Each restaurant's status tells its author how the review ended. */
export async function listRecommendations(
  viewer: Viewer,
  cursor?: string,
): Promise<Page<Recommendation>> {
  const after = decodeCursor(cursorSchema, cursor);
  const rows =
    await selectRows<RecommendationRow>(sql`${buildRecommendationsQuery(viewer)}
    WHERE ${after ? sql`(entries.created_at, restaurants.id) < (${after[0]}, ${after[1]})` : sql`true`}
    ORDER BY entries.created_at DESC, restaurants.id DESC LIMIT ${PAGE_SIZE + 1}`);
  return createPage(
    rows,
    row => presentRecommendation(row, viewer),
    row => [row.createdAt.getTime(), row.restaurantId],
  );
}

/** A recommendation is an up-vote with no list, so repeating it changes nothing. */
export function createRecommendation(
  restaurantId: string,
  viewer: Viewer,
): Promise<Recommendation> {
  return runInTransaction(async transaction => {
    const { restaurantId: id } = await castVote(
      { userId: viewer.id, listId: null, restaurantId, value: 1 },
      transaction,
    );
    const [row] = await selectRows<RecommendationRow>(
      sql`${buildRecommendationsQuery(viewer)} WHERE restaurants.id = ${id}`,
      transaction,
    );
    if (!row) {
      throw createNotFoundError('restaurant', id);
    }
    return presentRecommendation(row, viewer);
  });
}

export async function deleteRecommendation(
  restaurantId: string,
  viewer: Viewer,
): Promise<void> {
  await runInTransaction(transaction =>
    castVote(
      { userId: viewer.id, listId: null, restaurantId, value: 0 },
      transaction,
    ),
  );
}
