import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { ListItem } from '../../models/list-item.js';
import { PriceReport } from '../../models/price-report.js';
import { Vote } from '../../models/vote.js';
import { expectDerivedDataToMatchSources } from '../consistency.js';
import { useTestDatabase } from '../database.js';
import { createUser } from '../factories.js';
import { createListedRestaurants } from '../foodlist-factories.js';
import { startProductionServer } from '../server-process.js';

const databaseUrl = useTestDatabase();
const TIMEOUT_MS = 240_000;

function sendUntilStored(
  url: string,
  method: string,
  token: string,
  fields: object,
) {
  const body = JSON.stringify({ clientId: randomUUID(), ...fields });
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
  };
  return vi.waitFor(
    async () => {
      const response = await fetch(url, { method, headers, body });
      expect(response.ok, await response.text()).toBe(true);
    },
    { timeout: TIMEOUT_MS, interval: 1_000 },
  );
}

test(
  '1,000 concurrent price reports and votes are each stored once when the server is killed among them',
  { timeout: TIMEOUT_MS },
  async () => {
    const { list, restaurants } = await createListedRestaurants(10);
    const users = await Promise.all(
      Array.from({ length: 50 }, () => createUser()),
    );
    const server = await startProductionServer(databaseUrl);
    const requests = users.flatMap(({ token }, userIndex) =>
      restaurants.flatMap(({ id }) => [
        sendUntilStored(`${server.origin}/price-reports`, 'POST', token, {
          restaurantId: id,
          dishName: `Dish ${userIndex % 7}`,
          price: String(5 + (userIndex % 3)),
        }),
        sendUntilStored(
          `${server.origin}/foodlists/${list.id}/items/${id}/vote`,
          'PUT',
          token,
          { value: 1 },
        ),
      ]),
    );

    await Promise.race(requests);
    await server.stop('SIGKILL');
    const storedCountAtKill =
      (await PriceReport.count()) + (await Vote.count());
    await startProductionServer(databaseUrl, {
      PORT: String(server.port),
      LOG_LEVEL: 'silent',
    });
    await Promise.all(requests);

    expect(storedCountAtKill).toBeLessThan(1000);
    expect([
      await PriceReport.count(),
      await Vote.count(),
      await ListItem.sum('upvoteCount'),
    ]).toEqual([500, 500, 500]);
    await expectDerivedDataToMatchSources();
  },
);
