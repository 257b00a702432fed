import type { AddressInfo } from 'node:net';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { Notification } from '../models/notification.js';
import { Session } from '../models/session.js';
import { createSession } from '../modules/auth/sessions.js';
import { publishEvent } from '../modules/realtime/events.js';
import { useTestApp } from '../test/app.js';
import { runDueJobs } from '../test/due-jobs.js';
import { createUser } from '../test/factories.js';
import { unpublishFoodlist } from '../test/foodlist-edits.js';
import {
  createListedRestaurant,
  createVotes,
} from '../test/foodlist-factories.js';
import { openUserSocket, openSocket } from '../test/socket-client.js';
import { HEARTBEAT_INTERVAL_MS, startRealtime } from './index.js';

const { dependencies, httpServer, request } = useTestApp();
const NO_QUIET_HOURS = { quietStart: '00:00', quietEnd: '00:00' };
let realtime: Awaited<ReturnType<typeof startRealtime>>;
let url: string;

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  realtime = await startRealtime(httpServer, dependencies);
  url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
});
afterEach(() => realtime.stop());

async function triggerUpvotes(author: { id: string }, count: number) {
  const { item } = await createListedRestaurant({
    restaurantFields: { createdBy: author.id },
  });
  await createVotes(item, { count, value: 1 });
  await runDueJobs(dependencies);
  return item;
}

/** Events arrive in order, so every earlier event has arrived once this one has. */
async function waitForEarlierEvents(
  client: Awaited<ReturnType<typeof openSocket>>,
) {
  await publishEvent({}, { type: 'resync' });
  await client.waitForMessage('resync');
}

describe('authentication', () => {
  it('closes with 4401 for an unknown token', async () => {
    const client = await openSocket(url);

    client.sendMessage({ type: 'authenticate', token: 'unknown' });

    expect(await client.closeCode).toBe(4401);
  });

  it.each([
    ['text that is not JSON', 'hello', 1008],
    [
      'an acknowledgement before authentication',
      '{"type":"acknowledge","notificationId":"1"}',
      1008,
    ],
    ['a message over 1 KB', 'x'.repeat(2000), 1009],
  ])('closes for %s', async (_title, message, expectedCode) => {
    const client = await openSocket(url);

    client.socket.send(message);

    expect(await client.closeCode).toBe(expectedCode);
  });

  it('sends no event to a socket that has not authenticated', async () => {
    const guestClient = await openSocket(url);
    const userClient = await openUserSocket(url, await createUser());

    await waitForEarlierEvents(userClient);

    expect(guestClient.getMessages('resync')).toEqual([]);
  });

  it("closes only the signed-out session's socket", async () => {
    const user = await createUser();
    const client = await openUserSocket(url, user);
    const otherClient = await openUserSocket(url, {
      token: await createSession(user.id),
    });

    await request(user).delete('/auth/session').expect(204);

    expect(await client.closeCode).toBe(4401);
    await waitForEarlierEvents(otherClient);
  });

  it('closes the socket when the account is deleted', async () => {
    const user = await createUser();
    const client = await openUserSocket(url, user);

    await request(user).delete('/me').expect(204);

    expect(await client.closeCode).toBe(4401);
  });
});

describe('heartbeat', () => {
  it('is sent as a message', async () => {
    const client = await openUserSocket(url, await createUser());

    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    expect(await client.waitForMessage('heartbeat')).toEqual({
      type: 'heartbeat',
    });
  });

  it('terminates a client that does not respond', async () => {
    const client = await openUserSocket(url, await createUser(), {
      autoPong: false,
    });

    vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);

    expect(await client.closeCode).toBe(1006);
  });

  it('closes a socket whose session no longer exists', async () => {
    const client = await openUserSocket(url, await createUser());
    await Session.destroy({ where: {} });

    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    expect(await client.closeCode).toBe(4401);
  });
});

describe('events', () => {
  it('about an unpublished list reach every user', async () => {
    const { list, city } = await createListedRestaurant();
    const client = await openUserSocket(url, await createUser());

    await unpublishFoodlist(list.id);

    expect(await client.waitForMessage('list_changed')).toEqual({
      type: 'list_changed',
      listId: list.id,
      cityId: city.id,
    });
  });

  it('are not capped, unlike notifications', async () => {
    const author = await createUser(NO_QUIET_HOURS);
    const client = await openUserSocket(url, author);

    await triggerUpvotes(author, 5);

    await waitForEarlierEvents(client);
    expect(client.getMessages('upvote')).toHaveLength(5);
    expect(client.getMessages('notification')).toHaveLength(3);
  });

  it('about an up-vote reach no other user', async () => {
    const client = await openUserSocket(url, await createUser());

    await triggerUpvotes(await createUser(NO_QUIET_HOURS), 1);

    await waitForEarlierEvents(client);
    expect([
      ...client.getMessages('upvote'),
      ...client.getMessages('notification'),
    ]).toEqual([]);
  });
});

describe('notifications', () => {
  it('that were missed arrive on the next connection', async () => {
    const author = await createUser(NO_QUIET_HOURS);
    const { restaurantId } = await triggerUpvotes(author, 1);

    const client = await openUserSocket(url, author);

    expect(
      (await client.waitForMessage('notification')).notification,
    ).toMatchObject({
      type: 'upvote',
      restaurantId,
      restaurantName: 'Taquería Doña Luz',
    });
  });

  it('are marked as received when the client acknowledges them', async () => {
    const author = await createUser(NO_QUIET_HOURS);
    await triggerUpvotes(author, 1);
    const client = await openUserSocket(url, author);
    const { notification } = await client.waitForMessage('notification');

    client.sendMessage({
      type: 'acknowledge',
      notificationId: notification!.id,
    });

    await expect
      .poll(async () => (await Notification.findOne())!.receivedAt, {
        timeout: 15_000,
      })
      .not.toBeNull();
  });
});
