import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { runInTransaction, sequelize } from '../../database/connection.js';
import { executeStatement } from '../../database/query.js';
import { PAGE_SIZE } from '../../http/pagination.js';
import type { City } from '../../models/city.js';
import { useTestDatabase } from '../../test/database.js';
import { createCity } from '../../test/factories.js';
import { countRowsRead } from '../../test/rows-read.js';
import { refreshRestaurantSummaries } from '../summaries/queries.js';
import { getNearby } from './get-nearby.js';
import {
  listCheapestMeals,
  listTopVotedRestaurants,
  listUnverifiedMeals,
} from './rankings.js';
import type { Scope } from './scope.js';
import { getNearbyStatistics } from './statistics.js';

const databaseUrl = useTestDatabase();
const DENSE_COUNT = 1_000;
const SCATTERED_COUNT = 5_000;

/** One dense cell at the city's center, among many cells of about 50 restaurants in 20 currencies. */
async function createSkewedRestaurants(city: City) {
  await runInTransaction(async transaction => {
    const restaurants = await executeStatement<{ id: string }>(
      sql`INSERT INTO restaurants (id, city_id, name, search_text, category, lat, lng, status, created_at)
        SELECT md5(index::text)::uuid, ${city.id}, '', '', CASE WHEN index % 10 = 0 THEN 'pizza' ELSE 'other' END,
          ${city.lat}::float8 + CASE WHEN index > ${DENSE_COUNT} THEN 1 + index % 100 / 10.0 ELSE 0 END,
          ${city.lng}::float8 + index % ${DENSE_COUNT} / 1e6,
          'active', now()
        FROM generate_series(1, ${DENSE_COUNT + SCATTERED_COUNT}::int) index RETURNING id`,
      transaction,
    );
    await refreshRestaurantSummaries(
      restaurants.map(restaurant => restaurant.id),
      transaction,
    );
  });
  await executeStatement(sql`UPDATE restaurant_summaries
    SET cheapest_price = 5 + abs(hashtext(id::text) % 40), verified_price = 5 + abs(hashtext(id::text) % 40),
      vegetarian_price = 5 + abs(hashtext(id::text) % 40), verified_vegetarian_price = 5 + abs(hashtext(id::text) % 40),
      net_votes = 1 + abs(hashtext(id::text) % 40), open_minutes = '{[0,10080)}',
      currency = CASE WHEN lat = ${city.lat} THEN currency ELSE (hashtext(id::text) % 10)::text END
    FROM restaurants WHERE id = restaurant_id`);
  await sequelize.query('ANALYZE');
}

test.each([
  ['Cheap eats', listCheapestMeals, {}],
  ['a category', listCheapestMeals, { category: 'pizza' }],
  ['verified prices', listCheapestMeals, { verifiedOnly: true }],
  ['open restaurants', listCheapestMeals, { openNow: true }],
  ['vegetarian meals', listCheapestMeals, { vegetarianOnly: true }],
  [
    'verified vegetarian meals',
    listCheapestMeals,
    { verifiedOnly: true, vegetarianOnly: true },
  ],
  ['a budget', listCheapestMeals, { maxPrice: '20' }],
  ['a short walk', listCheapestMeals, { radiusMeters: 800 }],
  ['Local favourites', listTopVotedRestaurants, {}],
] as const)(
  'a page of %s reads only the head of a dense cell',
  async (_name, listPage, filters) => {
    const city = await createCity();
    await createSkewedRestaurants(city);

    const readCount = await countRowsRead(
      databaseUrl,
      'restaurant_summaries',
      () =>
        listPage({ viewer: null, cityId: city.id, position: city, filters }),
    );

    expect(readCount).toBeLessThanOrEqual(PAGE_SIZE + 1);
  },
);

/** Gives each restaurant of the dense cell an unverified meal. */
async function createUnverifiedMeals(city: City) {
  await executeStatement(sql`INSERT INTO meals
      (restaurant_id, dish_name, search_text, is_side_or_drink, current_price, label, observed_at, observed_on)
    SELECT id, '', '', false, 5, 'spotted', now(), now() FROM restaurants WHERE lat = ${city.lat}`);
  await executeStatement(
    sql`UPDATE restaurant_summaries SET has_unverified_meals = true`,
  );
  await sequelize.query('VACUUM ANALYZE');
}

test.each([
  [
    'the nearest meals',
    (scope: Scope) =>
      listCheapestMeals({ ...scope, filters: { sort: 'distance' } }),
    2 * PAGE_SIZE,
  ],
  ['Check a price', listUnverifiedMeals, PAGE_SIZE],
  [
    'the first page',
    (scope: Scope) =>
      getNearby({ lat: scope.position?.lat, lng: scope.position?.lng }, null),
    5 * PAGE_SIZE,
  ],
  ['the filter sheet', getNearbyStatistics, 10 * PAGE_SIZE],
])(
  'the rows read for %s are bounded in a dense cell',
  async (_name, read, maxRowCount) => {
    const city = await createCity();
    await createSkewedRestaurants(city);
    await createUnverifiedMeals(city);

    const readCount = await countRowsRead(
      databaseUrl,
      'restaurant_summaries',
      () =>
        read({ viewer: null, cityId: city.id, position: city, filters: {} }),
    );

    expect(readCount).toBeLessThanOrEqual(maxRowCount);
  },
);
