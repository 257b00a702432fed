import type { AddressInfo } from 'node:net';
import { beforeAll, expect, it } from 'vitest';
import { banUser } from '../../commands/ban-user.js';
import { runInTransaction } from '../../database/connection.js';
import { startRealtime } from '../../socket/index.js';
import { useTestApp } from '../../test/app.js';
import { createMember } from '../../test/factories.js';
import { openMemberSocket } from '../../test/socket-client.js';

type Member = Awaited<ReturnType<typeof createMember>>;

const UNAUTHORIZED_CLOSE_CODE = 4401;

const { request, dependencies, httpServer } = useTestApp();

beforeAll(async () => {
  const realtime = await startRealtime(httpServer, dependencies);
  return () => realtime.stop();
});

it.each([
  ['signing out', (member: Member) => request(member).delete('/auth/session')],
  ['deleting the account', (member: Member) => request(member).delete('/me')],
  [
    'a ban',
    (member: Member) =>
      runInTransaction(transaction => banUser(member.id, transaction)),
  ],
])("closes the member's socket after %s", async (_name, endSession) => {
  const member = await createMember();
  const { port } = httpServer.address() as AddressInfo;
  const { closeCode } = await openMemberSocket(
    `http://127.0.0.1:${port}`,
    member,
  );

  await endSession(member);

  expect(await closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
});
