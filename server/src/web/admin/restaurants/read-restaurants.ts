import { Op } from 'sequelize';
import { normalizeSearchText } from '../../../domain/search-text.js';
import { createNotFoundError } from '../../../http/api-error.js';
import { City } from '../../../models/city.js';
import {
  Restaurant,
  type RestaurantStatus,
} from '../../../models/restaurant.js';
import { getCity } from '../../../modules/cities/get-city.js';
import { findPage } from '../paging.js';

export async function getRestaurantAndCity(restaurantId: string) {
  const restaurant = await Restaurant.findByPk(restaurantId);
  if (!restaurant) {
    throw createNotFoundError('restaurant', restaurantId);
  }
  return { restaurant, city: await getCity(restaurant.cityId) };
}

/** The cities that have restaurants, as the options of a select. */
export async function listCityOptions(): Promise<[id: string, name: string][]> {
  const restaurants = await Restaurant.findAll({
    attributes: ['cityId'],
    group: 'cityId',
  });
  const cities = await City.findAll({
    where: { id: restaurants.map(restaurant => restaurant.cityId) },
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
  }: {
    query: string;
    cityId?: string | null;
    status?: RestaurantStatus | null;
  },
  pageNumber: number,
) {
  // Normalised text has no LIKE wildcards.
  const wordConditions = normalizeSearchText(query)
    .split(' ')
    .map(word => ({
      [Op.or]: {
        searchText: { [Op.substring]: word },
        addressSearchText: { [Op.substring]: word },
      },
    }));
  return findPage(
    Restaurant,
    {
      where: {
        [Op.and]: wordConditions,
        ...(cityId && { cityId }),
        ...(status && { status }),
      },
      include: 'city',
      order: ['searchText', 'id'],
    },
    pageNumber,
  );
}
