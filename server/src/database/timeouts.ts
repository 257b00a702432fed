import type { Socket } from 'node:net';
import type { Client } from 'pg';

export const CONNECTION_TIMEOUT_MS = 3_000;
export const POOL_TIMEOUT_MS = 8_000;
const LOCK_TIMEOUT_MS = 4_000;
const STATEMENT_TIMEOUT_MS = 8_000;
/** Longer than the statement timeout, so it expires only if PostgreSQL or the network has stalled. */
const RESPONSE_TIMEOUT_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

/**
 * Destroys the connection when a query gets no response. pg's own `query_timeout` leaves the connection open, so the
 * ROLLBACK and every later query on it would each wait for the timeout again.
 */
export function setResponseTimeout(client: Client): void {
  const socket = client.connection.stream as Socket;
  let answeredByteCount = socket.bytesWritten;
  client.on('drain', () => (answeredByteCount = socket.bytesWritten));
  socket.setTimeout(RESPONSE_TIMEOUT_MS).on('timeout', () => {
    if (socket.bytesWritten > answeredByteCount) {
      socket.destroy(
        new Error(
          `Connection terminated: no response in ${RESPONSE_TIMEOUT_MS} ms`,
        ),
      );
    }
  });
}

/** Bounds every wait of a connection that serves requests. */
export async function setTimeouts(client: Client): Promise<void> {
  setResponseTimeout(client);
  await client.query(`SET lock_timeout = ${LOCK_TIMEOUT_MS};
    SET statement_timeout = ${STATEMENT_TIMEOUT_MS};
    SET idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_TIMEOUT_MS}`);
}
