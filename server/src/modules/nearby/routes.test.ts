import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { runInTransaction } from '../../database/connection.js';
import { Block } from '../../models/block.js';
import type { City } from '../../models/city.js';
import { Vote } from '../../models/vote.js';
import { useTestApp } from '../../test/app.js';
import { setCurrentTime } from '../../test/database.js';
import {
  createCity,
  createUser,
  createPrice,
  createRestaurant,
} from '../../test/factories.js';
import { refreshRestaurantSummaries } from '../summaries/queries.js';

const { request } = useTestApp();
const DEGREES_PER_KILOMETER = 1 / 111.195;

async function createPricedRestaurant(
  city: City,
  price: string,
  attributes: Parameters<typeof createRestaurant>[1] = {},
) {
  const restaurant = await createRestaurant(city, attributes);
  await createPrice(restaurant, { price });
  return restaurant;
}

async function createVotes(restaurant: { id: string }, values: (1 | -1)[]) {
  for (const value of values) {
    await Vote.create({
      userId: (await createUser()).id,
      restaurantId: restaurant.id,
      value,
    });
  }
  await runInTransaction(transaction =>
    refreshRestaurantSummaries([restaurant.id], transaction),
  );
}

const getCenterQuery = (city: City) => ({
  cityId: city.id,
  lat: city.lat,
  lng: city.lng,
});
const getPositionNorthOf = (city: City, kilometers: number) => ({
  lat: city.lat + kilometers * DEGREES_PER_KILOMETER,
  lng: city.lng,
});

async function listAllItems(
  path: string,
  query: object,
  user?: { token: string },
) {
  const items = [];
  let cursor;
  do {
    const response = await request(user)
      .get(path)
      .query({ ...query, cursor })
      .expect(200);
    items.push(...response.body.items);
    cursor = response.body.nextCursor as string | null;
  } while (cursor);
  return items;
}

async function listPrices(query: object, user?: { token: string }) {
  return (await listAllItems('/nearby/meals', query, user)).map(
    item => item.meal.currentPrice,
  );
}

