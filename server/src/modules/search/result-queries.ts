import sql, { type Sql } from 'sql-template-tag';
import {
  hideArrayLength,
  hideRowCount,
} from '../../database/planner-workarounds.js';
import { selectRows, selectRowSets } from '../../database/query.js';
import { getTermPattern } from '../../domain/search-terms.js';
import type { MealRow } from '../cards/meal-response.js';
import { buildRestaurantCardColumns, MEAL_COLUMNS } from '../cards/queries.js';
import type { RestaurantCardRow } from '../cards/restaurant-summary.js';
import { VISIBLE_ITEMS } from '../foodlists/queries.js';
import { buildMealCount } from '../summaries/meal-queries.js';
import { buildDishesQuery } from './dish-queries.js';
import { buildRestaurantsQuery } from './restaurant-queries.js';
import type { ListResult } from './schemas.js';
import type { RowRange, SearchScope } from './scope.js';

export type AddressedRow = RestaurantCardRow & { address: string };

export type ResultRows = {
  restaurants: (AddressedRow & { mealCount: number })[];
  dishes: (AddressedRow & MealRow)[];
  lists: ListResult[];
};
export type ResultGroup = keyof ResultRows;

function buildAddressedColumns({ viewer, position }: SearchScope): Sql {
  return sql`${buildRestaurantCardColumns(viewer, position)}, restaurants.address`;
}

/** Shortest title first. A city has few lists, so they need no index of words. */
function buildListsQuery(
  { viewer, cityId, terms }: SearchScope,
  { offset, limit }: RowRange,
): Sql {
  // LIKE is several times faster than the regular expressions, so it rules most titles out first.
  const substringPatterns = terms
    .flatMap(term => [...term.prefixes, ...term.wholeWords])
    .map(text => `%${text}%`);
  return sql`
    SELECT id, title, official,
      (SELECT count(*)::int FROM ${VISIBLE_ITEMS} WHERE list_id = foodlists.id) AS "restaurantCount"
    FROM foodlists
    WHERE city_id = ${cityId} AND published_at IS NOT NULL
      AND search_text LIKE ANY (${hideArrayLength(substringPatterns)})
      AND search_text ~ ALL (${hideArrayLength(terms.map(getTermPattern))})
      AND (owner_id::text = ANY (${hideArrayLength(viewer?.blockedUserIds ?? [])})) IS NOT TRUE
    ORDER BY length(search_text), id LIMIT ${hideRowCount(limit)} OFFSET ${hideRowCount(offset)}`;
}

const QUERY_BUILDERS: Record<
  ResultGroup,
  (scope: SearchScope, range: RowRange) => Sql
> = {
  restaurants: (scope, range) =>
    buildRestaurantsQuery(scope, range, {
      columns: sql`${buildAddressedColumns(scope)}, ${buildMealCount(scope.viewer)} AS "mealCount"`,
    }),
  dishes: (scope, range) =>
    buildDishesQuery(
      scope,
      range,
      sql`${buildAddressedColumns(scope)}, ${MEAL_COLUMNS}`,
    ),
  lists: buildListsQuery,
};

/** The first rows of each group, in one statement. */
export function findFirstRows(scope: SearchScope): Promise<ResultRows> {
  return selectRowSets<ResultRows>({
    restaurants: QUERY_BUILDERS.restaurants(scope, { offset: 0, limit: 15 }),
    dishes: QUERY_BUILDERS.dishes(scope, { offset: 0, limit: 20 }),
    lists: QUERY_BUILDERS.lists(scope, { offset: 0, limit: 6 }),
  });
}

export function findGroupRows<Group extends ResultGroup>(
  group: Group,
  scope: SearchScope,
  range: RowRange,
): Promise<ResultRows[Group][number][]> {
  return selectRows(QUERY_BUILDERS[group](scope, range));
}
