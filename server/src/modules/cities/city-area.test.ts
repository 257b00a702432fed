import { beforeEach, describe, expect, test } from 'vitest';
import type { City } from '../../models/city.js';
import { useTestApp } from '../../test/app.js';
import {
  createCity,
  createPrice,
  createRestaurant,
} from '../../test/factories.js';
import { createPublishedList } from '../../test/foodlist-factories.js';

const { request } = useTestApp();

let suburb: City;
beforeEach(async () => {
  const austin = await createCity();
  suburb = await createCity({ lat: austin.lat + 0.1, population: 18_000 });
  const restaurant = await createRestaurant(austin, {
    name: 'Cocina Chelo',
    lat: suburb.lat + 0.01,
  });
  await createPrice(restaurant);
  await createPrice(await createRestaurant(austin, { name: 'Downtown Diner' }));
  await createPublishedList(austin, [restaurant]);
});

async function get(path: string, query = {}) {
  const response = await request()
    .get(path)
    .query({ cityId: suburb.id, ...query });
  return response.body;
}

describe('a picked suburb', () => {
  const expectedItems = [
    { restaurant: { name: 'Cocina Chelo', distanceMeters: null } },
  ];

  test('shows the restaurants around it in Near me, without distances', async () => {
    expect(await get('/nearby')).toMatchObject({
      city: { id: suburb.id },
      meals: { items: expectedItems },
    });
  });

  test('shows them in each page of Cheap eats', async () => {
    expect((await get('/nearby/meals')).items).toMatchObject(expectedItems);
  });

  test("searches the larger city's restaurants", async () => {
    expect((await get('/search', { query: 'chelo' })).restaurants).toHaveLength(
      1,
    );
  });

  test("offers the larger city's restaurants in the picker", async () => {
    expect((await get('/restaurants')).items).toHaveLength(2);
  });

  test("lists the larger city's Foodlists", async () => {
    expect((await get('/foodlists')).items).toHaveLength(1);
  });

  test('shows only its own restaurants once it has any', async () => {
    await createRestaurant(suburb);
    expect((await get('/nearby/meals')).items).toEqual([]);
  });
});
