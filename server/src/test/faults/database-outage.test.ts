import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import sql from 'sql-template-tag';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { runInTransaction } from '../../database/connection.js';
import { enqueueJob } from '../../database/enqueue-job.js';
import { executeStatement } from '../../database/query.js';
import { publishEvent } from '../../modules/realtime/events.js';
import { getDateDaysAgo } from '../../time.js';
import { startDatabaseProxy } from '../database-proxy.js';
import { useTestDatabase, waitForBlockedQueries } from '../database.js';
import {
  createCity,
  createPrice,
  createRestaurant,
  createUser,
} from '../factories.js';
import { startProductionServer } from '../server-process.js';

const databaseUrl = useTestDatabase();
const POLLING = { timeout: 45_000, interval: 200 };

async function startServerBehindProxy() {
  const proxy = await startDatabaseProxy(databaseUrl);
  const server = await startProductionServer(proxy.url, {
    LOG_LEVEL: 'silent',
  });
  const getHealthStatus = async () =>
    (await fetch(`${server.origin}/health`)).status;
  async function causeOutage() {
    proxy.startOutage();
    await expect.poll(getHealthStatus, POLLING).toBe(503);
    await proxy.endOutage();
  }
  return { proxy, server, getHealthStatus, causeOutage };
}

test('queries and mutations in progress at an outage get a 503, never a 500', async () => {
  const city = await createCity();
  const restaurant = await createRestaurant(city);
  const { token } = await createUser();
  const { proxy, server } = await startServerBehindProxy();
  const requests = Array.from({ length: 100 }, () => [
    fetch(`${server.origin}/nearby?cityId=${city.id}`),
    fetch(`${server.origin}/price-reports`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify({
        clientId: randomUUID(),
        restaurantId: restaurant.id,
        dishName: 'Tacos',
        price: '5',
      }),
    }),
  ]);
  await Promise.race(requests.map(([, write]) => write));
  proxy.startOutage();
  const responses = await Promise.all(requests.flat());
  expect(
    new Set(
      responses
        .filter(response => !response.ok)
        .map(response => response.status),
    ),
  ).toEqual(new Set([503]));
});

test('the API recovers with no restart', async () => {
  const { causeOutage, getHealthStatus } = await startServerBehindProxy();
  await causeOutage();
  await expect.poll(getHealthStatus, POLLING).toBe(200);
});

async function expectJobToRun() {
  const { meal } = await createPrice(
    await createRestaurant(await createCity()),
    { source: 'team', observedAt: getDateDaysAgo(200) },
  );
  await meal.update({ label: 'verified' });
  await enqueueJob('expire_verified_prices', {});
  await expect
    .poll(async () => (await meal.reload()).label, POLLING)
    .toBe('needs_check');
}

test('jobs recover with no restart', async () => {
  const { causeOutage } = await startServerBehindProxy();
  await expectJobToRun();
  await causeOutage();
  await expectJobToRun();
});

test('jobs recover from an outage during the start of their runner', async () => {
  await runInTransaction(async transaction => {
    // Locking the view locks its tables, which blocks the first query of a runner.
    await executeStatement(sql`LOCK TABLE graphile_worker.jobs`, transaction);
    const { causeOutage } = await startServerBehindProxy();
    await waitForBlockedQueries(1);
    await causeOutage();
  });
  await expectJobToRun();
});

test('an open socket receives events again with no restart', async () => {
  const { token } = await createUser();
  const { server, causeOutage } = await startServerBehindProxy();
  const socket = new WebSocket(`ws://127.0.0.1:${server.port}/realtime`);
  onTestFinished(() => socket.terminate());
  const eventTypes: string[] = [];
  socket.on('message', (data: Buffer) =>
    eventTypes.push(JSON.parse(data.toString()).type),
  );
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'authenticate', token }));
  await expect.poll(() => eventTypes, POLLING).toContain('ready');
  await causeOutage();
  await expect.poll(() => eventTypes, POLLING).toContain('resync');
  await publishEvent(
    {},
    { type: 'list_changed', listId: randomUUID(), cityId: 'austin' },
  );
  await expect.poll(() => eventTypes, POLLING).toContain('list_changed');
});
