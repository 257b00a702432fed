import { spawnSync } from 'node:child_process';
import { expect, test, vi } from 'vitest';
import { runInTransaction } from '../../database/connection.js';
import { lockRestaurants } from '../../modules/restaurant-changes/queries.js';
import { createTestEnvironment } from '../app.js';
import { useTestDatabase, waitForBlockedQueries } from '../database.js';
import { createCity, createRestaurant, createUser } from '../factories.js';
import { startProductionServer } from '../server-process.js';

const databaseUrl = useTestDatabase();
const POLLING = { timeout: 30_000 };

test('SIGTERM shuts the server down gracefully during a request', async () => {
  const restaurant = await createRestaurant(await createCity());
  const { token } = await createUser();
  const server = await startProductionServer(databaseUrl);
  const { response, exitCode } = await runInTransaction(async transaction => {
    await lockRestaurants([restaurant.id], transaction);
    const blockedResponse = fetch(`${server.origin}/price-reports`, {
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
    await waitForBlockedQueries(1);
    const exit = server.stop();
    await vi.waitFor(
      () => expect(fetch(`${server.origin}/health`)).rejects.toThrow(),
      POLLING,
    );
    return { response: blockedResponse, exitCode: exit };
  });
  expect([(await response).status, await exitCode]).toEqual([201, 0]);
});

test('a rejected database login names the address, without its password, and the setting', () => {
  const url = Object.assign(new URL(databaseUrl), {
    username: 'unknown_role',
    password: 'secret',
  });
  const { stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'src/main.ts'],
    { env: createTestEnvironment(url.href), encoding: 'utf8' },
  );
  expect(stderr).toMatch(
    new RegExp(
      `^Cannot connect to PostgreSQL at postgres://unknown_role@${url.hostname}.*DATABASE_URL`,
    ),
  );
});
