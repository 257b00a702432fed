import type { Request } from 'express';
import type { QueryResultRow } from 'pg';
import sql, { type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { selectRows } from '../../database/query.js';
import { parseInput } from '../../http/validation.js';

export const CONSOLE_PAGE_SIZE = 24;

const listQuerySchema = z.object({
  page: z.coerce.number().int().min(1).max(100_000).catch(1),
  query: z.string().trim().max(100).default(''),
});

export interface NumberedPage<Row> {
  rows: Row[];
  number: number;
  hasNext: boolean;
}

/** The page number and search text that every list takes. */
export function readListQuery(request: Request) {
  return parseInput(listQuerySchema, request.query);
}

/** `query` must end with an ORDER BY that has no ties. */
export async function selectPage<Row extends QueryResultRow>(
  query: Sql,
  number: number,
): Promise<NumberedPage<Row>> {
  const rows = await selectRows<Row>(
    sql`${query} LIMIT ${CONSOLE_PAGE_SIZE + 1} OFFSET ${(number - 1) * CONSOLE_PAGE_SIZE}`,
  );
  return {
    rows: rows.slice(0, CONSOLE_PAGE_SIZE),
    number,
    hasNext: rows.length > CONSOLE_PAGE_SIZE,
  };
}
