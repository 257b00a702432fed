import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { selectRowSets } from '../../database/query.js';
import {
  createPage,
  decodeCursor,
  PAGE_SIZE,
  type Page,
} from '../../http/pagination.js';
import { buildRestaurantCardColumns, MEAL_COLUMNS } from '../cards/queries.js';
import {
  presentRestaurantSummary,
  type RestaurantSummary,
  type RestaurantSummaryRow,
} from '../cards/restaurant-summary.js';
import { getGridCell, listGridCells } from '../geo/grid.js';
import {
  buildBlockedReporterCondition,
  buildCheapestMealId,
  type SummaryMealKind,
} from '../summaries/queries.js';
import {
  buildAreaCondition,
  buildRestaurantFilters,
  hideSelectivity,
  RADIUS_METERS,
  type Scope,
} from './scope.js';

// A literal, so that the joins of a page are planned for this many rows.
const ROW_LIMIT = raw(String(PAGE_SIZE + 1));
const MAX_RANK = raw('2147483647');
const NIL_UUID = raw("'00000000-0000-0000-0000-000000000000'");
const priceCursorSchema = z.tuple([
  z.string().regex(/^\d{1,12}(\.\d{1,3})?$/),
  z.guid(),
]);
const voteCursorSchema = z.tuple([z.string().regex(/^-\d{1,9}$/), z.guid()]);

type Cursor = [rank: string, restaurantId: string] | undefined;

/**
 * Selects the rows of `summaries` that pass `condition`, by ascending `rank`, from `cursor` on. The planner takes a
 * limit in a subquery as a tenth of the rows, so it reads an index in order even where it expects less than a page.
 */
