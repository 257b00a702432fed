import type { Viewer } from '../../http/authentication.js';
import {
  createPage,
  decodeOffsetCursor,
  PAGE_SIZE,
  type Page,
} from '../../http/pagination.js';
import { presentMeal } from '../cards/meal-response.js';
import { presentRestaurantCard } from '../cards/restaurant-summary.js';
import { queryCityArea } from '../cities/city-area.js';
import { readPosition } from '../geo/position.js';
import { interpretQuery } from './interpret-query.js';
import {
  findFirstRows,
  findGroupRows,
  type AddressedRow,
  type ResultGroup,
  type ResultRows,
} from './result-queries.js';
import type { SearchPageQuery, SearchQuery, SearchResults } from './schemas.js';

const FEW_RESULTS_COUNT = 3;

function presentRestaurant(row: AddressedRow) {
  return Object.assign(presentRestaurantCard(row), {
    address: row.address,
  });
}

const PRESENTERS: {
  [Group in ResultGroup]: (
    row: ResultRows[Group][number],
    viewer: Viewer | null,
  ) => SearchResults[Group][number];
} = {
  restaurants: row =>
    Object.assign(presentRestaurant(row), { mealCount: row.mealCount }),
  dishes: (row, viewer) => ({
    restaurant: presentRestaurant(row),
    meal: presentMeal(row, viewer),
  }),
  lists: row => row,
};

function findResults(request: SearchQuery, viewer: Viewer | null) {
  const position = readPosition(request);
  return queryCityArea(
    request.cityId,
    ({ cityId }) =>
      interpretQuery(
        { viewer, cityId, position, query: request.query },
        {
          findRows: findFirstRows,
          countRows: ({ restaurants, dishes, lists }) =>
            restaurants.length + dishes.length + lists.length,
          minRowCount: FEW_RESULTS_COUNT,
          canDropTerms: true,
        },
      ),
    interpretation => interpretation === null,
  );
}

export async function searchCity(
  request: SearchQuery,
  viewer: Viewer | null,
): Promise<SearchResults> {
  const results = await findResults(request, viewer);
  const { restaurants = [], dishes = [], lists = [] } = results?.rows ?? {};
  return {
    restaurants: restaurants.map(row => PRESENTERS.restaurants(row, viewer)),
    dishes: dishes.map(row => PRESENTERS.dishes(row, viewer)),
    lists,
    correctedQuery: results?.correctedQuery,
  };
}

/** A page of one group. All three decide how the query is read, so that the pages continue what `searchCity` shows. */
export async function listGroupResults<Group extends ResultGroup>(
  group: Group,
  request: SearchPageQuery,
  viewer: Viewer | null,
): Promise<Page<SearchResults[Group][number]>> {
  const offset = decodeOffsetCursor(request.cursor);
  const results = await findResults(request, viewer);
  const rows = results
    ? await findGroupRows(group, results.scope, {
        offset,
        limit: PAGE_SIZE + 1,
      })
    : [];
  return createPage(
    rows,
    row => PRESENTERS[group](row, viewer),
    () => [offset + PAGE_SIZE],
  );
}
