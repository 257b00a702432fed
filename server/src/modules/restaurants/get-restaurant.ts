import { createNotFoundError } from '../../http/api-error.js';
import type { Viewer } from '../../http/authentication.js';
import type { OpeningHours } from '../../models/restaurant.js';
import {
  getMinuteOfWeek,
  getOpeningStatus,
  listDailyHours,
  MINUTES_PER_DAY,
} from '../../domain/opening-status.js';
import { SHARE_PATH_SEGMENTS } from '../../domain/share-paths.js';
import {
  MAX_PHOTOS_PER_USER,
  presentRestaurantPhoto,
} from '../photos/restaurant-photos.js';
import { listRestaurantMeals } from '../prices/read-meals.js';
import { presentListItem } from './list-item.js';
import { findDetailRow } from './queries.js';
import type { RestaurantDetail } from './schemas.js';

function presentOpeningHours(
  hours: OpeningHours,
  timeZone: string,
): RestaurantDetail['hours'] {
  const now = new Date();
  const { state, nextChange } = getOpeningStatus(hours, timeZone, now);
  return {
    isOpen: state === 'open',
    isStatusUnknown: state === 'unknown',
    isDateDependent: hours.isDateDependent ?? false,
    nextChange,
    today: Math.floor(getMinuteOfWeek(timeZone, now) / MINUTES_PER_DAY) + 1,
    days: listDailyHours(hours),
  };
}

/** A pending or rejected restaurant exists for its author only. A removed one has no meals or photos. */
export async function getRestaurantDetail(
  restaurantId: string,
  { viewer, publicUrl }: { viewer: Viewer | null; publicUrl: string },
): Promise<RestaurantDetail> {
  const viewerId = viewer?.id ?? null;
  const [row, meals] = await Promise.all([
    findDetailRow(restaurantId, viewer),
    listRestaurantMeals(restaurantId, viewer),
  ]);
  if (!row) {
    throw createNotFoundError('restaurant', restaurantId);
  }
  const isRemoved = row.status === 'removed';
  const ownPhotos = row.photos.filter(
    photo => photo.author.id === viewerId && photo.status !== 'rejected',
  );
  return {
    ...presentListItem(row),
    removalReason: row.removalReason,
    mergedIntoId: row.mergedIntoId,
    city: row.city,
    otherNames: row.otherNames,
    cuisines: row.cuisines,
    diets: row.diets,
    isWhollyVegetarian: row.isWhollyVegetarian,
    phone: row.phone,
    whatsapp: row.whatsapp,
    website: row.website,
    menuUrl: row.menuUrl,
    hours: row.hours && presentOpeningHours(row.hours, row.city.timeZone),
    shareUrl:
      row.status === 'active'
        ? `${publicUrl}/${SHARE_PATH_SEGMENTS.restaurant}/${restaurantId}`
        : null,
    isFromOpenStreetMap: row.isFromOpenStreetMap,
    isRecommended: row.isRecommended,
    isPhotoLimitReached: ownPhotos.length >= MAX_PHOTOS_PER_USER,
    meals: isRemoved ? [] : meals,
    photos: isRemoved ? [] : row.photos.map(presentRestaurantPhoto),
  };
}
