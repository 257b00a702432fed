import { z } from 'zod';
import { runInTransaction } from '../../database/connection.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { Viewer } from '../../http/authentication.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { idSchema } from '../../http/validation.js';
import { castVote } from '../votes/votes.js';
import { presentListItem } from './list-item.js';
import {
  findRecommendationRow,
  listRecommendationRows,
  type RecommendationRow,
} from './recommendation-queries.js';
import type { Recommendation } from './schemas.js';

const cursorSchema = z.tuple([
  z
    .string()
    .regex(/^\d{1,13}$/)
    .transform(text => new Date(Number(text))),
  idSchema,
]);

function presentRecommendation(row: RecommendationRow): Recommendation {
  const { removalReason, mergedIntoId, isAuthor, createdAt } = row;
  return {
    restaurant: presentListItem(row),
    removalReason,
    mergedIntoId,
    isAuthor,
    createdAt: createdAt.toISOString(),
  };
}

/** Newest first. Each restaurant's status is the outcome of its review. */
export async function listRecommendations(
  viewer: Viewer,
  cursor?: string,
): Promise<Page<Recommendation>> {
  const after = decodeCursor(cursorSchema, cursor);
  const rows = await listRecommendationRows(viewer, after);
  return createPage(rows, presentRecommendation, row => [
    row.createdAt.getTime(),
    row.restaurantId,
  ]);
}

/** A recommendation is an up-vote with no list, so creating it is idempotent. */
export function createRecommendation(
  restaurantId: string,
  viewer: Viewer,
): Promise<Recommendation> {
  return runInTransaction(async transaction => {
    const { restaurantId: id } = await castVote(
      { userId: viewer.id, listId: null, restaurantId, value: 1 },
      transaction,
    );
    const row = await findRecommendationRow(viewer, id, transaction);
    if (!row) {
      throw createNotFoundError('restaurant', id);
    }
    return presentRecommendation(row);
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
