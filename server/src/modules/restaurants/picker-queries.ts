import sql, { type Sql } from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import type { Position } from '../../domain/distance.js';
import type { Viewer } from '../../http/authentication.js';
import { buildPoint } from '../geo/queries.js';
import { buildRestaurantsQuery } from '../search/restaurant-queries.js';
import type { SearchScope } from '../search/scope.js';
import {
  buildListItemColumns,
  RESTAURANT_TABLES,
  type ListItemRow,
} from './queries.js';

/** The app caches one page for adding a meal offline. */
export const PICKER_PAGE_SIZE = 200;

const MAX_NEAREST_COUNT = 1000;
const MAX_MATCH_COUNT = 50;
const MAX_DISTANCE_METERS = 25_000;

export interface RestaurantScope {
  viewer: Viewer | null;
  cityId: string;
  position: Position | null;
}

function buildCityCurrencyCondition(cityId: string): Sql {
  return sql`summaries.currency = (SELECT currency FROM cities WHERE id = ${cityId})`;
}

export function findListedRows(
  { viewer, cityId, position }: RestaurantScope,
  offset: number,
): Promise<ListItemRow[]> {
  const page = sql`LIMIT ${PICKER_PAGE_SIZE + 1} OFFSET ${offset}`;
  if (!position) {
    return selectRows(sql`SELECT ${buildListItemColumns(viewer)} FROM ${RESTAURANT_TABLES}
      WHERE restaurants.status = 'active' AND restaurants.city_id = ${cityId}
      ORDER BY restaurants.search_text, restaurants.id ${page}`);
  }
  // The inner limit ends the nearest-first scan, which would otherwise continue past the radius until a page is full.
  return selectRows(sql`SELECT ${buildListItemColumns(viewer, position)}
    FROM (
      SELECT * FROM (
        SELECT *, position <-> ${buildPoint(position)} AS distance FROM restaurant_summaries
        WHERE is_listed ORDER BY distance LIMIT ${MAX_NEAREST_COUNT}
      ) summaries
      WHERE distance <= ${MAX_DISTANCE_METERS} AND ${buildCityCurrencyCondition(cityId)} ORDER BY distance ${page}
    ) summaries
    JOIN restaurants ON restaurants.id = summaries.restaurant_id ORDER BY distance`);
}

export function findPendingRows(
  { viewer, cityId, position }: RestaurantScope,
  authorId: string,
): Promise<ListItemRow[]> {
  return selectRows(sql`SELECT ${buildListItemColumns(viewer, position)} FROM ${RESTAURANT_TABLES}
    WHERE summaries.pending_author_id = ${authorId} AND ${buildCityCurrencyCondition(cityId)}
      AND (restaurants.city_id = ${cityId} OR summaries.position <-> ${buildPoint(position)} <= ${MAX_DISTANCE_METERS})
    ORDER BY restaurants.created_at DESC`);
}

export function findMatchingRows(scope: SearchScope): Promise<ListItemRow[]> {
  return selectRows(
    buildRestaurantsQuery(
      scope,
      { offset: 0, limit: MAX_MATCH_COUNT },
      {
        columns: buildListItemColumns(scope.viewer, scope.position),
        isByNameOnly: true,
      },
    ),
  );
}
