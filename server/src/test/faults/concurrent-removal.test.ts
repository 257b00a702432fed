import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { deleteAccount } from '../../commands/delete-account.js';
import { mergeRestaurants } from '../../commands/merge-restaurants.js';
import { runInTransaction } from '../../database/connection.js';
import { Meal } from '../../models/meal.js';
import { Restaurant } from '../../models/restaurant.js';
import { lockRestaurants } from '../../modules/restaurant-changes/queries.js';
import { waitForBlockedQueries } from '../database.js';
import { createCity, createRestaurant, createUser } from '../factories.js';
import { createPublishedList } from '../foodlist-factories.js';
import { usePhotoApp } from '../photo-app.js';

const { request, mediaStorage, uploadPhoto } = usePhotoApp();

type Scenario = Awaited<ReturnType<typeof createScenario>>;

async function createScenario() {
  const city = await createCity();
  const restaurant = await createRestaurant(city);
  return {
    city,
    restaurant,
    list: await createPublishedList(city, [restaurant]),
    user: await createUser(),
    otherUser: await createUser(),
  };
}

function addPrice({ user, restaurant }: Scenario) {
  return request(user).post('/price-reports').send({
    clientId: randomUUID(),
    restaurantId: restaurant.id,
    dishName: 'Tacos',
    price: '5',
  });
}

test.each<[string, (scenario: Scenario) => PromiseLike<{ status: number }>]>([
  ['adding a price', addPrice],
  [
    'uploading a photo',
    ({ user, restaurant }) => uploadPhoto(user, restaurant),
  ],
  [
    'following a list',
    ({ user, list }) => request(user).put(`/foodlists/${list.id}/follow`),
  ],
  [
    'following a user',
    ({ user, otherUser }) => request(user).put(`/users/${otherUser.id}/follow`),
  ],
  [
    'blocking a user',
    ({ user, otherUser }) => request(user).put(`/users/${otherUser.id}/block`),
  ],
  [
    'editing the profile',
    ({ user }) => request(user).patch('/me').send({ mapsApp: 'apple' }),
  ],
])(
  '%s while the account is being deleted responds with 401',
  async (_, sendRequest) => {
    const scenario = await createScenario();

    const { status } = await runInTransaction(async transaction => {
      await deleteAccount(scenario.user.id, mediaStorage, transaction);
      const pendingStatus = sendRequest(scenario).then(
        response => response.status,
      );
      await waitForBlockedQueries(1);
      return { status: pendingStatus };
    });

    expect(await status).toBe(401);
  },
);

test('a mutation to a merged restaurant holds no lock on it while it waits for the survivor', async () => {
  const scenario = await createScenario();
  const survivor = await createRestaurant(scenario.city);
  await runInTransaction(transaction =>
    mergeRestaurants(scenario.restaurant.id, survivor.id, transaction),
  );

  const { status, unlockedDuplicate } = await runInTransaction(
    async transaction => {
      await lockRestaurants([survivor.id], transaction);
      const pendingStatus = addPrice(scenario).then(
        response => response.status,
      );
      await waitForBlockedQueries(1);
      return {
        status: pendingStatus,
        unlockedDuplicate: await Restaurant.findByPk(scenario.restaurant.id, {
          lock: true,
          skipLocked: true,
          transaction,
        }),
      };
    },
  );

  expect(unlockedDuplicate).not.toBeNull();
  expect(await status).toBe(201);
});

test('a mutation that waits through two merges reaches the last survivor', async () => {
  const scenario = await createScenario();
  const firstSurvivor = await createRestaurant(scenario.city);
  const lastSurvivor = await createRestaurant(scenario.city);

  const { status } = await runInTransaction(async transaction => {
    await mergeRestaurants(
      scenario.restaurant.id,
      firstSurvivor.id,
      transaction,
    );
    const pendingStatus = addPrice(scenario).then(response => response.status);
    await waitForBlockedQueries(1);
    await mergeRestaurants(firstSurvivor.id, lastSurvivor.id, transaction);
    return { status: pendingStatus };
  });

  expect(await status).toBe(201);
  expect(await Meal.findAll()).toMatchObject([
    { restaurantId: lastSurvivor.id },
  ]);
});
