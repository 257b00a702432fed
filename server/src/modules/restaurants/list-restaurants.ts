import sql, { raw, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { selectRows } from '../../database/query.js';
import { normalizeSearchText } from '../../database/search-text.js';
import { decodeCursor, type Page } from '../../http/pagination.js';
import type { Viewer } from '../auth/sessions.js';
import { getCity } from '../cities/get-city.js';
import { selectPoint, type Position } from '../geo/position.js';
import {
  presentListItem,
  RESTAURANT_TABLES,
  selectListItemColumns,
  type ListItemRow,
} from './list-item.js';
import type { RestaurantListItem } from './schemas.js';

/** The app keeps one page for adding a meal offline. */
const PAGE_SIZE = 200;
const SEARCH_PAGE_SIZE = 30;
const MAX_DISTANCE_METERS = 25_000;

// A nearest-first index scan cannot resume from a key, so the cursor is an offset.
const cursorSchema = z.tuple([
  z
    .string()
    .regex(/^\d{1,6}$/)
    .transform(Number),
]);

interface RestaurantQuery {
  cityId: string;
  query?: string;
  position: Position | null;
  cursor?: string;
}

function matchesName(query: string): Sql {
  const words = normalizeSearchText(query).split(' ');
  // Normalised text has no LIKE wildcards. A query of punctuation alone matches nothing.
  return sql`restaurants.search_text LIKE ALL(${words.map(word => word && `%${word}%`)}::text[])`;
}

function selectListedRestaurants({
  cityId,
  query,
  position,
}: RestaurantQuery): Sql {
  if (position && !query) {
    return sql`summaries.is_listed AND summaries.currency = (SELECT currency FROM cities WHERE id = ${cityId})
      AND summaries.position <@ cube_enlarge(${selectPoint(position)}, ${MAX_DISTANCE_METERS}, 3)
      ORDER BY summaries.position <-> ${selectPoint(position)}`;
  }
  return sql`restaurants.status = 'active' AND restaurants.city_id = ${cityId} AND ${query ? matchesName(query) : sql`true`}
    ORDER BY ${position ? sql`"distanceMeters"` : sql`restaurants.search_text`}, restaurants.id`;
}

/** The restaurants that a member can add a price to, nearest first or else by name. Their own pending ones lead. */
export async function listRestaurants(
  request: RestaurantQuery,
  viewer: Viewer | null,
): Promise<Page<RestaurantListItem>> {
  const { cityId, query, position, cursor } = request;
  const [offset] = decodeCursor(cursorSchema, cursor) ?? [0];
  const pageSize = query ? SEARCH_PAGE_SIZE : PAGE_SIZE;
  const selectItems = sql`SELECT ${selectListItemColumns(position)} FROM ${RESTAURANT_TABLES}`;
  const [listedRows, pendingRows] = await Promise.all([
    selectRows<ListItemRow>(
      sql`${selectItems} WHERE ${selectListedRestaurants(request)} LIMIT ${raw(String(pageSize + 1))} OFFSET ${offset}`,
    ),
    viewer && offset === 0
      ? selectRows<ListItemRow>(sql`${selectItems}
          WHERE summaries.pending_author_id = ${viewer.id} AND ${query ? matchesName(query) : sql`true`}
            AND summaries.currency = (SELECT currency FROM cities WHERE id = ${cityId})
            AND (restaurants.city_id = ${cityId} OR summaries.position <-> ${selectPoint(position)} <= ${MAX_DISTANCE_METERS})
          ORDER BY restaurants.created_at DESC`)
      : [],
  ]);
  if (listedRows.length === 0) {
    await getCity(cityId);
  }
  return {
    items: [...pendingRows, ...listedRows.slice(0, pageSize)].map(row =>
      presentListItem(row, viewer),
    ),
    nextCursor:
      listedRows.length > pageSize
        ? Buffer.from(String(offset + pageSize)).toString('base64url')
        : null,
  };
}
