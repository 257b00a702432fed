import { describe, expect, it } from 'vitest';
import { Session } from '../models/session.js';
import { followFoodlist } from '../modules/foodlists/follow-queries.js';
import { startDatabaseProxy } from '../test/database-proxy.js';
import { useTestDatabase } from '../test/database.js';
import { createUser } from '../test/factories.js';
import {
  createListedRestaurant,
  createVotes,
} from '../test/foodlist-factories.js';
import { startProductionServer } from '../test/server-process.js';
import { openUserSocket } from '../test/socket-client.js';

const databaseUrl = useTestDatabase();

/** A follower is connected to one process. `removeItem` casts the fifth down-vote through the other. */
async function setUpTwoProcesses() {
  const { item } = await createListedRestaurant();
  await createVotes(item, { count: 4, value: -1 });
  const follower = await createUser({
    quietStart: '00:00',
    quietEnd: '00:00',
  });
  await followFoodlist(follower.id, item.listId);
  const proxy = await startDatabaseProxy(databaseUrl);
  const [socketServer, voteServer] = await Promise.all([
    startProductionServer(proxy.url),
    startProductionServer(databaseUrl),
  ]);

  async function removeItem() {
    const response = await fetch(
      `${voteServer.origin}/foodlists/${item.listId}/items/${item.restaurantId}/vote`,
      {
        method: 'PUT',
        headers: {
          authorization: `Bearer ${(await createUser()).token}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify({ clientId: 'fifth', value: -1 }),
      },
    );
    expect(await response.json()).toMatchObject({ isRemoved: true });
  }
  const client = await openUserSocket(socketServer.origin, follower);
  return {
    listId: item.listId,
    origin: socketServer.origin,
    proxy,
    client,
    removeItem,
  };
}

describe('two server processes', { timeout: 120_000 }, () => {
  it('relay a change through one to a client of the other', async () => {
    const { listId, client, removeItem } = await setUpTwoProcesses();

    await removeItem();

    expect(await client.waitForMessage('list_changed')).toMatchObject({
      listId,
    });
    expect(await client.waitForMessage('notification')).toMatchObject({
      notification: { listId },
    });
  });

  it('relay a change to the same socket after the database connection was dropped', async () => {
    const { listId, proxy, client, removeItem } = await setUpTwoProcesses();
    proxy.startOutage();
    await proxy.endOutage();
    await client.waitForMessage('resync');

    await removeItem();

    expect(await client.waitForMessage('list_changed')).toMatchObject({
      listId,
    });
  });

  it('recover the notifications and sign-outs of an outage', async () => {
    const { listId, origin, proxy, client, removeItem } =
      await setUpTwoProcesses();
    const otherUser = await createUser();
    const otherClient = await openUserSocket(origin, otherUser);
    proxy.startOutage();
    await removeItem();
    await Session.destroy({ where: { userId: otherUser.id } });

    await proxy.endOutage();

    expect(await client.waitForMessage('notification')).toMatchObject({
      notification: { listId },
    });
    expect(await otherClient.closeCode).toBe(4401);
  });
});
