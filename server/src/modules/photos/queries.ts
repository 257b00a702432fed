import sql, { type Sql } from 'sql-template-tag';
import type { Viewer } from '../../http/authentication.js';
import { buildCoverPhotoId } from '../summaries/queries.js';
import { buildPhotoVisibilityCondition } from '../visibility/queries.js';
import type { RestaurantPhoto } from './schemas.js';

const MAX_LISTED_PHOTOS = 40;
/** The username of an author who blocks the viewer. Released apps require one. */
const UNNAMED_AUTHOR = 'a local';

export type RestaurantPhotoRow = Omit<RestaurantPhoto, 'url' | 'thumbnailUrl'>;

/**
 * The `RestaurantPhotoRow`s that `viewer` may see, as an array, for a query that joins `restaurant_summaries AS
 * summaries`. The order is the viewer's pending photos, the cover, the rest with menus after the others, and the viewer's
 * rejected photos. The limit never drops the viewer's own, which they may want to delete. Only its author gets a
 * photo's time: with the restaurant, it discloses where a named user was.
 */
export function buildRestaurantPhotosArray(viewer: Viewer | null): Sql {
  const viewerId = viewer?.id ?? null;
  const coverPhotoId = buildCoverPhotoId(viewer);
  return sql`ARRAY(
    SELECT json_build_object('id', photos.id, 'status', status, 'category', photos.category,
      'createdAt', CASE WHEN user_id = ${viewerId} THEN photos.created_at
        ELSE date_trunc('day', photos.created_at AT TIME ZONE summaries.time_zone) AT TIME ZONE 'UTC' END,
      'author', (SELECT json_build_object('id', id, 'username',
        CASE WHEN id = ANY(${viewer?.blockerUserIds ?? []}::uuid[]) THEN ${UNNAMED_AUTHOR} ELSE username END) FROM users WHERE id = user_id))
    FROM (
      SELECT * FROM photos
      WHERE restaurant_id = summaries.restaurant_id AND ${buildPhotoVisibilityCondition(viewer)}
      ORDER BY (user_id = ${viewerId} OR id = ${coverPhotoId}) IS TRUE DESC, status = 'rejected', created_at DESC
      LIMIT ${MAX_LISTED_PHOTOS}
    ) photos
    ORDER BY status = 'rejected', status = 'approved', photos.id IS DISTINCT FROM ${coverPhotoId},
      status = 'approved' AND photos.category = 'menu', photos.created_at DESC)`;
}
