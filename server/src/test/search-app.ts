import type { City } from '../models/city.js';
import { Foodlist } from '../models/foodlist.js';
import type { SearchResults } from '../modules/search/schemas.js';
import { useTestApp } from './app.js';
import { createCity, createPrice, createRestaurant } from './factories.js';

export function useSearchApp() {
  const { request } = useTestApp();

  async function fetchResults(
    city: City,
    query: string,
    user?: { token: string },
  ): Promise<SearchResults> {
    const response = await request(user)
      .get('/search')
      .query({ cityId: city.id, query })
      .expect(200);
    return response.body;
  }

  async function fetchRestaurantNames(
    ...parameters: Parameters<typeof fetchResults>
  ) {
    return (await fetchResults(...parameters)).restaurants.map(
      restaurant => restaurant.name,
    );
  }

  async function fetchDishNames(
    ...parameters: Parameters<typeof fetchResults>
  ) {
    return (await fetchResults(...parameters)).dishes.map(
      dish => dish.meal.dishName,
    );
  }

  return { request, fetchResults, fetchRestaurantNames, fetchDishNames };
}

export async function createCityWithDishes(
  pricesByDishName: Record<string, string>,
) {
  const city = await createCity();
  const restaurant = await createRestaurant(city);
  for (const [dishName, price] of Object.entries(pricesByDishName)) {
    await createPrice(restaurant, { dishName, price });
  }
  return { city, restaurant };
}

export function createList(city: City, attributes: Partial<Foodlist> = {}) {
  const now = new Date();
  return Foodlist.create({
    cityId: city.id,
    title: 'Where do you get phở?',
    publishedAt: now,
    updatedAt: now,
    ...attributes,
  });
}