function buildRankedQuery(rank: Sql, condition: Sql, cursor: Cursor): Sql {
  return sql`SELECT summaries.*, ${rank} AS rank FROM restaurant_summaries summaries
    WHERE ${condition} ${cursor ? sql`AND (${rank}, summaries.restaurant_id) > (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY rank, restaurant_id LIMIT (SELECT ${ROW_LIMIT})`;
}

/** Reads only the head of an index for each grid cell, so the cost does not grow with the number of restaurants. */
function buildListedCandidatesQuery(
  scope: Scope,
  rank: Sql,
  rankCondition: Sql,
  cursor: Cursor,
): Sql {
  const isAccepted = sql`summaries.is_listed AND ${rankCondition} ${buildRestaurantFilters(scope.filters)}`;
  if (!scope.position) {
    return buildRankedQuery(
      rank,
      sql`${isAccepted} AND ${buildAreaCondition(scope)}`,
      cursor,
    );
  }
  const condition = sql`${isAccepted} AND ${hideSelectivity(buildAreaCondition(scope))}`;
  const centerCell = getGridCell(scope.position);
  const otherCells = listGridCells(scope.position, RADIUS_METERS).filter(
    cell => cell !== centerCell,
  );
  // A full page from the center's cell bounds the others, which would be read whole where they barely touch the circle.
  const isWithinBound = sql`(${rank}, summaries.restaurant_id)
    < (COALESCE(bound.rank, ${MAX_RANK}), COALESCE(bound.restaurant_id, ${NIL_UUID}))`;
  return sql`WITH center AS (${buildRankedQuery(rank, sql`summaries.grid_cell = ${centerCell} AND ${condition}`, cursor)})
    SELECT * FROM center
    UNION ALL
    SELECT candidates.* FROM unnest((SELECT ${otherCells}::int[])) cell
    LEFT JOIN (SELECT * FROM center ORDER BY rank, restaurant_id OFFSET ${ROW_LIMIT} - 1) bound ON true,
    LATERAL (${buildRankedQuery(rank, sql`summaries.grid_cell = cell AND ${isWithinBound} AND ${condition}`, cursor)}) candidates`;
}

function getMealKind({ filters }: Scope): SummaryMealKind {
  return filters.verifiedOnly ? 'verified' : 'cheapest';
}

async function listRankedPage(
  scope: Scope,
  candidates: Sql,
): Promise<Page<RestaurantSummary>> {
  const mealId = buildCheapestMealId(scope.viewer, getMealKind(scope));
  const { rows } = await selectRowSets<{
    rows: (RestaurantSummaryRow & { rank: string })[];
  }>({
    rows: sql`
    SELECT summaries.rank::text, ${buildRestaurantCardColumns(scope.position)}, ${MEAL_COLUMNS}
    FROM (SELECT * FROM (${candidates}) candidates ORDER BY rank, restaurant_id LIMIT ${ROW_LIMIT}) summaries
    JOIN restaurants ON restaurants.id = summaries.restaurant_id
    LEFT JOIN meals ON meals.id = ${mealId}
    ORDER BY summaries.rank, summaries.restaurant_id`,
  });
  return createPage(
    rows,
    row => presentRestaurantSummary(row, scope.viewer),
    row => [row.rank, row.restaurantId],
  );
}

function buildStoredPrice({ filters }: Scope): Sql {
  return filters.verifiedOnly
    ? sql`summaries.verified_price`
    : sql`summaries.cheapest_price`;
}

/** The price on the viewer's card, which is not the stored one where only blocked users reported that. */
function buildVisiblePrice(scope: Scope): Sql {
  return !scope.viewer?.blockedUserIds.length
    ? buildStoredPrice(scope)
    : sql`(SELECT current_price FROM meals visible WHERE visible.id = ${buildCheapestMealId(scope.viewer, getMealKind(scope))})`;
}

function buildPriceCondition(
  price: Sql,
  { filters: { maxPrice } }: Scope,
): Sql {
  return maxPrice === undefined
    ? sql`${price} IS NOT NULL`
    : sql`${price} <= ${maxPrice}`;
}

/** Cheap eats: each restaurant's cheapest meal that passes the filters, by ascending price. */
export function listCheapestMeals(
  scope: Scope,
  encodedCursor?: string,
): Promise<Page<RestaurantSummary>> {
  const cursor = decodeCursor(priceCursorSchema, encodedCursor);
  const { viewer, cityId, filters } = scope;
  const storedPrice = buildStoredPrice(scope);
  if (!viewer) {
    return listRankedPage(
      scope,
      buildListedCandidatesQuery(
        scope,
        storedPrice,
        buildPriceCondition(storedPrice, scope),
        cursor,
      ),
    );
  }
  // Two kinds of row are the viewer's alone: those repriced by a block, and the viewer's own pending restaurants.
  const isRepriced = buildBlockedReporterCondition(viewer, getMealKind(scope));
  const sharedCondition = sql`${buildPriceCondition(storedPrice, scope)} AND (${isRepriced}) IS NOT TRUE`;
  const visiblePrice = buildVisiblePrice(scope);
  const personalCondition = sql`(summaries.is_listed AND ${isRepriced} OR summaries.pending_author_id = ${viewer.id})
    AND COALESCE(${buildAreaCondition(scope)}, summaries.city_id = ${cityId})
    AND ${buildPriceCondition(visiblePrice, scope)} ${buildRestaurantFilters(filters)}`;
  return listRankedPage(
    scope,
    sql`(${buildListedCandidatesQuery(scope, storedPrice, sharedCondition, cursor)})
      UNION ALL (${buildRankedQuery(visiblePrice, personalCondition, cursor)})`,
  );
}

/** Local favourites: restaurants with more up-votes than down-votes, most first. */
export function listTopVotedRestaurants(
  scope: Scope,
  encodedCursor?: string,
): Promise<Page<RestaurantSummary>> {
  const cursor = decodeCursor(voteCursorSchema, encodedCursor);
  const hasPriceFilter =
    scope.filters.verifiedOnly || scope.filters.maxPrice !== undefined;
  const condition = sql`summaries.net_votes > 0
    ${hasPriceFilter ? sql`AND ${buildPriceCondition(buildVisiblePrice(scope), scope)}` : empty}`;
  return listRankedPage(
    scope,
    buildListedCandidatesQuery(
      scope,
      sql`-summaries.net_votes`,
      condition,
      cursor,
    ),
  );
}
