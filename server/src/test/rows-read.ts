import assert from 'node:assert';
import pg from 'pg';
import { onTestFinished, vi } from 'vitest';

/** How many rows of `tableName` the last statement of `operation` reads under its generic plan, as on a warm connection. */
export async function countRowsRead(
  databaseUrl: string,
  tableName: string,
  operation: () => Promise<unknown>,
) {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  await operation();
  const statement = querySpy.mock.lastCall![0];
  querySpy.mockRestore();

  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('BEGIN; SET LOCAL plan_cache_mode = force_generic_plan');
  await client.query(statement);
  const { rows } = await client.query(
    'SELECT (seq_tup_read + idx_tup_fetch)::int AS count FROM pg_stat_xact_user_tables WHERE relname = $1',
    [tableName],
  );
  const rowCount: number = rows[0].count;
  // A statement that never reads the table would pass any upper bound.
  assert(rowCount > 0, `The last statement reads no row of ${tableName}`);
  return rowCount;
}

/** How many table rows and index entries all the SELECT statements of `operation` read, under their generic plans. */
export async function countAllRowsRead(
  databaseUrl: string,
  operation: () => Promise<unknown>,
): Promise<number> {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  await operation();
  const statements = querySpy.mock.calls.map(
    ([statement]) => statement as string | pg.QueryConfig,
  );
  querySpy.mockRestore();

  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(
      'BEGIN; SET LOCAL plan_cache_mode = force_generic_plan; SET LOCAL max_parallel_workers_per_gather = 0; SET LOCAL jit = off',
    );
    for (const statement of statements) {
      const text = typeof statement === 'string' ? statement : statement.text;
      // Sequelize passes the values of a bound statement separately, and only within transactions.
      const isReplayable = typeof statement !== 'string' || !/\$\d/.test(text);
      if (/^\s*(SELECT|WITH)/.test(text) && isReplayable)
        await client.query(statement);
    }
    const { rows } = await client.query(
      `SELECT sum(pg_stat_get_xact_tuples_returned(oid))::int AS count FROM pg_class WHERE relnamespace = 'public'::regnamespace`,
    );
    return rows[0].count;
  } finally {
    await client.end();
  }
}
