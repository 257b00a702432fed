import sql, { empty, raw, type Sql } from 'sql-template-tag';
import type { RowRange } from './paging.js';

/** A prepared statement's generic plan assumes that a bound limit or offset spans a tenth of the table, so the first page binds neither. */
export function buildRange({ limit, offset }: RowRange): Sql {
  return sql`LIMIT ${raw(String(limit))} ${offset > 0 ? sql`OFFSET ${offset}` : empty}`;
}
