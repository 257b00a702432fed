import sql, { empty, type Sql } from 'sql-template-tag';
import {
  buildLiteralLimit,
  buildOptionalUpperBound,
  hideSelectivity,
} from '../../database/planner-workarounds.js';
import { selectRowSets } from '../../database/query.js';
import { PAGE_SIZE } from '../../http/pagination.js';
import { buildRestaurantCardColumns, MEAL_COLUMNS } from '../cards/queries.js';
import type { RestaurantSummaryRow } from '../cards/restaurant-summary.js';
import { getGridCell, listGridCells } from '../geo/grid.js';
import {
  buildBlockedReporterCondition,
  buildCheapestMealId,
  type SummaryMealKind,
} from '../summaries/queries.js';
import { buildAreaCondition, buildRestaurantFilters } from './queries.js';
import { getDistanceOrigin, RADIUS_METERS, type Scope } from './scope.js';

/** One row more than a page shows whether another page follows. */
const ROW_LIMIT = PAGE_SIZE + 1;

export type RankedRow = RestaurantSummaryRow & { rank: string };
type Cursor = [rank: string, restaurantId: string] | undefined;

/** Selects the rows of `summaries` that pass `condition`, by ascending `rank`, after `cursor`. */
function buildRankedQuery(rank: Sql, condition: Sql, cursor: Cursor): Sql {
  return sql`SELECT summaries.*, ${rank} AS rank FROM restaurant_summaries summaries
    WHERE ${condition} ${cursor ? sql`AND (${rank}, summaries.restaurant_id) > (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY rank, restaurant_id LIMIT ${ROW_LIMIT}`;
}

/** Reads only the head of an index for each grid cell, so the cost does not grow with the number of restaurants. */
function buildListedCandidatesQuery(
  scope: Scope,
  rank: Sql,
  rankCondition: Sql,
  cursor: Cursor,
): Sql {
  const filterCondition = sql`summaries.is_listed AND ${rankCondition} ${buildRestaurantFilters(scope.filters)}`;
  if (!scope.position) {
    return buildRankedQuery(
      rank,
      sql`${filterCondition} AND ${buildAreaCondition(scope)}`,
      cursor,
    );
  }
  const condition = sql`${filterCondition} AND ${hideSelectivity(buildAreaCondition(scope))}`;
  const centerCell = getGridCell(scope.position);
  const otherCells = listGridCells(scope.position, RADIUS_METERS).filter(
    cell => cell !== centerCell,
  );
  // A full page from the center's cell bounds the others, which would be read whole where they barely touch the circle.
  const boundCondition = sql`(${rank}, summaries.restaurant_id) < ${buildOptionalUpperBound(sql`bound.rank`, sql`bound.restaurant_id`)}`;
  return sql`WITH center AS (${buildRankedQuery(rank, sql`summaries.grid_cell = ${centerCell} AND ${condition}`, cursor)})
    SELECT * FROM center
    UNION ALL
    SELECT candidates.* FROM unnest(${otherCells}::int[]) cell
    LEFT JOIN (SELECT * FROM center ORDER BY rank, restaurant_id OFFSET ${ROW_LIMIT - 1}) bound ON true,
    LATERAL (${buildRankedQuery(rank, sql`summaries.grid_cell = cell AND ${boundCondition} AND ${condition}`, cursor)}) candidates`;
}

function getMealKind({ filters }: Scope): SummaryMealKind {
  return filters.verifiedOnly ? 'verified' : 'cheapest';
}

async function selectRankedRows(
  scope: Scope,
  candidates: Sql,
): Promise<RankedRow[]> {
  const mealId = buildCheapestMealId(scope.viewer, getMealKind(scope));
  const { rows } = await selectRowSets<{ rows: RankedRow[] }>({
    rows: sql`
    SELECT summaries.rank::text, ${buildRestaurantCardColumns(getDistanceOrigin(scope))}, ${MEAL_COLUMNS}
    FROM (SELECT * FROM (${candidates}) candidates ORDER BY rank, restaurant_id LIMIT ${buildLiteralLimit(ROW_LIMIT)}) summaries
    JOIN restaurants ON restaurants.id = summaries.restaurant_id
    LEFT JOIN meals ON meals.id = ${mealId}
    ORDER BY summaries.rank, summaries.restaurant_id`,
  });
  return rows;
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

export function listCheapestMealRows(
  scope: Scope,
  cursor: Cursor,
): Promise<RankedRow[]> {
  const { viewer, cityId, filters } = scope;
  const storedPrice = buildStoredPrice(scope);
  if (!viewer) {
    return selectRankedRows(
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
  const repricedCondition = buildBlockedReporterCondition(
    viewer,
    getMealKind(scope),
  );
  const sharedCondition = sql`${buildPriceCondition(storedPrice, scope)} AND (${repricedCondition}) IS NOT TRUE`;
  const visiblePrice = buildVisiblePrice(scope);
  const personalCondition = sql`(summaries.is_listed AND ${repricedCondition} OR summaries.pending_author_id = ${viewer.id})
    AND COALESCE(${buildAreaCondition(scope)}, summaries.city_id = ${cityId})
    AND ${buildPriceCondition(visiblePrice, scope)} ${buildRestaurantFilters(filters)}`;
  return selectRankedRows(
    scope,
    sql`(${buildListedCandidatesQuery(scope, storedPrice, sharedCondition, cursor)})
      UNION ALL (${buildRankedQuery(visiblePrice, personalCondition, cursor)})`,
  );
}

export function listTopVotedRows(
  scope: Scope,
  cursor: Cursor,
): Promise<RankedRow[]> {
  const hasPriceFilter =
    scope.filters.verifiedOnly || scope.filters.maxPrice !== undefined;
  const condition = sql`summaries.net_votes > 0
    ${hasPriceFilter ? sql`AND ${buildPriceCondition(buildVisiblePrice(scope), scope)}` : empty}`;
  return selectRankedRows(
    scope,
    buildListedCandidatesQuery(
      scope,
      sql`-summaries.net_votes`,
      condition,
      cursor,
    ),
  );
}
