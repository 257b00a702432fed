import type { Viewer } from '../../http/authentication.js';
import {
  createPage,
  decodeOffsetCursor,
  PAGE_SIZE,
  type Page,
} from '../../http/pagination.js';
import { presentRestaurantCard } from '../cards/restaurant-summary.js';
import { assertProfileVisible } from '../visibility/queries.js';
import { listBadges } from './badges.js';
import {
  countContributions,
  getProfileRow,
  listRecommendedRestaurantRows,
  type Contributions,
  type ProfileRow,
} from './queries.js';
import type { CurrentUser, Profile, RecommendedRestaurant } from './schemas.js';
import { presentUserSummary } from './user-summary.js';

function presentPublicFields(row: ProfileRow, contributions: Contributions) {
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
  const contributions = await countContributions(userId);
  const { priceCount, confirmationCount, photoCount, recommendationCount } =
    contributions;
  return {
    ...presentPublicFields(row, contributions),
    contributions: {
      priceCount,
      confirmationCount,
      photoCount,
      recommendationCount,
    },
    isFollowing: row.isFollowing,
  };
}

export async function getCurrentUser(viewer: Viewer): Promise<CurrentUser> {
  const row = await getProfileRow(viewer.id, viewer);
  return {
    ...presentPublicFields(row, await countContributions(viewer.id)),
    cityId: row.cityId,
    mapsApp: row.mapsApp,
  };
}

export async function listRecommendedRestaurants(
  userId: string,
  viewer: Viewer | null,
  cursor: string | undefined,
): Promise<Page<RecommendedRestaurant>> {
  const offset = decodeOffsetCursor(cursor);
  await assertProfileVisible(userId, viewer);
  const rows = await listRecommendedRestaurantRows(userId, viewer, offset);
  return createPage(
    rows,
    row => ({ ...presentRestaurantCard(row), cityName: row.cityName }),
    () => [offset + PAGE_SIZE],
  );
}
