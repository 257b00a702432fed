import sql, { raw } from 'sql-template-tag';
import { selectRows } from '../../database/query.js';

/** The tables, the job queue's included, that hold `text` in any column and in any case. */
export async function listTablesContaining(text: string) {
  const tables = await selectRows<{ name: string }>(sql`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname IN ('public', 'graphile_worker') ORDER BY name`);
  const matchingNames = [];
  for (const { name } of tables) {
    const rows = await selectRows(
      sql`SELECT 1 FROM ${raw(name)} item WHERE strpos(lower(item::text), lower(${text})) > 0`,
    );
    if (rows.length > 0) {
      matchingNames.push(name);
    }
  }
  return matchingNames;
}
