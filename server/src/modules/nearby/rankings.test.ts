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
import { listCheapestMeals, listTopVotedRestaurants } from './rankings.js';

const databaseUrl = useTestDatabase();
const DENSE_COUNT = 1_000;
const SCATTERED_COUNT = 5_000;

/** One dense cell at the city's center, among many cells of about 50 restaurants in 20 currencies. */
async function createSkewedRestaurants(city: City) {
  await runInTransaction(async transaction => {
    const restaurants = await executeStatement<{ id: string }>(
      sql`INSERT INTO restaurants (id, city_id, name, search_text, category, lat, lng, status, created_at)
        SELECT md5(index::text)::uuid, ${city.id}, '', '', CASE WHEN index % 10 = 0 THEN 'pizza' ELSE 'other' END,
          ${city.lat}::float8 + CASE WHEN index > ${DENSE_COUNT} THEN 1 + index % 100 / 10.0 ELSE 0 END, ${city.lng},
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
