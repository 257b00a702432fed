import type { Transaction } from 'sequelize';
import sql, { type Sql } from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import { SAME_SITE_METERS } from '../../domain/distance.js';
import { normalizeSearchText } from '../../domain/search-text.js';
import type { Viewer } from '../../http/authentication.js';
import { Restaurant } from '../../models/restaurant.js';
import { buildRestaurantCardColumns } from '../cards/queries.js';
import type { RestaurantCardRow } from '../cards/restaurant-summary.js';
import type { CityResponse } from '../cities/city-response.js';
import { CITY_JSON } from '../cities/queries.js';
import type { Position } from '../geo/position.js';
import { buildPoint } from '../geo/queries.js';
import {
  buildRestaurantPhotosArray,
  type RestaurantPhotoRow,
} from '../photos/queries.js';
import { buildRestaurantVisibilityCondition } from '../visibility/queries.js';
import type { RestaurantDetail, RestaurantListItem } from './schemas.js';

export type ListItemRow = RestaurantCardRow &
  Pick<RestaurantListItem, 'address'>;

export const RESTAURANT_TABLES = sql`restaurants
  JOIN restaurant_summaries summaries ON summaries.restaurant_id = restaurants.id`;

/** The columns of a `ListItemRow`, for a query on `RESTAURANT_TABLES`. */
export function buildListItemColumns(
  viewer: Viewer | null,
  position: Position | null = null,
): Sql {
  return sql`${buildRestaurantCardColumns(viewer, position)}, restaurants.address`;
}

export interface LocatedDraft {
  name: string;
  address: string;
  city: CityResponse;
  /** Null if the moderator has to set it. */
  position: Position | null;
}

/** A restaurant that `viewer` can see, with the same name, within 100 m or at the same address. */
export async function findDuplicate(
  { name, address, city, position }: LocatedDraft,
  viewer: Viewer | null,
  transaction?: Transaction,
): Promise<ListItemRow | undefined> {
  const point = buildPoint(position);
  const [duplicate] = await selectRows<ListItemRow>(
    sql`SELECT ${buildListItemColumns(viewer, position)} FROM ${RESTAURANT_TABLES}
      WHERE restaurants.search_text = ${normalizeSearchText(name)} AND summaries.currency = ${city.currency}
        AND restaurants.status <> 'removed' AND ${buildRestaurantVisibilityCondition(viewer?.id ?? null)}
        AND (summaries.position <-> ${point} <= ${SAME_SITE_METERS}
          OR (restaurants.city_id = ${city.id} AND address_search_text = ${normalizeSearchText(address) || null}))
      ORDER BY summaries.is_listed DESC, "distanceMeters" LIMIT 1`,
    transaction,
  );
  return duplicate;
}

export async function findListItemRow(
  restaurantId: string,
  viewer: Viewer,
): Promise<ListItemRow | undefined> {
  const [row] = await selectRows<ListItemRow>(
    sql`SELECT ${buildListItemColumns(viewer)} FROM ${RESTAURANT_TABLES} WHERE restaurants.id = ${restaurantId}`,
  );
  return row;
}

type DetailRow = ListItemRow &
  Pick<
    Restaurant,
    | 'otherNames'
    | 'cuisines'
    | 'diets'
    | 'isWhollyVegetarian'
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

export async function findDetailRow(
  restaurantId: string,
  viewer: Viewer | null,
): Promise<DetailRow | undefined> {
  const viewerId = viewer?.id ?? null;
  const [row] = await selectRows<DetailRow>(sql`
      SELECT ${buildListItemColumns(viewer)}, phone, whatsapp, website, menu_url AS "menuUrl", hours,
        other_names AS "otherNames", cuisines, diets, is_wholly_vegetarian AS "isWhollyVegetarian",
        removal_reason AS "removalReason", merged_into_id AS "mergedIntoId", ${CITY_JSON} AS city,
        external_place_id IS NOT NULL AS "isFromOpenStreetMap",
        EXISTS (
          SELECT FROM votes WHERE restaurant_id = restaurants.id AND user_id = ${viewerId} AND list_id IS NULL AND value = 1
        ) AS "isRecommended",
        ${buildRestaurantPhotosArray(viewer)} AS photos
      FROM ${RESTAURANT_TABLES} JOIN cities ON cities.id = restaurants.city_id
      WHERE restaurants.id = ${restaurantId} AND ${buildRestaurantVisibilityCondition(viewerId)}`);
  return row;
}
