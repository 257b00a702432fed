import sql, { type Sql } from 'sql-template-tag';
import type { Viewer } from '../../http/authentication.js';
import { buildRestaurantCardColumns } from '../cards/queries.js';
import {
  presentRestaurantCard,
  type RestaurantCardRow,
} from '../cards/restaurant-summary.js';
import type { Position } from '../geo/position.js';
import type { RestaurantListItem } from './schemas.js';

export type ListItemRow = RestaurantCardRow &
  Pick<RestaurantListItem, 'address' | 'lat' | 'lng'>;

export const RESTAURANT_TABLES = sql`restaurants
  JOIN restaurant_summaries summaries ON summaries.restaurant_id = restaurants.id`;

/** The columns of a `ListItemRow`, for a query on `RESTAURANT_TABLES`. */
export function buildListItemColumns(position: Position | null): Sql {
  return sql`${buildRestaurantCardColumns(position)}, restaurants.address, restaurants.lat, restaurants.lng`;
}

export function presentListItem(
  row: ListItemRow,
  viewer: Viewer | null,
): RestaurantListItem {
  const { address, lat, lng } = row;
  return Object.assign(presentRestaurantCard(row, viewer), {
    address,
    lat,
    lng,
  });
}
