import sql, { raw, type Sql } from 'sql-template-tag';
import type { RowRange } from './paging.js';

/** The limit is a literal, because a prepared statement's generic plan assumes that a bound one keeps a tenth of the table. */
export function buildRange({ limit, offset }: RowRange): Sql {
  return sql`LIMIT ${raw(String(limit))} OFFSET ${offset}`;
}
