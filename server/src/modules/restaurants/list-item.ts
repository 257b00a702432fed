import type { Viewer } from '../../http/authentication.js';
import { presentRestaurantCard } from '../cards/restaurant-summary.js';
import type { ListItemRow } from './queries.js';
import type { RestaurantListItem } from './schemas.js';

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
