import { beforeEach, expect, test } from 'vitest';
import type { City } from '../../models/city.js';
import { useTestApp } from '../../test/app.js';
import {
  createCity,
  createUser,
  createRestaurant,
} from '../../test/factories.js';
import { getDateDaysAgo } from '../../time.js';

const { request } = useTestApp();

let city: City;
let user: Awaited<ReturnType<typeof createUser>>;

beforeEach(async () => {
  city = await createCity();
  user = await createUser();
});

function recommendRestaurant({ id }: { id: string }) {
  return request(user).post('/recommendations').send({ restaurantId: id });
}

async function listFavourites() {
  return (
    await request()
      .get('/nearby/restaurants')
      .query({ cityId: city.id })
      .expect(200)
  ).body.items;
}

async function listRecommendations(cursor?: string) {
  return (
    await request(user).get('/me/recommendations').query({ cursor }).expect(200)
  ).body;
}

test('a recommendation is one up-vote in Local favourites, however often it is sent', async () => {
  const restaurant = await createRestaurant(city);

  await recommendRestaurant(restaurant).expect(201);
  await recommendRestaurant(restaurant).expect(201);

  expect(await listFavourites()).toMatchObject([
    { restaurant: { id: restaurant.id, netVotes: 1 } },
  ]);
});

test('the restaurant response sets isRecommended for the user', async () => {
  const restaurant = await createRestaurant(city);
  await recommendRestaurant(restaurant);

  expect(
    (await request(user).get(`/restaurants/${restaurant.id}`)).body
      .isRecommended,
  ).toBe(true);
  expect(
    (await request().get(`/restaurants/${restaurant.id}`)).body.isRecommended,
  ).toBe(false);
});

test('withdrawing a recommendation removes its vote', async () => {
  const restaurant = await createRestaurant(city);
  await recommendRestaurant(restaurant);

  await request(user).delete(`/recommendations/${restaurant.id}`).expect(204);

  expect(await listFavourites()).toEqual([]);
  expect((await listRecommendations()).items).toEqual([]);
});

test('a recommended pending restaurant is listed once for its author', async () => {
  const restaurant = await createRestaurant(city, {
    status: 'pending',
    createdBy: user.id,
  });

  await recommendRestaurant(restaurant).expect(201);

  expect((await listRecommendations()).items).toMatchObject([
    { isAuthor: true, restaurant: { status: 'pending' } },
  ]);
});

test('a recommended pending restaurant is not in Local favourites', async () => {
  const restaurant = await createRestaurant(city, {
    status: 'pending',
    createdBy: user.id,
  });

  await recommendRestaurant(restaurant).expect(201);

  expect(await listFavourites()).toEqual([]);
});

test('a removed restaurant cannot be recommended', async () => {
  await recommendRestaurant(
    await createRestaurant(city, { status: 'removed' }),
  ).expect(410);
});

test("another user's pending restaurant cannot be recommended", async () => {
  const author = await createUser();

  await recommendRestaurant(
    await createRestaurant(city, { status: 'pending', createdBy: author.id }),
  ).expect(404);
});

test('the author sees how each review ended, newest first', async () => {
  await createRestaurant(city, {
    createdBy: user.id,
    createdAt: getDateDaysAgo(2),
  });
  await createRestaurant(city, {
    createdBy: user.id,
    status: 'removed',
    removalReason: 'chain',
  });

  expect((await listRecommendations()).items).toMatchObject([
    { restaurant: { status: 'removed' }, removalReason: 'chain' },
    { restaurant: { status: 'active' }, removalReason: null },
  ]);
});

test('paging visits each restaurant once, also when their times are equal', async () => {
  const createdAt = new Date();
  await Promise.all(
    Array.from({ length: 25 }, () =>
      createRestaurant(city, { createdBy: user.id, createdAt }),
    ),
  );

  const firstPage = await listRecommendations();
  const secondPage = await listRecommendations(firstPage.nextCursor);

  const ids = [...firstPage.items, ...secondPage.items].map(
    item => item.restaurant.id,
  );
  expect(new Set(ids).size).toBe(25);
  expect(secondPage).toMatchObject({ items: { length: 5 }, nextCursor: null });
});
