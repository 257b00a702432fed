import type { QueryResultRow } from 'pg';
import sql, { type Sql } from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import { loadPage, type NumberedPage } from './paging.js';

/** `findPage` for a read that associations cannot express. `query` must end with an ORDER BY that has no ties. */
export function selectPage<Row extends QueryResultRow>(
  query: Sql,
  number: number,
): Promise<NumberedPage<Row>> {
  return loadPage(
    ({ limit, offset }) =>
      selectRows<Row>(sql`${query} LIMIT ${limit} OFFSET ${offset}`),
    number,
  );
}
