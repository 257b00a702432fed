import fc from 'fast-check';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { runInTransaction } from '../../database/connection.js';
import { executeStatement, selectRows } from '../../database/query.js';
import { Meal } from '../../models/meal.js';
import { Restaurant } from '../../models/restaurant.js';
import { useTestDatabase } from '../../test/database.js';
import {
  createCity,
  createUser,
  createPrice,
  createRestaurant,
} from '../../test/factories.js';
import { recordPrices } from '../prices/record-prices.js';
import { changeRestaurant } from '../restaurant-changes/change-restaurants.js';

useTestDatabase();

const origin = {
  source: 'website',
  userId: null,
  observedAt: new Date(),
} as const;

/** Rows that differ between the stored index and one computed from scratch. */
function listIndexDifferences() {
  return selectRows(sql`
    WITH dish_entries AS (
      SELECT entries.* FROM meals JOIN restaurants ON restaurants.id = restaurant_id, list_dish_entries(meals, city_id) entries
    ), restaurant_entries AS (SELECT entries.* FROM restaurants, list_restaurant_entries(restaurants) entries),
    expected AS (
      SELECT to_jsonb(dish_entries) FROM dish_entries UNION ALL SELECT to_jsonb(restaurant_entries) FROM restaurant_entries
    ), stored AS (
      SELECT to_jsonb(entries) FROM search_dish_entries entries
      UNION ALL SELECT to_jsonb(entries) FROM search_restaurant_entries entries
    )
    (TABLE expected EXCEPT TABLE stored) UNION ALL (TABLE stored EXCEPT TABLE expected)`);
}

async function measureIndexBytes() {
  const [row] = await selectRows<{ bytes: number }>(
    sql`SELECT (pg_total_relation_size('search_dish_entries') + pg_total_relation_size('search_restaurant_entries'))::int AS bytes`,
  );
  return row!.bytes;
}

/** 80 seeded random characters from the code points `min` to `max`. */
function createNames(min: number, max: number, nameCount: number) {
  const unit = fc
    .integer({ min, max })
    .map(codePoint => String.fromCodePoint(codePoint));
  return fc.sample(fc.string({ unit, minLength: 80, maxLength: 80 }), {
    seed: 5,
    numRuns: nameCount,
    unbiased: true,
  });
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
  fc.record({ type: fc.constant('describe'), name: nameArbitrary }),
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
          } else if (change.type === 'describe') {
            await restaurant.update({
              otherNames: [change.name],
              address: change.name,
              cuisines: ['korean'],
              lat: 1,
            });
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
    sql`SELECT DISTINCT word FROM search_restaurant_entries ORDER BY word`,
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

test.each([
  ['Han characters', 0x4e00, 0x9fa5],
  ['squared katakana words', 0x3300, 0x3356],
  ['Hangul syllables', 0xac00, 0xd7a3],
  ['squared Latin units', 0x3380, 0x33df],
])('a dish named with 80 %s adds at most 50 KB', async (_, min, max) => {
  const restaurant = await createRestaurant(await createCity());
  const names = createNames(min, max, 10);
  const bytesBefore = await measureIndexBytes();

  for (const dishName of names) {
    await createPrice(restaurant, { dishName });
  }

  expect(
    ((await measureIndexBytes()) - bytesBefore) / names.length,
  ).toBeLessThan(50_000);
});

test('a deleted dish leaves no entry', async () => {
  const restaurant = await createRestaurant(await createCity());
  const { meal } = await createPrice(restaurant, {
    dishName: createNames(0x3300, 0x3356, 1)[0],
  });

  await Meal.destroy({ where: { id: meal.id } });

  expect(await selectRows(sql`TABLE search_dish_entries`)).toEqual([]);
});

test("a new price reads the dish's own entries, not its words' others", async () => {
  const restaurant = await createRestaurant(await createCity());
  const { meal } = await createPrice(restaurant, { dishName: 'Pupusa plate' });
  await executeStatement(sql`
    INSERT INTO search_dish_entries SELECT gen_random_uuid(), city_key, price, is_excluded, word
    FROM search_dish_entries, generate_series(1, 2500)`);
  await executeStatement(sql`ANALYZE search_dish_entries`);

  const readCount = await runInTransaction(async transaction => {
    async function countEntryReads() {
      const [row] = await selectRows<{ count: number }>(
        sql`SELECT sum(pg_stat_get_xact_tuples_returned(oid))::int AS count FROM pg_class WHERE relname LIKE 'search_dish%'`,
        transaction,
      );
      return row!.count;
    }
    const countBefore = await countEntryReads();
    await Meal.update(
      { currentPrice: '99' },
      { where: { id: meal.id }, transaction },
    );
    return (await countEntryReads()) - countBefore;
  });

  expect(readCount).toBeLessThan(10);
});
