import type { Viewer } from '../../http/authentication.js';
import { listBadges } from './badges.js';
import {
  countContributions,
  getProfileRow,
  type ProfileRow,
} from './queries.js';
import type { CurrentUser, Profile } from './schemas.js';
import { presentUserSummary } from './user-summary.js';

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
