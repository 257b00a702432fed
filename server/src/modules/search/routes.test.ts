import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { runInTransaction } from '../../database/connection.js';
import { Block } from '../../models/block.js';
import type { City } from '../../models/city.js';
import { ListItem } from '../../models/list-item.js';
import {
  createCity,
  createPrice,
  createRestaurant,
  createUser,
} from '../../test/factories.js';
import {
  createCityWithDishes,
  createList,
  useSearchApp,
} from '../../test/search-app.js';
import { markMealsNotServed } from '../prices/team-corrections.js';

const { request, fetchResults, fetchRestaurantNames, fetchDishNames } =
  useSearchApp();

test('groups the matches as restaurants, dishes and lists', async () => {
  const city = await createCity();
  const restaurant = await createRestaurant(city, { name: 'Phở Bà Năm' });
  await createPrice(restaurant, { dishName: 'Beef phở', price: '9.00' });
  const list = await createList(city);
  await ListItem.create({
    listId: list.id,
    restaurantId: restaurant.id,
    position: 1,
  });

  expect(await fetchResults(city, 'pho')).toMatchObject({
    restaurants: [{ id: restaurant.id, name: 'Phở Bà Năm', mealCount: 1 }],
    dishes: [
      {
        restaurant: { id: restaurant.id },
        meal: {
          dishName: 'Beef phở',
          currentPrice: '9.00',
          label: 'from_restaurant',
        },
      },
    ],
    lists: [
      { id: list.id, title: 'Where do you get phở?', restaurantCount: 1 },
    ],
  });
});

describe('a whole group', () => {
  async function fetchAllItems(group: string, query: object) {
    const items = [];
    let cursor: string | undefined;
    do {
      const { body } = await request()
        .get(`/search/${group}`)
        .query({ ...query, cursor })
        .expect(200);
      items.push(...body.items);
      cursor = body.nextCursor ?? undefined;
    } while (cursor);
    return items;
  }

  async function createMexicanRestaurants(city: City, restaurantCount: number) {
    const ids = [];
    for (let index = 0; index < restaurantCount; index += 1) {
      const restaurant = await createRestaurant(city, {
        category: 'mexican',
        lat: city.lat + index / 1000,
        lng: city.lng,
      });
      ids.push(restaurant.id);
    }
    return ids;
  }

  test('has each restaurant once', async () => {
    const city = await createCity();
    const ids = await createMexicanRestaurants(city, 125);

    const items = await fetchAllItems('restaurants', {
      cityId: city.id,
      query: 'mexcan',
    });

    expect(items.map(item => item.id).sort()).toEqual(ids.sort());
  });

  test('has the restaurants nearest first', async () => {
    const city = await createCity();
    const ids = await createMexicanRestaurants(city, 25);

    const items = await fetchAllItems('restaurants', {
      cityId: city.id,
      query: 'mexican',
      lat: city.lat,
      lng: city.lng,
    });

    expect(items.map(item => item.id)).toEqual(ids);
  });

  test('has the dishes cheapest first', async () => {
    const dishNames = Array.from(
      { length: 45 },
      (_, index) =>
        `${['Burger', 'Cheeseburger', 'Burger hamburger'][index % 3]} ${index}`,
    );
    const { city } = await createCityWithDishes(
      Object.fromEntries(
        dishNames.map((name, index) => [name, (10 + index / 10).toFixed(2)]),
      ),
    );

    const items = await fetchAllItems('dishes', {
      cityId: city.id,
      query: 'burger',
    });

    expect(items.map(item => item.meal.dishName)).toEqual(dishNames);
  });

  test('has every list', async () => {
    const city = await createCity();
    await Promise.all(Array.from({ length: 21 }, () => createList(city)));

    expect(
      await fetchAllItems('lists', { cityId: city.id, query: 'wher pho' }),
    ).toHaveLength(21);
  });
});

describe('ranking', () => {
  test('a match by street follows a match by name', async () => {
    const city = await createCity();
    await createPrice(
      await createRestaurant(city, {
        name: 'Heron',
        address: '1 Baxter Avenue',
      }),
    );
    await createRestaurant(city, { name: 'Baxter Deli' });

    expect(await fetchRestaurantNames(city, 'baxter')).toEqual([
      'Baxter Deli',
      'Heron',
    ]);
  });

  test('dishes come cheapest first', async () => {
    const { city } = await createCityWithDishes({
      'Fish taco': '10',
      'Two tacos': '4.50',
      'Taco plate': '9',
    });

    expect(await fetchDishNames(city, 'taco')).toEqual([
      'Two tacos',
      'Taco plate',
      'Fish taco',
    ]);
  });

  test('drinks and sides follow meals', async () => {
    const { city, restaurant } = await createCityWithDishes({
      'Mango curry': '9',
    });
    await createPrice(restaurant, {
      dishName: 'Mango lassi',
      price: '3',
      isSideOrDrink: true,
    });

    expect(await fetchDishNames(city, 'mango')).toEqual([
      'Mango curry',
      'Mango lassi',
    ]);
  });

  test('a whole word ranks above a cheaper dish that only starts with it', async () => {
    const { city } = await createCityWithDishes({
      'Phoenix roll': '5',
      'Beef pho': '9',
    });

    expect(await fetchDishNames(city, 'pho')).toEqual([
      'Beef pho',
      'Phoenix roll',
    ]);
  });

  test('the exact name comes first, then restaurants with prices', async () => {
    const city = await createCity();
    await createRestaurant(city, { name: 'Saigon Deli' });
    await createPrice(await createRestaurant(city, { name: 'Saigon Corner' }));
    await createRestaurant(city, { name: 'Saigon' });

    expect(await fetchRestaurantNames(city, 'saigon')).toEqual([
      'Saigon',
      'Saigon Corner',
      'Saigon Deli',
    ]);
  });

  test("a category's restaurants follow those named after it", async () => {
    const city = await createCity();
    await createRestaurant(city, {
      name: 'Olive & Thyme',
      category: 'middle_eastern',
    });
    await createRestaurant(city, {
      name: 'Middle Eastern Grill',
      category: 'middle_eastern',
    });
    await createRestaurant(city, { name: 'Nonna Pia', category: 'pizza' });

    expect(await fetchRestaurantNames(city, 'Middle Eastern')).toEqual([
      'Middle Eastern Grill',
      'Olive & Thyme',
    ]);
  });
});

