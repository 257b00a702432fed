import { presentRestaurantCard } from '../cards/restaurant-summary.js';
import type { ListItemRow } from './queries.js';
import type { RestaurantListItem } from './schemas.js';

export function presentListItem(row: ListItemRow): RestaurantListItem {
  return Object.assign(presentRestaurantCard(row), { address: row.address });
}
