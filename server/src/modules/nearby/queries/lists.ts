import sql, { type Sql } from 'sql-template-tag';
import {
  buildLiteralLimit,
  hideSelectivity,
} from '../../../database/planner-workarounds.js';
import type { Viewer } from '../../../http/authentication.js';
import {
  buildRestaurantCardColumns,
  MEAL_COLUMNS,
} from '../../cards/queries.js';
import type { RestaurantSummaryRow } from '../../cards/restaurant-summary.js';
import { buildCanConfirmCondition } from '../../prices/read-meals.js';
import {
  buildBlockedReporterCondition,
  buildCheapestMealId,
  buildCheapestPrice,
  buildMatchingMealCount,
  MEAL_KINDS,
  UNVERIFIED_CONDITION,
} from '../../summaries/meal-queries.js';
import { buildMealVisibilityCondition } from '../../visibility/queries.js';
import {
  getDistanceOrigin,
  getMealKind,
  getRadiusMeters,
  hasMealFilter,
  type Scope,
} from '../scope.js';
import {
  buildLowestRankQuery,
  buildNearestQuery,
  buildRankedQuery,
  type Range,
} from './candidates.js';
import {
  buildAreaCondition,
  buildDistance,
  buildOpenCondition,
  buildPriceCondition,
  buildRestaurantCondition,
  CITY_CONDITION,
  PRICED_CONDITION,
} from './conditions.js';

export type RankedRow = RestaurantSummaryRow & { rank: string };

/** The `RankedRow`s of the first `limit` of `candidates`. Only those are joined to their restaurant and meal. */
function buildCardsQuery(
  scope: Scope,
  candidates: Sql,
  { limit }: Range,
  mealId = buildCheapestMealId(scope.viewer, getMealKind(scope)),
): Sql {
  const { viewer, filters } = scope;
  const mealCount = buildMatchingMealCount(
    viewer,
    getMealKind(scope),
    filters.maxPrice,
  );
  return sql`SELECT summaries.rank::text, ${buildRestaurantCardColumns(viewer, getDistanceOrigin(scope))},
      ${MEAL_COLUMNS}, GREATEST(${mealCount} - 1, 0) AS "moreMealCount"
    FROM (SELECT * FROM (${candidates}) candidates ORDER BY rank, restaurant_id LIMIT ${buildLiteralLimit(limit)}) summaries
    JOIN restaurants ON restaurants.id = summaries.restaurant_id
    LEFT JOIN meals ON meals.id = ${mealId}
    ORDER BY summaries.rank, summaries.restaurant_id`;
}

function buildLowestPriceQuery(scope: Scope, condition: Sql, range: Range) {
  const { category } = scope.filters;
  const kind = getMealKind(scope);
  if (!category || !scope.position || kind !== MEAL_KINDS.any) {
    const rowCondition = sql`${condition} AND ${buildRestaurantCondition(scope)}`;
    return buildLowestRankQuery(scope, kind.price, [rowCondition], range);
  }
  // One index has each cell's restaurants by main category, and another the minority that have further categories.
  const openCondition = sql`${condition} AND ${buildOpenCondition(scope)}`;
  return buildLowestRankQuery(
    scope,
    kind.price,
    [
      sql`${openCondition} AND summaries.category = ${category}`,
      sql`${openCondition} AND summaries.other_categories <> '{}'
        AND ${hideSelectivity(sql`${category} = ANY(summaries.other_categories)`)}`,
    ],
    range,
  );
}

/** The restaurants of Cheap eats that also pass `extraCondition`, ranked by `sort`. */
export function buildPricedCandidatesQuery(
  scope: Scope,
  sort: 'price' | 'distance',
  range: Range,
  extraCondition = sql`true`,
): Sql {
  const { viewer } = scope;
  const kind = getMealKind(scope);
  const restaurantCondition = buildRestaurantCondition(scope);
  const buildListedQuery = (condition: Sql) =>
    sort === 'price'
      ? buildLowestPriceQuery(scope, condition, range)
      : buildNearestQuery(
          scope,
          PRICED_CONDITION,
          sql`${condition} AND ${restaurantCondition}`,
          range,
        );
  const storedCondition = sql`${buildPriceCondition(kind.price, scope)} AND ${extraCondition}`;
  if (!viewer) {
    return buildListedQuery(storedCondition);
  }
  // Two kinds of row are the viewer's alone: those repriced by a block, and the viewer's own pending restaurants.
  const repricedCondition = buildBlockedReporterCondition(viewer, kind);
  const visiblePrice = buildCheapestPrice(viewer, kind);
  const personalCondition = sql`(summaries.is_listed AND ${repricedCondition} OR summaries.pending_author_id = ${viewer.id})
    AND COALESCE(${buildAreaCondition(scope)}, ${CITY_CONDITION})
    AND ${buildPriceCondition(visiblePrice, scope)} AND ${restaurantCondition} AND ${extraCondition}`;
  // A pending restaurant with no coordinates comes last.
  const personalRank =
    sort === 'price'
      ? visiblePrice
      : sql`COALESCE(${buildDistance(scope)}, ${getRadiusMeters(scope)})`;
  return sql`(${buildListedQuery(sql`${storedCondition} AND (${repricedCondition}) IS NOT TRUE`)})
    UNION ALL (${buildRankedQuery(personalRank, personalCondition, range)})`;
}

export function buildCheapestMealsQuery(scope: Scope, range: Range): Sql {
  const sort = (getDistanceOrigin(scope) && scope.filters.sort) ?? 'price';
  const candidates = buildPricedCandidatesQuery(scope, sort, range);
  return buildCardsQuery(scope, candidates, range);
}

export function buildTopVotedQuery(scope: Scope, range: Range): Sql {
  const visiblePrice = buildCheapestPrice(scope.viewer, getMealKind(scope));
  const condition = sql`summaries.net_votes > 0 AND ${buildRestaurantCondition(scope)}
    AND ${hasMealFilter(scope) ? hideSelectivity(buildPriceCondition(visiblePrice, scope)) : sql`true`}`;
  const rank = sql`-summaries.net_votes`;
  const candidates = buildLowestRankQuery(scope, rank, [condition], range);
  return buildCardsQuery(scope, candidates, range);
}

export function buildUnpricedQuery(scope: Scope, range: Range): Sql {
  const candidates = buildNearestQuery(
    scope,
    sql`summaries.cheapest_price IS NULL`,
    buildRestaurantCondition(scope),
    range,
  );
  return buildCardsQuery(scope, candidates, range);
}

/** The restaurant's cheapest unverified meal that `viewer` can confirm. A report never pairs across a block. */
function buildConfirmableMealId(viewer: Viewer | null): Sql {
  const avoidedUserIds = viewer
    ? [...viewer.blockedUserIds, ...viewer.blockerUserIds]
    : [];
  return sql`(SELECT id FROM meals WHERE restaurant_id = summaries.restaurant_id AND ${UNVERIFIED_CONDITION}
    AND ${buildMealVisibilityCondition(viewer)} AND (spotted_by = ANY(${avoidedUserIds}::uuid[])) IS NOT TRUE
    AND ${buildCanConfirmCondition(viewer)} ORDER BY current_price LIMIT 1)`;
}

export function buildUnverifiedQuery(scope: Scope, range: Range): Sql {
  const mealId = buildConfirmableMealId(scope.viewer);
  const candidates = buildNearestQuery(
    scope,
    sql`summaries.has_unverified_meals`,
    sql`${mealId} IS NOT NULL`,
    range,
  );
  return buildCardsQuery(scope, candidates, range, mealId);
}
