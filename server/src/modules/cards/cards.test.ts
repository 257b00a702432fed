import { describe, expect, test } from 'vitest';
import { runInTransaction } from '../../database/connection.js';
import { Block } from '../../models/block.js';
import { Photo } from '../../models/photo.js';
import { useTestApp } from '../../test/app.js';
import {
  createCity,
  createPrice,
  createRestaurant,
  createUser,
} from '../../test/factories.js';
import { refreshRestaurantSummaries } from '../summaries/queries.js';

const { request } = useTestApp();

async function getFirstCard(cityId: string, user?: { token: string }) {
  const { body } = await request(user).get('/nearby/meals').query({ cityId });
  return body.items[0];
}

test("a meal's illustration follows the dish, not the category", async () => {
  const city = await createCity();
  await createPrice(await createRestaurant(city), { dishName: 'Cheeseburger' });
  expect((await getFirstCard(city.id)).meal.illustration).toBe('burger');
});

test("a card has the restaurant's position and weekly hours", async () => {
  const city = await createCity();
  const hours = {
    source: 'Mo 10:00-15:00',
    weeklyIntervals: [[600, 900]] as [number, number][],
  };
  await createPrice(await createRestaurant(city, { hours }));
  expect((await getFirstCard(city.id)).restaurant).toMatchObject({
    lat: city.lat,
    lng: city.lng,
    schedule: { timeZone: city.timeZone, weeklyIntervals: [[600, 900]] },
  });
});

describe('after a block', () => {
  async function setUp() {
    const city = await createCity();
    const restaurant = await createRestaurant(city, { name: 'Luz' });
    const [viewer, blocked] = [await createUser(), await createUser()];
    await Block.create({ blockerId: viewer.id, blockedId: blocked.id });
    await createPrice(restaurant);
    return { city, restaurant, viewer, blocked };
  }

  test('the next photo becomes the cover', async () => {
    const { city, restaurant, viewer, blocked } = await setUp();
    const fields = { restaurantId: restaurant.id, status: 'approved' } as const;
    await Photo.create({ ...fields, userId: blocked.id, category: 'food' });
    const photo = await Photo.create({
      ...fields,
      userId: (await createUser()).id,
      category: 'front',
    });
    await runInTransaction(transaction =>
      refreshRestaurantSummaries([restaurant.id], transaction),
    );

    expect(
      (await getFirstCard(city.id, viewer)).restaurant.thumbnailUrl,
    ).toContain(photo.id);
  });

  test("Search's meal count omits a hidden meal", async () => {
    const { city, restaurant, viewer, blocked } = await setUp();
    await createPrice(restaurant, {
      dishName: 'Torta',
      price: '9.00',
      userId: blocked.id,
    });

    const { body } = await request(viewer)
      .get('/search')
      .query({ cityId: city.id, query: 'luz' });

    expect(body.restaurants).toMatchObject([{ mealCount: 1 }]);
  });
});