describe('visibility', () => {
  test('another city is not searched', async () => {
    await createCityWithDishes({ 'Migas plate': '7' });

    expect(await fetchDishNames(await createCity(), 'migas')).toEqual([]);
  });

  test('a dish that is no longer served is left out', async () => {
    const { city, restaurant } = await createCityWithDishes({});
    const { meal } = await createPrice(restaurant, { dishName: 'Migas plate' });

    await runInTransaction(transaction =>
      markMealsNotServed([meal.id], transaction),
    );

    expect(await fetchDishNames(city, 'migas')).toEqual([]);
  });

  test("a removed restaurant's dishes are left out", async () => {
    const { city, restaurant } = await createCityWithDishes({
      'Migas plate': '7',
    });

    await restaurant.update({ status: 'removed' });

    expect(await fetchDishNames(city, 'migas')).toEqual([]);
  });

  test('a pending restaurant and its dishes show to its author only', async () => {
    const [city, author, other] = await Promise.all([
      createCity(),
      createUser(),
      createUser(),
    ]);
    const restaurant = await createRestaurant(city, {
      name: 'Migas House',
      status: 'pending',
      createdBy: author.id,
    });
    await createPrice(restaurant, {
      dishName: 'Migas plate',
      userId: author.id,
    });

    const noResults = { restaurants: [], dishes: [], lists: [] };
    expect(await fetchResults(city, 'migas', author)).toMatchObject({
      restaurants: [{ status: 'pending' }],
      dishes: [{}],
    });
    expect(await fetchResults(city, 'migas', other)).toEqual(noResults);
    expect(await fetchResults(city, 'migas')).toEqual(noResults);
  });

  test("a blocked user's dish is hidden until someone else confirms it", async () => {
    const [city, viewer, blocked, other] = await Promise.all([
      createCity(),
      createUser(),
      createUser(),
      createUser(),
    ]);
    const restaurant = await createRestaurant(city);
    await Block.create({ blockerId: viewer.id, blockedId: blocked.id });

    await createPrice(restaurant, {
      dishName: 'Migas plate',
      userId: blocked.id,
    });
    expect(await fetchDishNames(city, 'migas', viewer)).toEqual([]);

    await createPrice(restaurant, {
      dishName: 'Migas plate',
      userId: other.id,
    });
    expect(await fetchDishNames(city, 'migas', viewer)).toEqual([
      'Migas plate',
    ]);
  });

  test("a blocked user's list is hidden", async () => {
    const [city, viewer, blocked] = await Promise.all([
      createCity(),
      createUser(),
      createUser(),
    ]);
    await Block.create({ blockerId: viewer.id, blockedId: blocked.id });
    await createList(city, { ownerId: blocked.id });

    expect((await fetchResults(city, 'pho', viewer)).lists).toEqual([]);
  });

  test('a list shows once it is published', async () => {
    const city = await createCity();
    const list = await createList(city, { publishedAt: null });
    expect((await fetchResults(city, 'pho')).lists).toEqual([]);

    await list.update({ publishedAt: new Date() });
    expect((await fetchResults(city, 'pho')).lists).toHaveLength(1);
  });
});

describe('input', () => {
  test('an unknown city is a 404', async () => {
    await request()
      .get('/search')
      .query({ cityId: 'missing', query: 'pho' })
      .expect(404);
  });

  test('a query of over 100 characters is a 422', async () => {
    const city = await createCity();

    await request()
      .get('/search')
      .query({ cityId: city.id, query: 'a'.repeat(101) })
      .expect(422);
  });

  test('any printable query succeeds', async () => {
    const { city } = await createCityWithDishes({ 'Migas plate': '7' });

    await fc.assert(
      fc.asyncProperty(
        fc.string({ unit: 'grapheme', maxLength: 12 }),
        async query => {
          expect(await fetchResults(city, query)).toHaveProperty('dishes');
        },
      ),
      { seed: 5, numRuns: 50 },
    );
  });
});
