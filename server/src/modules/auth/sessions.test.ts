import type { AddressInfo } from 'node:net';
import { beforeAll, expect, it } from 'vitest';
import { banUser } from '../../commands/ban-user.js';
import { runInTransaction } from '../../database/connection.js';
import { startRealtime } from '../../socket/index.js';
import { useTestApp } from '../../test/app.js';
import { createUser } from '../../test/factories.js';
import { openUserSocket } from '../../test/socket-client.js';

type User = Awaited<ReturnType<typeof createUser>>;

const UNAUTHORIZED_CLOSE_CODE = 4401;

const { request, dependencies, httpServer } = useTestApp();

beforeAll(async () => {
  const realtime = await startRealtime(httpServer, dependencies);
  return () => realtime.stop();
});

it.each([
  ['signing out', (user: User) => request(user).delete('/auth/session')],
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
