import {
  createPage,
  decodeOffsetCursor,
  type Page,
} from '../../http/pagination.js';
import { parseTerms } from '../search/terms.js';
import { findAlternativeTerms } from '../search/typo-queries.js';
import { presentListItem } from './list-item.js';
import {
  findListedRows,
  findMatchingRows,
  findPendingRows,
  PICKER_PAGE_SIZE,
  type RestaurantScope,
} from './picker-queries.js';
import type { RestaurantListItem } from './schemas.js';

/** The city's restaurants whose names match `query` as in Search, nearest first. */
export async function searchRestaurants(
  scope: RestaurantScope,
  query: string,
): Promise<Page<RestaurantListItem>> {
  const terms = parseTerms(query);
  let rows = terms.length > 0 ? await findMatchingRows(scope, terms) : [];
  if (terms.length > 0 && rows.length === 0) {
    const alternativeTerms = await findAlternativeTerms({ ...scope, terms });
    rows = alternativeTerms
      ? await findMatchingRows(scope, alternativeTerms)
      : [];
  }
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
