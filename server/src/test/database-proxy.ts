import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline, Transform } from 'node:stream';
import { onTestFinished } from 'vitest';

/** A loopback proxy to the test database, through which a test can cause and end an outage. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isStalled = false;
  const server = createServer(socket => {
    sockets.add(socket);
    pipeline(
      socket,
      new Transform({
        transform: (chunk, _encoding, callback) =>
          callback(null, isStalled ? undefined : chunk),
      }),
      connect(Number(target.port || 5432), target.hostname),
      socket,
      () => sockets.delete(socket),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${port}`;

  function startOutage() {
    server.close();
    sockets.forEach(socket => socket.destroy());
  }
  onTestFinished(startOutage);
  return {
    url: url.href,
    startOutage,
    /** While stalled, connections stay open and what clients send is dropped. */
    setStalled: (value: boolean) => (isStalled = value),
    endOutage: () => once(server.listen(port, '127.0.0.1'), 'listening'),
  };
}
