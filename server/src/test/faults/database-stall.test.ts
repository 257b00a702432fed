import { expect, test } from 'vitest';
import { runInTransaction } from '../../database/connection.js';
import { lockRestaurants } from '../../modules/restaurant-changes/queries.js';
import { startDatabaseProxy } from '../database-proxy.js';
import { useTestDatabase } from '../database.js';
import { createCity, createRestaurant, createUser } from '../factories.js';
import { startProductionServer } from '../server-process.js';

const databaseUrl = useTestDatabase();

async function startScenario() {
  const restaurant = await createRestaurant(await createCity());
  const { token } = await createUser();
  const proxy = await startDatabaseProxy(databaseUrl);
  const server = await startProductionServer(proxy.url, {
    LOG_LEVEL: 'silent',
  });
  const getHealthStatus = async () =>
    (await fetch(`${server.origin}/health`)).status;
  const addPrice = () =>
    fetch(`${server.origin}/price-reports`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify({
        clientId: 'first',
        restaurantId: restaurant.id,
        dishName: 'Tacos',
        price: '5',
      }),
    });
  return { restaurant, proxy, getHealthStatus, addPrice };
}

test('queries and mutations get a 503 while PostgreSQL does not respond', async () => {
  const { proxy, getHealthStatus, addPrice } = await startScenario();
  proxy.setStalled(true);

  const statuses = await Promise.all(
    Array.from({ length: 20 }, () => [
      getHealthStatus(),
      addPrice().then(response => response.status),
    ]).flat(),
  );

  expect(new Set(statuses)).toEqual(new Set([503]));
});

test('the API recovers from a stall with no restart', async () => {
  const { proxy, getHealthStatus } = await startScenario();
  proxy.setStalled(true);
  expect(await getHealthStatus()).toBe(503);

  proxy.setStalled(false);

  await expect.poll(getHealthStatus, { timeout: 30_000 }).toBe(200);
});

test('a mutation gets a 503 when its row lock is not released', async () => {
  const { restaurant, addPrice } = await startScenario();

  const response = await runInTransaction(async transaction => {
    await lockRestaurants([restaurant.id], transaction);
    return addPrice();
  });

  expect(response.status).toBe(503);
});
