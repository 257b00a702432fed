import {
  createPage,
  decodeOffsetCursor,
  type Page,
} from '../../http/pagination.js';
import { interpretQuery } from '../search/interpret-query.js';
import { presentListItem } from './list-item.js';
import {
  findListedRows,
  findMatchingRows,
  findPendingRows,
  PICKER_PAGE_SIZE,
  type RestaurantScope,
} from './picker-queries.js';
import type { RestaurantListItem } from './schemas.js';

/** The city's restaurants whose names match `query` as in Search, and in its order. */
export async function searchRestaurants(
  scope: RestaurantScope,
  query: string,
): Promise<Page<RestaurantListItem>> {
  const interpretation = await interpretQuery(
    { ...scope, query },
    {
      findRows: findMatchingRows,
      countRows: rows => rows.length,
      minRowCount: 1,
      // A restaurant that lacks one of the words is another restaurant.
      canDropTerms: false,
    },
  );
  const rows = interpretation?.rows ?? [];
  return {
    items: rows.map(presentListItem),
    nextCursor: null,
  };
}

/** The restaurants nearest to the position, or else the city's by name. The viewer's own pending ones come first. */
export async function listRestaurants(
  scope: RestaurantScope,
  cursor?: string,
): Promise<Page<RestaurantListItem>> {
  // A nearest-first index scan cannot resume from a key.
  const offset = decodeOffsetCursor(cursor);
  const [pendingRows, listedRows] = await Promise.all([
    scope.viewer && offset === 0 ? findPendingRows(scope, scope.viewer.id) : [],
    findListedRows(scope, offset),
  ]);
  const page = createPage(
    listedRows,
    presentListItem,
    () => [offset + PICKER_PAGE_SIZE],
    PICKER_PAGE_SIZE,
  );
  return {
    ...page,
    items: [...pendingRows.map(presentListItem), ...page.items],
  };
}
