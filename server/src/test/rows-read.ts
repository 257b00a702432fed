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
