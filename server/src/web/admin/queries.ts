import sql, { empty, type Sql } from 'sql-template-tag';
import { buildLiteralLimit } from '../../database/planner-workarounds.js';
import type { RowRange } from './paging.js';

/** A prepared statement's generic plan assumes that a bound limit or offset spans a tenth of the table, so the first page binds neither. */
export function buildRange({ limit, offset }: RowRange): Sql {
  return sql`LIMIT ${buildLiteralLimit(limit)} ${offset > 0 ? sql`OFFSET ${offset}` : empty}`;
}
