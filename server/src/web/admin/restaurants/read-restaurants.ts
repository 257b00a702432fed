import { literal, Op } from 'sequelize';
import { normalizeSearchText } from '../../../domain/search-text.js';
import { createNotFoundError } from '../../../http/api-error.js';
import { City } from '../../../models/city.js';
import { Meal } from '../../../models/meal.js';
import {
  Restaurant,
  type RestaurantStatus,
} from '../../../models/restaurant.js';
import { getCity } from '../../../modules/cities/get-city.js';
import { listRestaurantCityIds } from '../../../modules/city-statistics/queries.js';
import { findPage } from '../paging.js';
import { buildContainsCondition, findSearchPage } from '../text-search.js';
import { HAS_WEBSITE_AND_NO_PRICES } from './queries.js';

export async function getRestaurantAndCity(restaurantId: string) {
  const restaurant = await Restaurant.findByPk(restaurantId);
  if (!restaurant) {
    throw createNotFoundError('restaurant', restaurantId);
  }
  return { restaurant, city: await getCity(restaurant.cityId) };
}

/** The cities that have restaurants, as the options of a select. */
export async function listCityOptions(): Promise<[id: string, name: string][]> {
  const cities = await City.findAll({
    where: { id: await listRestaurantCityIds() },
    order: ['name', 'region', 'countryCode'],
  });
  return cities.map(({ id, name, region, countryCode }) => [
    id,
    [name, region, countryCode].filter(Boolean).join(', '),
  ]);
}

/** Every word of `query` must occur in the name or the address. */
export function searchRestaurants(
  {
    query,
    cityId,
    status,
    needsMenu = false,
  }: {
    query: string;
    cityId?: string | null;
    status?: RestaurantStatus | null;
    /** Keeps the listed restaurants that have a website and no prices. */
    needsMenu?: boolean;
  },
  pageNumber: number,
) {
  const searchText = normalizeSearchText(query);
  const wordConditions = searchText
    .split(' ')
    .filter(word => word !== '')
    .map(word => ({
      [Op.or]: {
        searchText: buildContainsCondition(word),
        addressSearchText: buildContainsCondition(word),
      },
    }));
  const options = {
    where: {
      [Op.and]: [
        ...wordConditions,
        ...(needsMenu ? [literal(HAS_WEBSITE_AND_NO_PRICES.text)] : []),
      ],
      ...(cityId && { cityId }),
      ...(status && { status }),
    },
    include: 'city',
    order: ['searchText', 'id'],
  };
  return searchText
    ? findSearchPage(
        Restaurant,
        options,
        { nameAttribute: 'searchText', exactCondition: { searchText } },
        pageNumber,
      )
    : findPage(Restaurant, options, pageNumber);
}

/** The number of dishes that each of `restaurants` shows, by id. One with none is absent. */
export async function countDishes(
  restaurants: Restaurant[],
): Promise<Map<unknown, number>> {
  const counts = await Meal.count({
    where: { restaurantId: restaurants.map(({ id }) => id), isHidden: false },
    group: ['restaurantId'],
  });
  return new Map(counts.map(row => [row.restaurantId, row.count]));
}
