import sql, { type Sql } from 'sql-template-tag';
import { CITY_JSON } from '../../../modules/cities/queries.js';
import { selectPage } from '../queries.js';

function buildUserJson(userId: Sql): Sql {
  return sql`(SELECT json_build_object('id', id, 'username', username, 'role', role, 'bannedAt', banned_at)
    FROM users WHERE id = ${userId})`;
}

/** One row for each target with open reports, the longest waiting first. A deleted target has `isLive` false. */
export function listReportedTargets(pageNumber: number) {
  return selectPage(
    sql`SELECT target_type AS "targetType", target_id AS "targetId", reasons, complaints, reported_at AS "reportedAt",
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
      FROM (
        SELECT target_type, target_id, min(reports.created_at) AS reported_at, array_agg(DISTINCT reason) AS reasons,
          json_agg(json_build_object(
            'reason', reason, 'note', note, 'snapshot', snapshot,
            'reporter', ${buildUserJson(sql`reporter_id`)}, 'author', ${buildUserJson(sql`author_id`)}
          ) ORDER BY note IS NULL, reports.created_at) AS complaints
        FROM reports WHERE status = 'open' GROUP BY target_type, target_id
      ) targets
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
      ORDER BY reported_at, target_id, target_type`,
    pageNumber,
  );
}
