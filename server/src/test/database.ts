import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import sql from 'sql-template-tag';
import { afterAll, beforeAll, beforeEach, inject, vi } from 'vitest';
import {
  createDatabaseIfAbsent,
  dropDatabase,
  getDatabaseName,
} from '../../dev/databases.js';
import {
  connectDatabase,
  disconnectDatabase,
  sequelize,
} from '../database/connection.js';
import { selectRows } from '../database/query.js';

const BLOCKED_QUERY_TIMEOUT_MS = 15_000;

async function emptyTables() {
  const tables = await selectRows<{ name: string }>(
    sql`SELECT quote_ident(tablename) AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`,
  );
  // A killed server leaves its jobs locked, and `complete_jobs` skips locked ones.
  await sequelize.query(`
    SELECT graphile_worker.force_unlock_workers(ARRAY(SELECT locked_by FROM graphile_worker.jobs));
    SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))`);
  await sequelize.query(
    `TRUNCATE ${tables.map(table => table.name).join(', ')}`,
  );
}

/** Gives the test file a migrated database of its own, emptied after each test, and returns its URL. */
export function useTestDatabase(): string {
  const templateUrl = inject('templateDatabaseUrl');
  const databaseUrl = `${templateUrl}_${randomBytes(4).toString('hex')}`;
  beforeAll(async () => {
    await createDatabaseIfAbsent(databaseUrl, getDatabaseName(templateUrl));
    await connectDatabase(databaseUrl);
  });
  // Registered first, so it runs after the test's own clean-up has stopped whatever uses the database.
  beforeEach(({ onTestFinished }) => {
    onTestFinished(async () => {
      vi.useRealTimers();
      await emptyTables();
    });
  });
  afterAll(async () => {
    await disconnectDatabase();
    await dropDatabase(databaseUrl);
  });
  return databaseUrl;
}

/** Stops `Date` at `time` until the test ends. Timers keep running. */
export function setCurrentTime(time: Date | string) {
  vi.useFakeTimers({ toFake: ['Date'] });
  vi.setSystemTime(time);
}

/** Returns once `queryCount` queries in the test's database are waiting for locks. */
export function waitForBlockedQueries(queryCount: number) {
  return vi.waitUntil(async () => {
    const queries = await selectRows(
      sql`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return queries.length >= queryCount;
  }, BLOCKED_QUERY_TIMEOUT_MS);
}

/** The output of `pg_dump` with `options`. */
export function dumpDatabase(url: string, ...options: string[]) {
  // Recent versions of pg_dump bracket their output with a random key.
  return execFileSync('pg_dump', [...options, url], {
    encoding: 'utf8',
    stdio: 'pipe',
  }).replace(/^\\(un)?restrict .*$/gm, '');
}
