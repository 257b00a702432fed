import type { Client } from 'pg';
import { parse } from 'pg-connection-string';
import {
  DatabaseError,
  Sequelize,
  type Config,
  type Transaction,
} from 'sequelize';
import {
  CONNECTION_TIMEOUT_MS,
  POOL_TIMEOUT_MS,
  setTimeouts,
} from './timeouts.js';

const DEADLOCK_SQLSTATE = '40P01';
const MAX_TRANSACTION_ATTEMPTS = 3;

export const sequelize = new Sequelize({
  dialect: 'postgres',
  logging: false,
  define: { underscored: true, updatedAt: false },
  pool: { max: 10, acquire: POOL_TIMEOUT_MS, idle: 300_000 },
  dialectOptions: {
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  },
});

/**
 * Points the models at `databaseUrl` and checks the connection. Call once per process. A process that serves requests
 * sets `hasTimeouts`; migrations and imports may wait and run for as long as they need.
 */
export async function connectDatabase(
  databaseUrl: string,
  { hasTimeouts = false } = {},
): Promise<void> {
  const { host, port, user, password, database, ssl } = parse(databaseUrl);
  sequelize.addHook('beforeConnect', (config: Config) => {
    const dialectOptions = { ...config.dialectOptions, ssl };
    Object.assign(config, {
      host,
      port: port || 5432,
      username: user,
      password,
      database,
      dialectOptions,
    });
  });
  // These are statements because PgBouncer rejects them as startup parameters.
  sequelize.addHook('afterConnect', async connection => {
    const client = connection as Client;
    if (hasTimeouts) {
      await setTimeouts(client);
    }
    // JIT compilation costs more than any query here takes.
    await client.query('SET jit = off');
  });
  try {
    await sequelize.authenticate();
  } catch (error) {
    throw new DatabaseConnectionError(databaseUrl, error);
  }
}

export function disconnectDatabase(): Promise<void> {
  return sequelize.close();
}

/** Makes `runInTransaction` roll back and start again. Nothing else releases a lock that was taken on the wrong row. */
export class TransactionRestart extends Error {}

function isDeadlock(error: unknown): boolean {
  return (
    error instanceof DatabaseError &&
    'code' in error.parent &&
    error.parent.code === DEADLOCK_SQLSTATE
  );
}

/**
 * Runs `operation` again if PostgreSQL rolls it back to end a deadlock, so it must change nothing outside the database.
 * No lock order rules deadlocks out: an account's deletion locks the user and then restaurants, and a write that has
 * locked a restaurant can come to refer to any user.
 */
export async function runInTransaction<Result>(
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  let deadlockCount = 0;
  for (;;) {
    try {
      return await sequelize.transaction(operation);
    } catch (error) {
      const isRetryable = isDeadlock(error)
        ? ++deadlockCount < MAX_TRANSACTION_ATTEMPTS
        : error instanceof TransactionRestart;
      if (!isRetryable) {
        throw error;
      }
    }
  }
}

export class DatabaseConnectionError extends Error {
  constructor(databaseUrl: string, cause: unknown) {
    const { user, host, port, database } = parse(databaseUrl);
    const reason =
      (cause instanceof Error && cause.message) || 'connection refused';
    super(
      `Cannot connect to PostgreSQL at postgres://${user}@${host}:${port || 5432}/${database} (${reason}). ` +
        'Start PostgreSQL, or set DATABASE_URL in the environment or in server/.env.',
    );
  }
}
