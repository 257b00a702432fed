import type { Transaction } from 'sequelize';
import sql, { type Sql } from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { Viewer } from '../../http/authentication.js';
import { PAGE_SIZE } from '../../http/pagination.js';
import { User } from '../../models/user.js';
import { buildRestaurantCardColumns } from '../cards/queries.js';
import type { RestaurantCardRow } from '../cards/restaurant-summary.js';
import { buildProfileVisibilityCondition } from '../visibility/queries.js';
import { buildFollowerCount } from './follow-queries.js';
import type { Profile } from './schemas.js';
import type { UserSummaryRow } from './user-summary.js';

const HEAT_PER_APPROVED_PHOTO = 2;

const HEAT_PER_APPROVED_RESTAURANT = 5;

export interface Contributions {
  heat: number;
  priceCount: number;
  confirmationCount: number;
  menuLineCount: number;
  photoCount: number;
  recommendationCount: number;
}

export type ProfileRow = Pick<
  User,
  'id' | 'username' | 'photoId' | 'foodFriend' | 'cityId' | 'mapsApp'
> &
  Pick<
    Profile,
    'cityName' | 'followerCount' | 'followingCount' | 'isFollowing'
  >;

/** A condition on `restaurants`: it is listed, and the user recommends it. */
function buildRecommendedByCondition(userId: string): Sql {
  return sql`restaurants.status = 'active' AND restaurants.id = ANY(ARRAY(
    SELECT restaurant_id FROM votes WHERE user_id = ${userId} AND list_id IS NULL AND value = 1))`;
}

/** One more than a page, by name: an order by time would disclose where the user has just been. */
export function listRecommendedRestaurantRows(
  userId: string,
  viewer: Viewer | null,
  offset: number,
): Promise<(RestaurantCardRow & { cityName: string })[]> {
  return selectRows(sql`
    SELECT ${buildRestaurantCardColumns(viewer)}, cities.name AS "cityName"
    FROM restaurants JOIN restaurant_summaries summaries ON summaries.restaurant_id = restaurants.id
      JOIN cities ON cities.id = restaurants.city_id
    WHERE ${buildRecommendedByCondition(userId)}
    ORDER BY restaurants.search_text, restaurants.id LIMIT ${PAGE_SIZE + 1} OFFSET ${offset}`);
}

/** Heat is derived on each read, so that undoing a price or removing a photo needs no second write. */
export async function countContributions(
  userId: string,
): Promise<Contributions> {
  const [contributions] = await selectRows<Contributions>(sql`
    SELECT prices."priceCount", prices."confirmationCount", prices."menuLineCount", photos."photoCount",
      prices.heat + ${HEAT_PER_APPROVED_PHOTO} * "photoCount" + ${HEAT_PER_APPROVED_RESTAURANT} * (
        SELECT count(*)::integer FROM restaurants WHERE created_by = ${userId} AND status = 'active') AS heat,
      (SELECT count(*)::integer FROM restaurants WHERE ${buildRecommendedByCondition(userId)}) AS "recommendationCount"
    FROM (
      SELECT coalesce(sum(heat), 0)::integer AS heat, count(*)::integer AS "priceCount",
        count(*) FILTER (WHERE is_confirmation)::integer AS "confirmationCount",
        count(*) FILTER (WHERE source = 'menu_scan')::integer AS "menuLineCount"
      FROM price_reports WHERE user_id = ${userId}
    ) prices, (
      SELECT count(*)::integer AS "photoCount" FROM photos
      WHERE user_id = ${userId} AND status = 'approved' AND restaurant_id IS NOT NULL
    ) photos`);
  // An aggregate without GROUP BY returns exactly one row.
  return contributions!;
}

export function buildFollowedUsersQuery(
  userId: string,
  viewer: Viewer | null,
): Sql {
  return sql`SELECT users.* FROM follows JOIN users ON users.id = follows.target_id
    WHERE target_type = 'user' AND follower_id = ${userId} AND ${buildProfileVisibilityCondition(viewer)}`;
}

export async function getProfileRow(
  userId: string,
  viewer: Viewer | null,
): Promise<ProfileRow> {
  const [row] = await selectRows<ProfileRow>(sql`
    SELECT users.id, username, photo_id AS "photoId", food_friend AS "foodFriend", city_id AS "cityId",
      maps_app AS "mapsApp", cities.name AS "cityName",
      ${buildFollowerCount(viewer)} AS "followerCount",
      (SELECT count(*) FROM (${buildFollowedUsersQuery(userId, viewer)}) followed)::integer AS "followingCount",
      EXISTS (
        SELECT FROM follows WHERE follower_id = ${viewer?.id ?? null} AND target_type = 'user' AND target_id = users.id
      ) AS "isFollowing"
    FROM users LEFT JOIN cities ON cities.id = users.city_id
    WHERE users.id = ${userId} AND ${buildProfileVisibilityCondition(viewer)}`);
  if (!row) {
    throw createNotFoundError('user', userId);
  }
  return row;
}

export function buildBlockedUsersQuery(viewer: Viewer): Sql {
  return sql`SELECT * FROM users WHERE id = ANY(${viewer.blockedUserIds}::uuid[])`;
}

/** One more than a page of the rows of `users` that `query` selects, by username. */
export function selectUsersAfter(
  query: Sql,
  lastUsername: string,
): Promise<UserSummaryRow[]> {
  return selectRows(sql`
    SELECT id, username, photo_id AS "photoId", food_friend AS "foodFriend" FROM (${query}) users
    WHERE lower(username) > lower(${lastUsername}) ORDER BY lower(username) LIMIT ${PAGE_SIZE + 1}`);
}

/** The restaurants whose summaries can include the user's prices, corrections, votes, photos or authorship. */
export async function listAffectedRestaurantIds(
  userId: string,
  transaction: Transaction,
): Promise<string[]> {
  const rows = await selectRows<{ id: string }>(
    sql`SELECT id FROM restaurants WHERE created_by = ${userId}
      UNION SELECT restaurant_id FROM meals JOIN price_reports ON meal_id = meals.id WHERE user_id = ${userId}
      UNION SELECT restaurant_id FROM meals JOIN meal_corrections ON meal_id = meals.id WHERE user_id = ${userId}
      UNION SELECT restaurant_id FROM votes WHERE user_id = ${userId}
      UNION SELECT restaurant_id FROM photos WHERE user_id = ${userId} AND restaurant_id IS NOT NULL`,
    transaction,
  );
  return rows.map(row => row.id);
}
