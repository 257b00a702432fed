import sql from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { Viewer } from '../../http/authentication.js';
import type { OpeningHours, Restaurant } from '../../models/restaurant.js';
import { CITY_JSON } from '../cities/city-response.js';
import {
  getMinuteOfWeek,
  getOpeningStatus,
  listDailyHours,
} from '../opening-hours/opening-status.js';
import { MINUTES_PER_DAY } from '../opening-hours/weekly-hours.js';
import {
  buildRestaurantPhotosArray,
  MAX_PHOTOS_PER_USER,
  presentRestaurantPhoto,
  type RestaurantPhotoRow,
} from '../photos/restaurant-photos.js';
import { listRestaurantMeals } from '../prices/read-meals.js';
import { buildRestaurantVisibilityCondition } from '../visibility/queries.js';
import {
  buildListItemColumns,
  presentListItem,
  RESTAURANT_TABLES,
  type ListItemRow,
} from './list-item.js';
import type { RestaurantDetail } from './schemas.js';

type DetailRow = ListItemRow &
  Pick<
    Restaurant,
    | 'phone'
    | 'whatsapp'
    | 'website'
    | 'menuUrl'
    | 'hours'
    | 'removalReason'
    | 'mergedIntoId'
  > &
  Pick<RestaurantDetail, 'city' | 'isFromOpenStreetMap' | 'isRecommended'> & {
    photos: RestaurantPhotoRow[];
  };

function presentOpeningHours(
  hours: OpeningHours,
  timeZone: string,
): RestaurantDetail['hours'] {
  const now = new Date();
  const { state, nextChange } = getOpeningStatus(hours, timeZone, now);
  return {
    isOpen: state === 'open',
    nextChange,
    today: Math.floor(getMinuteOfWeek(timeZone, now) / MINUTES_PER_DAY) + 1,
    days: listDailyHours(hours),
  };
}

/** A pending restaurant exists for its author only. A removed one has no meals or photos. */
export async function getRestaurantDetail(
  restaurantId: string,
  viewer: Viewer | null,
): Promise<RestaurantDetail> {
  const viewerId = viewer?.id ?? null;
  const [[row], meals] = await Promise.all([
    selectRows<DetailRow>(sql`
      SELECT ${buildListItemColumns(null)}, phone, whatsapp, website, menu_url AS "menuUrl", hours,
        removal_reason AS "removalReason", merged_into_id AS "mergedIntoId", ${CITY_JSON} AS city,
        external_place_id IS NOT NULL AS "isFromOpenStreetMap",
        EXISTS (
          SELECT FROM votes WHERE restaurant_id = restaurants.id AND user_id = ${viewerId} AND list_id IS NULL AND value = 1
        ) AS "isRecommended",
        ${buildRestaurantPhotosArray(viewer)} AS photos
      FROM ${RESTAURANT_TABLES} JOIN cities ON cities.id = restaurants.city_id
      WHERE restaurants.id = ${restaurantId} AND ${buildRestaurantVisibilityCondition(viewerId)}`),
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
    ...presentListItem(row, viewer),
    removalReason: row.removalReason,
    mergedIntoId: row.mergedIntoId,
    city: row.city,
    phone: row.phone,
    whatsapp: row.whatsapp,
    website: row.website,
    menuUrl: row.menuUrl,
    hours: row.hours && presentOpeningHours(row.hours, row.city.timeZone),
    isFromOpenStreetMap: row.isFromOpenStreetMap,
    isRecommended: row.isRecommended,
    isPhotoLimitReached: ownPhotos.length >= MAX_PHOTOS_PER_USER,
    meals: isRemoved ? [] : meals,
    photos: isRemoved ? [] : row.photos.map(presentRestaurantPhoto),
  };
}