describe('GET /nearby/meals', () => {
  test("lists each restaurant's cheapest meal by ascending price", async () => {
    const city = await createCity();
    await createPrice(await createPricedRestaurant(city, '12.00'), {
      dishName: 'Torta',
      price: '9.00',
    });
    await createPricedRestaurant(city, '10.00');
    expect(await listPrices({ cityId: city.id })).toEqual(['9.00', '10.00']);
  });

  test('ranks no drink or side', async () => {
    const city = await createCity();
    await createPrice(await createPricedRestaurant(city, '12.00'), {
      dishName: 'Water',
      price: '1.00',
    });
    expect(await listPrices({ cityId: city.id })).toEqual(['12.00']);
  });

  test('limits results to 5 km around a position', async () => {
    const city = await createCity();
    await createPricedRestaurant(city, '5.00', getPositionNorthOf(city, 4.99));
    await createPricedRestaurant(city, '6.00', getPositionNorthOf(city, 5.01));
    expect(
      await listAllItems('/nearby/meals', getCenterQuery(city)),
    ).toMatchObject([{ restaurant: { distanceMeters: 4990 } }]);
  });

  test('crosses a city border', async () => {
    const city = await createCity();
    await createPricedRestaurant(await createCity(), '5.00');

    expect(await listPrices(getCenterQuery(city))).toEqual(['5.00']);
  });

  test('does not cross a currency border', async () => {
    const city = await createCity();

    await createPricedRestaurant(await createCity({ currency: 'MXN' }), '6.00');
    expect(await listPrices(getCenterQuery(city))).toEqual([]);
  });

  test.each([
    [
      'the antimeridian',
      { lat: -16.8, lng: 179.99 },
      { lat: -16.8, lng: -179.99 },
    ],
    ['longitude 180', { lat: 0, lng: -180 }, { lat: 0, lng: 180 }],
    ['the north pole', { lat: 89.99, lng: 10 }, { lat: 89.99, lng: -170 }],
    ['the south pole', { lat: -90, lng: 0 }, { lat: -89.98, lng: 77 }],
  ])(
    'finds a restaurant across %s',
    async (_title, position, restaurantPosition) => {
      const city = await createCity();
      await createPricedRestaurant(city, '5.00', restaurantPosition);
      expect(await listPrices({ cityId: city.id, ...position })).toEqual([
        '5.00',
      ]);
    },
  );

  test('finds a restaurant 4.9 km away in any direction from any position', async () => {
    const city = await createCity();
    const degrees = (limit: number) =>
      fc
        .integer({ min: -limit * 1000, max: limit * 1000 })
        .map(value => value / 1000);
    await fc.assert(
      fc.asyncProperty(
        degrees(80),
        degrees(179),
        fc.nat(359),
        async (lat, lng, bearing) => {
          const offset = 4.9 * DEGREES_PER_KILOMETER;
          const radians = (angle: number) => (angle * Math.PI) / 180;
          const restaurant = await createPricedRestaurant(city, '5.00', {
            lat: lat + offset * Math.cos(radians(bearing)),
            lng:
              lng +
              (offset * Math.sin(radians(bearing))) / Math.cos(radians(lat)),
          });
          const items = await listAllItems('/nearby/meals', {
            cityId: city.id,
            lat,
            lng,
          });
          expect(items.map(item => item.restaurant.id)).toContain(
            restaurant.id,
          );
        },
      ),
      { seed: 1, numRuns: 40 },
    );
  });

  test('pages through equal prices with no gap or repeat', async () => {
    const city = await createCity();
    const restaurants = await Promise.all(
      Array.from({ length: 45 }, (_, index) =>
        createPricedRestaurant(
          city,
          '5.00',
          getPositionNorthOf(city, index / 5 - 4.5),
        ),
      ),
    );
    const items = await listAllItems('/nearby/meals', getCenterQuery(city));
    expect(items.map(item => item.restaurant.id)).toEqual(
      restaurants.map(restaurant => restaurant.id).toSorted(),
    );
  });

  test("merges neighboring cells into a page that the center's cell alone would fill", async () => {
    const city = await createCity();
    const prices = Array.from({ length: 50 }, (_, index) => `${index + 1}.00`);
    await Promise.all(
      prices.map((price, index) =>
        createPricedRestaurant(
          city,
          price,
          getPositionNorthOf(city, index % 4 === 0 ? 4.5 : 0),
        ),
      ),
    );
    expect(await listPrices(getCenterQuery(city))).toEqual(prices);
  });

  test('filters by category', async () => {
    const city = await createCity();
    await createPricedRestaurant(city, '5.00');
    await createPricedRestaurant(city, '6.00', { category: 'pizza' });
    expect(await listPrices({ cityId: city.id, category: 'pizza' })).toEqual([
      '6.00',
    ]);
  });

  test('includes a meal priced exactly at maxPrice', async () => {
    const city = await createCity();
    await createPricedRestaurant(city, '10.00');
    await createPricedRestaurant(city, '10.01');
    expect(await listPrices({ cityId: city.id, maxPrice: '10' })).toEqual([
      '10.00',
    ]);
  });

  test('shows the cheapest verified meal with verifiedOnly', async () => {
    const city = await createCity();
    await createPrice(await createPricedRestaurant(city, '5.00'), {
      dishName: 'Torta',
      price: '9.00',
      source: 'team',
    });
    expect(
      await listPrices({ ...getCenterQuery(city), verifiedOnly: true }),
    ).toEqual(['9.00']);
  });

  test("passes openNow only for known hours that are open in the city's time zone", async () => {
    const city = await createCity();
    await createPricedRestaurant(city, '5.00', {
      hours: { source: 'Mo 18:00-02:00', weeklyIntervals: [[1080, 1560]] },
    });
    await createPricedRestaurant(city, '6.00', {
      hours: { source: 'Tu 06:00-08:00', weeklyIntervals: [[1800, 1920]] },
    });
    await createPricedRestaurant(city, '7.00');
    setCurrentTime('2027-01-12T01:00:00-06:00');
    expect(await listPrices({ cityId: city.id, openNow: true })).toEqual([
      '5.00',
    ]);
  });

  test("applies openNow in a neighboring city's own time zone", async () => {
    const city = await createCity();
    await createPricedRestaurant(
      await createCity({ timeZone: 'America/New_York' }),
      '5.00',
      {
        hours: { source: 'Mo 13:00-14:00', weeklyIntervals: [[780, 840]] },
      },
    );
    setCurrentTime('2027-01-11T12:30:00-06:00');
    expect(
      await listPrices({ ...getCenterQuery(city), openNow: true }),
    ).toEqual(['5.00']);
  });

  test('ranks a restaurant by its next meal when a blocked user spotted the cheapest', async () => {
    const city = await createCity();
    const [viewer, blocked] = [await createUser(), await createUser()];
    await Block.create({ blockerId: viewer.id, blockedId: blocked.id });
    await createPrice(await createPricedRestaurant(city, '9.00'), {
      dishName: 'Torta',
      price: '1.00',
      userId: blocked.id,
    });
    await createPrice(await createRestaurant(city), {
      price: '2.00',
      userId: blocked.id,
    });
    await createPricedRestaurant(city, '8.00');
    expect(await listPrices(getCenterQuery(city), viewer)).toEqual([
      '8.00',
      '9.00',
    ]);
  });

  test('prefers the Verified of equally priced meals when a block hides the cheapest', async () => {
    const city = await createCity();
    const restaurant = await createRestaurant(city);
    const [viewer, blocked] = [await createUser(), await createUser()];
    await Block.create({ blockerId: viewer.id, blockedId: blocked.id });
    await createPrice(restaurant, { price: '5.00', userId: blocked.id });
    for (const dishName of ['Torta', 'Pozole', 'Enchiladas', 'Burrito']) {
      await createPrice(restaurant, { dishName, price: '9.00' });
    }
    await createPrice(restaurant, {
      dishName: 'Chicken plate',
      price: '9.00',
      source: 'team',
    });

    const items = await listAllItems(
      '/nearby/meals',
      getCenterQuery(city),
      viewer,
    );

    expect(items).toMatchObject([{ meal: { dishName: 'Chicken plate' } }]);
  });

  test('shows a pending restaurant, even one with no coordinates, only to its author', async () => {
    const city = await createCity();
    const author = await createUser();
    await createPricedRestaurant(city, '5.00', {
      status: 'pending',
      createdBy: author.id,
      lat: null,
      lng: null,
    });
    expect(await listPrices(getCenterQuery(city), author)).toEqual(['5.00']);
    expect(await listPrices(getCenterQuery(city), await createUser())).toEqual(
      [],
    );
  });

  test.each([
    [{ lat: '', lng: '' }, 422],
    [{ lat: 30 }, 422],
    [{ lat: 91, lng: 0 }, 422],
    [{ cursor: 'abc' }, 422],
    [{ radiusMeters: 5001 }, 422],
    [{ sort: 'votes' }, 422],
    [{ cityId: 'nowhere' }, 404],
  ])('rejects %j with %i', async (query, status) => {
    const city = await createCity();
    expect(
      (
        await request()
          .get('/nearby/meals')
          .query({ cityId: city.id, ...query })
      ).status,
    ).toBe(status);
  });
});

