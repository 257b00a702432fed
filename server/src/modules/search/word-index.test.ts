import fc from 'fast-check';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { runInTransaction } from '../../database/connection.js';
import { executeStatement, selectRows } from '../../database/query.js';
import { Meal } from '../../models/meal.js';
import { Restaurant } from '../../models/restaurant.js';
import { useTestApp } from '../../test/app.js';
import {
  createCity,
  createUser,
  createPrice,
  createRestaurant,
} from '../../test/factories.js';
import { recordPrices } from '../prices/record-prices.js';
import { changeRestaurant } from '../restaurant-changes/change-restaurants.js';

const { request } = useTestApp();

const origin = {
  source: 'website',
  userId: null,
  observedAt: new Date(),
} as const;

/** Rows that differ between the stored index and one computed from scratch. */
function listIndexDifferences() {
  return selectRows(sql`
    WITH expected AS (
      SELECT city_id COLLATE "C", kind, word, rank, target_id, search_text, pending_author_id, contributor_id
      FROM search_documents, list_search_words(search_text) AS word
    )
    (TABLE expected EXCEPT TABLE search_entries) UNION ALL (TABLE search_entries EXCEPT TABLE expected)`);
}

const nameArbitrary = fc.constantFrom(
  'Fish taco',
  'Taco taco',
  'Beef pho',
  '牛肉面',
);
const indexArbitrary = fc.constantFrom(0, 1);
const changeArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('report'),
      name: nameArbitrary,
      index: indexArbitrary,
      price: fc.constantFrom('5', '6'),
    }),
  },
  fc.record({ type: fc.constant('deleteMeal'), name: nameArbitrary }),
  fc.record({ type: fc.constant('rename'), name: nameArbitrary }),
  fc.record({ type: fc.constant('move'), index: indexArbitrary }),
  fc.record({
    type: fc.constant('review'),
    status: fc.constantFrom('pending', 'active', 'removed'),
  }),
);

test('the index equals a recomputation after any sequence of changes', async () => {
  const cities = [await createCity(), await createCity()];
  const users = [await createUser(), await createUser()];

  await fc.assert(
    fc.asyncProperty(
      fc.array(changeArbitrary, { minLength: 3, maxLength: 8 }),
      async changes => {
        const restaurant = await createRestaurant(cities[0]!, {
          createdBy: users[0]!.id,
        });
        for (const change of changes) {
          if (change.type === 'report') {
            await createPrice(restaurant, {
              dishName: change.name,
              price: change.price,
              userId: users[change.index]!.id,
            });
          } else if (change.type === 'deleteMeal') {
            await Meal.destroy({
              where: { restaurantId: restaurant.id, dishName: change.name },
            });
          } else if (change.type === 'rename') {
            await restaurant.update({ name: change.name });
          } else if (change.type === 'move') {
            await restaurant.update({ cityId: cities[change.index]!.id });
          } else {
            await restaurant.update({ status: change.status });
          }
        }
        expect(await listIndexDifferences()).toEqual([]);
      },
    ),
    { seed: 5, numRuns: 30 },
  );
});

test("the index keeps no deleted user's id", async () => {
  const user = await createUser();
  const restaurant = await createRestaurant(await createCity(), {
    status: 'pending',
    createdBy: user.id,
  });
  await createPrice(restaurant);
  await createPrice(await createRestaurant(await createCity()), {
    userId: user.id,
  });

  await request(user).delete('/me').expect(204);

  expect(await listIndexDifferences()).toEqual([]);
});

test('a bulk insert is indexed', async () => {
  const { id: cityId, lat, lng } = await createCity();

  await Restaurant.bulkCreate(
    ['Alpha Diner', 'Beta Diner'].map(name => ({
      cityId,
      name,
      lat,
      lng,
      category: 'other',
      status: 'active',
    })),
  );

  const words = await selectRows(
    sql`SELECT word FROM search_words WHERE city_id = ${cityId} ORDER BY word`,
  );
  expect(words).toEqual([
    { word: 'alpha' },
    { word: 'beta' },
    { word: 'diner' },
  ]);
});

test('adding a new word does not wait for an open transaction that adds it too', async () => {
  const city = await createCity();
  const [first, second] = [
    await createRestaurant(city),
    await createRestaurant(city),
  ];

  await runInTransaction(async transaction => {
    await changeRestaurant(first.id, transaction, restaurant =>
      recordPrices(
        restaurant,
        [{ dishName: 'Pupusa', price: '3' }],
        origin,
        transaction,
      ),
    );
    await createPrice(second, { dishName: 'Pupusa' });
  });

  expect(await listIndexDifferences()).toEqual([]);
});

test("adding a dish looks up its own words, not the city's whole vocabulary", async () => {
  const city = await createCity();
  const restaurant = await createRestaurant(city);
  await executeStatement(
    sql`INSERT INTO search_words SELECT ${city.id}, 'dish', 'word' || index FROM generate_series(1, 5000) index`,
  );
  await executeStatement(sql`ANALYZE search_words`);

  const readCount = await runInTransaction(async transaction => {
    async function countVocabularyReads() {
      const [row] = await selectRows<{ count: number }>(
        sql`SELECT sum(pg_stat_get_xact_tuples_returned(oid))::int AS count FROM pg_class WHERE relname LIKE 'search_words%'`,
        transaction,
      );
      return row!.count;
    }
    const countBefore = await countVocabularyReads();
    await changeRestaurant(restaurant.id, transaction, lockedRestaurant =>
      recordPrices(
        lockedRestaurant,
        [{ dishName: 'Pupusa plate', price: '3' }],
        origin,
        transaction,
      ),
    );
    return (await countVocabularyReads()) - countBefore;
  });

  expect(readCount).toBeLessThan(10);
});
