import sql from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { Viewer } from '../../http/authentication.js';
import type { User } from '../../models/user.js';
import { buildProfileVisibilityCondition } from '../visibility/queries.js';
import { countContributions, listBadges } from './badges.js';
import { buildFollowedUsersQuery, buildFollowersQuery } from './follows.js';
import type { CurrentUser, Profile } from './schemas.js';
import { presentUserSummary } from './user-summary.js';

type ProfileRow = Pick<
  User,
  'id' | 'username' | 'photoId' | 'foodFriend' | 'cityId' | 'mapsApp'
> &
  Pick<
    Profile,
    'cityName' | 'followerCount' | 'followingCount' | 'isFollowing'
  >;

async function getProfileRow(
  userId: string,
  viewer: Viewer | null,
): Promise<ProfileRow> {
  const [row] = await selectRows<ProfileRow>(sql`
    SELECT users.id, username, photo_id AS "photoId", food_friend AS "foodFriend", city_id AS "cityId",
      maps_app AS "mapsApp", cities.name AS "cityName",
      (SELECT count(*) FROM (${buildFollowersQuery(userId, viewer)}) followers)::integer AS "followerCount",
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

async function presentPublicFields(row: ProfileRow) {
  const contributions = await countContributions(row.id);
  return {
    ...presentUserSummary(row),
    cityName: row.cityName,
    heat: contributions.heat,
    badges: listBadges(contributions),
    followerCount: row.followerCount,
    followingCount: row.followingCount,
  };
}

export async function getProfile(
  userId: string,
  viewer: Viewer | null,
): Promise<Profile> {
  const row = await getProfileRow(userId, viewer);
  return { ...(await presentPublicFields(row)), isFollowing: row.isFollowing };
}

export async function getCurrentUser(viewer: Viewer): Promise<CurrentUser> {
  const row = await getProfileRow(viewer.id, viewer);
  return {
    ...(await presentPublicFields(row)),
    cityId: row.cityId,
    mapsApp: row.mapsApp,
  };
}