test('GET /nearby/restaurants ranks net votes above zero', async () => {
  const city = await createCity();
  await createVotes(await createRestaurant(city), [1]);
  await createVotes(await createPricedRestaurant(city, '5.00'), [1, 1, 1, -1]);
  await createVotes(await createRestaurant(city), [1, -1]);
  expect(
    await listAllItems('/nearby/restaurants', getCenterQuery(city)),
  ).toMatchObject([
    { restaurant: { netVotes: 2 }, meal: { currentPrice: '5.00' } },
    { restaurant: { netVotes: 1 }, meal: null },
  ]);
});

test('GET /nearby/unpriced pages through restaurants with no price, nearest first', async () => {
  const city = await createCity();
  const distances = Array.from({ length: 25 }, (_, index) => index * 100);
  await Promise.all(
    distances.map(meters =>
      createRestaurant(city, getPositionNorthOf(city, meters / 1000)),
    ),
  );
  await createPricedRestaurant(city, '5.00');
  const items = await listAllItems('/nearby/unpriced', getCenterQuery(city));
  expect(items.map(item => item.restaurant.distanceMeters)).toEqual(distances);
});

test("GET /nearby/categories orders the city's categories by their restaurants", async () => {
  const city = await createCity();
  await createRestaurant(city, { category: 'pizza' });
  await createRestaurant(city, {
    category: 'burgers',
    otherCategories: ['pizza'],
  });
  await createRestaurant(city, { category: 'other' });
  const { body } = await request()
    .get('/nearby/categories')
    .query({ cityId: city.id });
  expect(body.items).toEqual(['pizza', 'burgers']);
});

test('GET /nearby/statistics describes all ranking meals, whatever the budget', async () => {
  const city = await createCity();
  const restaurant = await createPricedRestaurant(city, '8.00');
  await createPrice(restaurant, { dishName: 'Torta', price: '15.00' });
  await createPrice(restaurant, { dishName: 'Water', price: '1.00' });
  const { body } = await request()
    .get('/nearby/statistics')
    .query({ ...getCenterQuery(city), maxPrice: '5' });
  expect(body.spread.steps).toEqual(['8.00', '15.00']);
});

describe('GET /nearby', () => {
  test('takes the city of the nearest listed restaurant within 25 km', async () => {
    const city = await createCity();
    await createCity({ name: 'Suburb', ...getPositionNorthOf(city, 20) });
    await createRestaurant(city);
    expect(
      (await request().get('/nearby').query(getPositionNorthOf(city, 20))).body
        .city.name,
    ).toBe('Austin');
  });

  test('takes the nearest city when no restaurant is within 25 km', async () => {
    const city = await createCity();
    await createCity({ name: 'Georgetown', ...getPositionNorthOf(city, 40) });
    await createRestaurant(city);
    expect(
      (await request().get('/nearby').query(getPositionNorthOf(city, 30))).body
        .city.name,
    ).toBe('Georgetown');
  });

  test('sets cityHasPrices when none is within 5 km', async () => {
    const city = await createCity();
    await createPricedRestaurant(city, '5.00');
    const { body } = await request()
      .get('/nearby')
      .query(getPositionNorthOf(city, 10));
    expect(body).toMatchObject({ meals: { items: [] }, cityHasPrices: true });
  });

  test("offers round price steps that suit the city's prices", async () => {
    const city = await createCity({ currency: 'INR' });
    await Promise.all(
      ['35.00', '70.00', '110.00', '180.00', '240.00'].map(price =>
        createPricedRestaurant(city, price),
      ),
    );
    expect(
      (await request().get('/nearby').query({ cityId: city.id })).body
        .priceSteps,
    ).toEqual(['70.00', '120.00', '200.00', '250.00']);
  });

  test('requires cityId or a position', async () => {
    expect((await request().get('/nearby')).body.fieldErrors).toHaveProperty(
      'cityId',
    );
  });
});
