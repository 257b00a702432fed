import sql, { raw, type Sql } from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import type { Viewer } from '../../http/authentication.js';
import {
  createPage,
  decodeOffsetCursor,
  type Page,
} from '../../http/pagination.js';
import { getCity } from '../cities/get-city.js';
import { buildPoint, type Position } from '../geo/position.js';
import { parseTerms } from '../search/terms.js';
import { findAlternativeTerms } from '../search/typos.js';
import { buildMatchesQuery } from '../search/word-index.js';
import {
  buildListItemColumns,
  presentListItem,
  RESTAURANT_TABLES,
  type ListItemRow,
} from './list-item.js';
import type { RestaurantListItem } from './schemas.js';

/** The app keeps one page for adding a meal offline. */
const PAGE_SIZE = 200;
const MAX_NEAREST_COUNT = 1000;
const MAX_MATCH_COUNT = 50;
const MAX_DISTANCE_METERS = 25_000;

interface RestaurantScope {
  viewer: Viewer | null;
  cityId: string;
  position: Position | null;
}

function buildCityCurrencyCondition(cityId: string): Sql {
  return sql`summaries.currency = (SELECT currency FROM cities WHERE id = ${cityId})`;
}

function findListedRows(
  { cityId, position }: RestaurantScope,
  offset: number,
): Promise<ListItemRow[]> {
  const page = sql`LIMIT ${raw(String(PAGE_SIZE + 1))} OFFSET ${offset}`;
  if (!position) {
    return selectRows(sql`SELECT ${buildListItemColumns(null)} FROM ${RESTAURANT_TABLES}
      WHERE restaurants.status = 'active' AND restaurants.city_id = ${cityId}
      ORDER BY restaurants.search_text, restaurants.id ${page}`);
  }
  // The filters stay outside the nearest-first scan. Inside it, the planner sorts every restaurant in the radius instead.
  return selectRows(sql`SELECT ${buildListItemColumns(position)}
    FROM (
      SELECT * FROM (
        SELECT *, position <-> ${buildPoint(position)} AS distance FROM restaurant_summaries
        WHERE is_listed ORDER BY distance LIMIT ${raw(String(MAX_NEAREST_COUNT))}
      ) summaries
      WHERE distance <= ${MAX_DISTANCE_METERS} AND ${buildCityCurrencyCondition(cityId)} ORDER BY distance ${page}
    ) summaries
    JOIN restaurants ON restaurants.id = summaries.restaurant_id ORDER BY distance`);
}

function findPendingRows(
  { cityId, position }: RestaurantScope,
  authorId: string,
): Promise<ListItemRow[]> {
  return selectRows(sql`SELECT ${buildListItemColumns(position)} FROM ${RESTAURANT_TABLES}
    WHERE summaries.pending_author_id = ${authorId} AND ${buildCityCurrencyCondition(cityId)}
      AND (restaurants.city_id = ${cityId} OR summaries.position <-> ${buildPoint(position)} <= ${MAX_DISTANCE_METERS})
    ORDER BY restaurants.created_at DESC`);
}

function findMatchingRows(
  scope: RestaurantScope,
  terms: string[],
): Promise<ListItemRow[]> {
  return selectRows(sql`SELECT ${buildListItemColumns(scope.position)} FROM ${RESTAURANT_TABLES}
    JOIN (${buildMatchesQuery({ ...scope, terms }, 'restaurant', MAX_MATCH_COUNT)}) matches ON target_id = restaurants.id
    ORDER BY "distanceMeters", is_partial, rank, target_id`);
}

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
  await assertCityExistsIfEmpty(rows, scope.cityId);
  return {
    items: rows.map(row => presentListItem(row, scope.viewer)),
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
  const presentRow = (row: ListItemRow) => presentListItem(row, scope.viewer);
  const page = createPage(
    listedRows,
    presentRow,
    () => [offset + PAGE_SIZE],
    PAGE_SIZE,
  );
  const items = [...pendingRows.map(presentRow), ...page.items];
  await assertCityExistsIfEmpty(items, scope.cityId);
  return { ...page, items };
}

/** Tells an unknown `cityId`, a 404, from an empty list without slowing a list that has items. */
async function assertCityExistsIfEmpty(
  items: unknown[],
  cityId: string,
): Promise<void> {
  if (items.length === 0) {
    await getCity(cityId);
  }
}
