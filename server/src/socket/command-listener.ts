import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { REALTIME_CHANNEL } from '../modules/realtime/queries.js';
import type { RealtimeCommand } from '../modules/realtime/schemas.js';

const RECONNECT_DELAY_MS = 500;
const QUERY_TIMEOUT_MS = 5_000;
const HEALTH_CHECK_INTERVAL_MS = 15_000;

interface CommandListenerOptions {
  databaseUrl: string;
  logger: Logger;
  onCommand: (command: RealtimeCommand) => void;
  /**
   * Called on each connection, because PostgreSQL does not keep the commands that were published before it.
   * If it rejects, the listener reconnects and calls it again.
   */
  onListening: () => Promise<void>;
}

/** Listens on a new connection, and rejects when that connection fails or `stopSignal` aborts. */
async function listenUntilFailure(
  { databaseUrl, onCommand, onListening }: CommandListenerOptions,
  stopSignal: AbortSignal,
): Promise<never> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: QUERY_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  const failure = new AbortController();
  const signal = AbortSignal.any([stopSignal, failure.signal]);
  client.on('error', error => failure.abort(error));
  client.on('notification', ({ payload = '' }) =>
    onCommand(JSON.parse(payload) as RealtimeCommand),
  );
  try {
    await client.connect();
    await client.query(`LISTEN ${REALTIME_CHANNEL}`);
    await onListening();
    // A connection that the network dropped silently only fails when it is used.
    for (;;) {
      await delay(HEALTH_CHECK_INTERVAL_MS, undefined, { signal });
      await client.query('SELECT 1');
    }
  } finally {
    await client.end();
  }
}

/** Receives every process's commands, reconnecting after any failure, until `stopSignal` aborts. */
export async function listenForCommands(
  options: CommandListenerOptions,
  stopSignal: AbortSignal,
): Promise<void> {
  while (!stopSignal.aborted) {
    try {
      await listenUntilFailure(options, stopSignal);
    } catch (error) {
      if (!stopSignal.aborted) {
        options.logger.warn({ err: error }, 'realtime listener disconnected');
        await delay(RECONNECT_DELAY_MS);
      }
    }
  }
}
