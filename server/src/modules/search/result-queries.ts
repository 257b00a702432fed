import sql, { raw, type Sql } from 'sql-template-tag';
import { hideTextFromPlanner } from '../../database/planner-workarounds.js';
import { selectRowSets } from '../../database/query.js';
import { presentMeal, type MealRow } from '../cards/meal-response.js';
import { buildRestaurantCardColumns, MEAL_COLUMNS } from '../cards/queries.js';
import {
  presentRestaurantCard,
  type RestaurantCardRow,
} from '../cards/restaurant-summary.js';
import { VISIBLE_ITEMS } from '../foodlists/queries.js';
import { buildMealCount } from '../summaries/meal-queries.js';
import { buildMealVisibilityCondition } from '../visibility/queries.js';
import type { SearchResults } from './schemas.js';
import { findCategory } from './terms.js';
import { buildMatchesQuery, type SearchScope } from './word-index-queries.js';

const MAX_RESTAURANT_COUNT = 15;
const MAX_DISH_COUNT = 20;
const MAX_LIST_COUNT = 5;

/** The closest names, with priced and popular restaurants first, and the cheapest of a category that the terms name. */
function buildRestaurantsQuery(scope: SearchScope): Sql {
  const limit = raw(String(MAX_RESTAURANT_COUNT));
  return sql`
    SELECT ${buildRestaurantCardColumns(scope.viewer)}, ${buildMealCount(scope.viewer)} AS "mealCount"
    FROM (
      SELECT target_id, bool_and(is_partial) AS is_partial, min(rank) AS rank FROM (
        (${buildMatchesQuery(scope, 'restaurant', MAX_RESTAURANT_COUNT)})
        UNION ALL (
          SELECT restaurant_id, false, NULL FROM restaurant_summaries
          WHERE is_listed AND city_id = ${hideTextFromPlanner(scope.cityId)}
            AND category = ${hideTextFromPlanner(findCategory(scope.terms) ?? null)}
          ORDER BY cheapest_price, restaurant_id LIMIT ${limit}
        )
      ) candidates GROUP BY target_id
    ) matches
    JOIN restaurants ON restaurants.id = target_id
    JOIN restaurant_summaries summaries ON summaries.restaurant_id = target_id
    ORDER BY rank IS DISTINCT FROM ${scope.terms.join(' ').length}, rank IS NULL, is_partial,
      summaries.meal_count = 0, summaries.net_votes DESC, rank, target_id
    LIMIT ${limit}`;
}

/** Cheapest first, with ranking meals before the rest. */
function buildDishesQuery(scope: SearchScope): Sql {
  return sql`
    SELECT ${buildRestaurantCardColumns(scope.viewer)}, ${MEAL_COLUMNS}
    FROM (${buildMatchesQuery(scope, 'dish', MAX_DISH_COUNT)}) matches
    JOIN meals ON meals.id = target_id
    JOIN restaurants ON restaurants.id = meals.restaurant_id
    JOIN restaurant_summaries summaries ON summaries.restaurant_id = meals.restaurant_id
    WHERE ${buildMealVisibilityCondition(scope.viewer)}
    ORDER BY is_partial, rank, target_id`;
}

function buildListsQuery(scope: SearchScope): Sql {
  return sql`
    SELECT id, title, official,
      (SELECT count(*)::int FROM ${VISIBLE_ITEMS} WHERE list_id = foodlists.id) AS "restaurantCount"
    FROM (${buildMatchesQuery(scope, 'list', MAX_LIST_COUNT)}) matches
    JOIN foodlists ON foodlists.id = target_id
    ORDER BY is_partial, rank, target_id`;
}

export async function findResults(scope: SearchScope): Promise<SearchResults> {
  const { restaurants, dishes, lists } = await selectRowSets<{
    restaurants: (RestaurantCardRow & { mealCount: number })[];
    dishes: (RestaurantCardRow & MealRow)[];
    lists: SearchResults['lists'];
  }>({
    restaurants: buildRestaurantsQuery(scope),
    dishes: buildDishesQuery(scope),
    lists: buildListsQuery(scope),
  });
  return {
    restaurants: restaurants.map(row => ({
      ...presentRestaurantCard(row),
      mealCount: row.mealCount,
    })),
    dishes: dishes.map(row => ({
      restaurant: presentRestaurantCard(row),
      meal: presentMeal(row, scope.viewer),
    })),
    lists,
  };
}
