import type { AddressInfo } from 'node:net';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { banUser } from '../../commands/ban-user.js';
import { runInTransaction } from '../../database/connection.js';
import { Session } from '../../models/session.js';
import { startRealtime } from '../../socket/index.js';
import { useTestApp } from '../../test/app.js';
import { setCurrentTime } from '../../test/database.js';
import { createUser } from '../../test/factories.js';
import { openUserSocket } from '../../test/socket-client.js';
import { DAY_MS } from '../../time.js';
import { createSession, deleteExpiredSessions } from './sessions.js';

type User = Awaited<ReturnType<typeof createUser>>;

const UNAUTHORIZED_CLOSE_CODE = 4401;

const { request, dependencies, httpServer } = useTestApp();

beforeAll(async () => {
  const realtime = await startRealtime(httpServer, dependencies);
  return () => realtime.stop();
});

it.each([
  ['signing out', (user: User) => request(user).delete('/auth/session')],
  [
    'signing out everywhere',
    (user: User) => request(user).delete('/auth/sessions'),
  ],
  ['deleting the account', (user: User) => request(user).delete('/me')],
  [
    'a ban',
    (user: User) =>
      runInTransaction(transaction => banUser(user.id, transaction)),
  ],
])("closes the user's socket after %s", async (_name, endSession) => {
  const user = await createUser();
  const { port } = httpServer.address() as AddressInfo;
  const { closeCode } = await openUserSocket(`http://127.0.0.1:${port}`, user);

  await endSession(user);

  expect(await closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
});

async function signInOnNewPhone(user: User) {
  return { token: await createSession(user.id) };
}

function advanceDays(dayCount: number) {
  setCurrentTime(new Date(Date.now() + dayCount * DAY_MS));
}

describe('expiry', () => {
  it('rejects a session that was unused for 90 days', async () => {
    const phone = await signInOnNewPhone(await createUser());

    advanceDays(90);

    await request(phone).get('/me').expect(401);
  });

  it('renews a session that is used', async () => {
    const phone = await signInOnNewPhone(await createUser());
    advanceDays(89);
    await request(phone).get('/me');

    advanceDays(89);

    await request(phone).get('/me').expect(200);
  });

  it('writes nothing for a session that was renewed within a day', async () => {
    const phone = await signInOnNewPhone(await createUser());
    const updateSession = vi.spyOn(Session, 'update');

    advanceDays(0.9);
    await request(phone).get('/me').expect(200);

    expect(updateSession).not.toHaveBeenCalled();
  });

  it('deletes only the expired sessions', async () => {
    await signInOnNewPhone(await createUser());
    advanceDays(90);

    await deleteExpiredSessions();

    expect(await Session.count()).toBe(1);
  });
});

describe('signing out everywhere', () => {
  it("revokes the user's other tokens", async () => {
    const user = await createUser();
    const otherPhone = await signInOnNewPhone(user);

    await request(user).delete('/auth/sessions').expect(204);

    await request(otherPhone).get('/me').expect(401);
  });

  it("keeps other users' tokens", async () => {
    const [user, otherUser] = [await createUser(), await createUser()];

    await request(user).delete('/auth/sessions').expect(204);

    await request(otherUser).get('/me').expect(200);
  });
});
