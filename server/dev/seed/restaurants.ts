import { runInTransaction } from '../../src/database/connection.js';
import { normalizeSearchText } from '../../src/domain/search-text.js';
import type { Viewer } from '../../src/http/authentication.js';
import { Restaurant } from '../../src/models/restaurant.js';
import type { CityResponse } from '../../src/modules/cities/city-response.js';
import type { Position } from '../../src/modules/geo/position.js';
import { parseOpeningHours } from '../../src/modules/opening-hours/parse-opening-hours.js';
import { createRecommendation } from '../../src/modules/restaurants/recommendations.js';
import { refreshRestaurantSummaries } from '../../src/modules/summaries/queries.js';
import type { DemoCity, DemoRestaurant } from './data/types.js';
import { seedPrices } from './prices.js';

const METERS_PER_DEGREE = 111_195;

export type SeededRestaurant = DemoRestaurant & { id: string };

export async function seedRestaurants(
  demoCity: DemoCity,
  city: CityResponse,
  users: Viewer[],
): Promise<SeededRestaurant[]> {
  const seededRestaurants: SeededRestaurant[] = [];
  for (const [index, restaurant] of demoCity.restaurants.entries()) {
    const {
      name,
      category,
      address,
      hours,
      offsetMeters,
      recommendationCount = 0,
    } = restaurant;
    const id = await runInTransaction(async transaction => {
      const { id } = await Restaurant.create(
        {
          cityId: city.id,
          name,
          category,
          address,
          hours: hours ? parseOpeningHours(hours) : null,
          status: 'active',
          ...getOffsetPosition(city, offsetMeters),
          ...getContacts(name, index, demoCity),
        },
        { transaction },
      );
      await refreshRestaurantSummaries([id], transaction);
      return id;
    });
    // The first users start at every other restaurant, which makes them the most active.
    const firstUserIndex = index % 2 === 0 ? index / 2 : 0;
    await seedPrices(id, restaurant, {
      users,
      firstUserIndex,
      priceStep: demoCity.priceStep,
    });
    for (const user of users.toReversed().slice(0, recommendationCount)) {
      await createRecommendation(id, user);
    }
    seededRestaurants.push({ ...restaurant, id });
  }
  return seededRestaurants;
}

export function getOffsetPosition(
  { lat, lng }: Position,
  [east, north]: DemoRestaurant['offsetMeters'],
): Position {
  return {
    lat: Number((lat + north / METERS_PER_DEGREE).toFixed(6)),
    lng: Number(
      (
        lng +
        east / (METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180))
      ).toFixed(6),
    ),
  };
}

/** A city's first restaurant has every kind of contact, and the others have some. */
function getContacts(name: string, index: number, { phonePrefix }: DemoCity) {
  const subdomain =
    normalizeSearchText(name).replace(/[^a-z]/g, '') || 'restaurant';
  const phone = phonePrefix
    ? `${phonePrefix}${String(index).padStart(2, '0')}`
    : null;
  return {
    phone: index % 5 === 4 ? null : phone,
    whatsapp: index % 3 === 0 ? phone : null,
    website: index % 2 === 0 ? `https://${subdomain}.example.com/` : null,
    menuUrl: index % 4 === 0 ? `https://${subdomain}.example.com/menu` : null,
  };
}
