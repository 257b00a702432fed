import { z } from 'zod';
import { getDistanceMeters } from '../../../domain/distance.js';
import { MAX_CITY_DISTANCE_METERS } from '../../../modules/cities/city-radius.js';
import { cityIdSchema } from '../../../modules/cities/city-response.js';
import { getCity } from '../../../modules/cities/get-city.js';
import { listLargestCitiesNear } from '../../../modules/cities/position-queries.js';
import { searchCities } from '../../../modules/cities/search-cities.js';
import { moveRestaurant } from '../../../modules/restaurants/review-restaurant.js';
import { defineForm } from '../form-guards/define-form.js';
import { SUBJECTS } from '../form-guards/subjects.js';
import { parseForm } from '../forms.js';
import { readListQuery } from '../paging.js';
import { definePage, readIdParameter } from '../route.js';
import { getRestaurantAndCity } from './read-restaurants.js';

const moveSchema = z.object({ cityId: cityIdSchema });

export const cityRoutes = [
  definePage(
    '/restaurants/:id/city',
    'restaurants/city',
    async ({ request }) => {
      const { restaurant, city } = await getRestaurantAndCity(
        readIdParameter(request),
      );
      const { lat, lng } = restaurant;
      const position = lat === null || lng === null ? null : { lat, lng };
      const { query } = readListQuery(request);
      const cities = query
        ? await searchCities(query, 0)
        : await listLargestCitiesNear(position ?? city);
      const candidates = cities
        .filter(candidate => candidate.id !== city.id)
        .map(candidate => ({
          ...candidate,
          distanceMeters: position && getDistanceMeters(position, candidate),
        }))
        .filter(
          ({ distanceMeters }) =>
            (distanceMeters ?? 0) <= MAX_CITY_DISTANCE_METERS,
        );
      return { restaurant, city, query, candidates };
    },
  ),

  defineForm(
    '/restaurants/:id/city',
    SUBJECTS.restaurant,
    async ({ request, runAction }) => {
      const { restaurant, city } = await getRestaurantAndCity(
        readIdParameter(request),
      );
      const newCity = await getCity(parseForm(moveSchema, request).cityId);
      return runAction(async transaction => {
        await moveRestaurant(restaurant.id, newCity, transaction);
        return {
          type: 'restaurant_moved',
          restaurantId: restaurant.id,
          detail: `From ${city.name} to ${newCity.name}`,
          location: `/admin/restaurants/${restaurant.id}`,
        };
      });
    },
  ),
];
