import { expect, test } from 'vitest';
import { Block } from '../../models/block.js';
import { useTestApp } from '../../test/app.js';
import {
  createCity,
  createPrice,
  createRestaurant,
  createUser,
} from '../../test/factories.js';

const { request } = useTestApp();

async function setUp() {
  const city = await createCity();
  const [viewer, spotter] = [await createUser(), await createUser()];
  async function listDishNames() {
    const { body } = await request(viewer)
      .get('/nearby/unverified')
      .query({ cityId: city.id, lat: city.lat, lng: city.lng })
      .expect(200);
    return body.items.map(
      (item: { meal: { dishName: string } }) => item.meal.dishName,
    );
  }
  return {
    city,
    restaurant: await createRestaurant(city),
    viewer,
    spotter,
    listDishNames,
  };
}

test("lists other users' unverified prices, nearest first", async () => {
  const { city, restaurant, spotter, listDishNames } = await setUp();
  const farRestaurant = await createRestaurant(city, { lat: city.lat + 0.01 });
  await createPrice(farRestaurant, {
    dishName: 'Torta',
    price: '5.00',
    userId: spotter.id,
  });
  await createPrice(restaurant, { dishName: 'Burrito', userId: spotter.id });
  expect(await listDishNames()).toEqual(['Burrito', 'Torta']);
});

test("skips the viewer's own price for the restaurant's next one", async () => {
  const { restaurant, viewer, spotter, listDishNames } = await setUp();
  await createPrice(restaurant, {
    dishName: 'Torta',
    price: '5.00',
    userId: viewer.id,
  });
  await createPrice(restaurant, { dishName: 'Burrito', userId: spotter.id });
  expect(await listDishNames()).toEqual(['Burrito']);
});

test.each(['team', 'website'] as const)(
  'omits a price from the %s',
  async source => {
    const { restaurant, listDishNames } = await setUp();
    await createPrice(restaurant, { source });
    expect(await listDishNames()).toEqual([]);
  },
);

test('omits the price of a user who blocked the viewer, since it would not pair', async () => {
  const { restaurant, viewer, spotter, listDishNames } = await setUp();
  await createPrice(restaurant, { userId: spotter.id });
  await Block.create({ blockerId: spotter.id, blockedId: viewer.id });
  expect(await listDishNames()).toEqual([]);
});

test('requires a session', async () => {
  const { id: cityId } = await createCity();
  await request().get('/nearby/unverified').query({ cityId }).expect(401);
});
