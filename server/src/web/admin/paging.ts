import type { Request } from 'express';
import type { Attributes, FindOptions, Model, ModelStatic } from 'sequelize';
import { z } from 'zod';
import { parseInput } from '../../http/validation.js';

export const CONSOLE_PAGE_SIZE = 24;
export const COUNT_LIMIT = 100;

const listQuerySchema = z.object({
  page: z.coerce.number().int().min(1).max(100_000).catch(1),
  query: z.string().trim().max(100).default(''),
});

export interface RowRange {
  limit: number;
  offset: number;
}

export interface NumberedPage<Row> {
  rows: Row[];
  number: number;
  hasNext: boolean;
}

/** The page number and search text that every list takes. */
export function readListQuery(request: Request) {
  return parseInput(listQuerySchema, request.query);
}

/** One page of `model`'s rows. `options.order` must have no ties. */
export function findPage<Row extends Model>(
  model: ModelStatic<Row>,
  options: FindOptions<Attributes<Row>>,
  number: number,
): Promise<NumberedPage<Row>> {
  return loadPage(range => model.findAll({ ...options, ...range }), number);
}

/** The number of `model`'s rows, up to `COUNT_LIMIT`. `options.order` should be an index's, or the planner may scan the table. */
export async function countUpToLimit<Row extends Model>(
  model: ModelStatic<Row>,
  options: FindOptions<Attributes<Row>>,
): Promise<number> {
  const rows = await model.findAll({
    ...options,
    attributes: ['id'],
    limit: COUNT_LIMIT,
    raw: true,
  });
  return rows.length;
}

/** Loads one row more than a page, which shows whether another page follows. */
export async function loadPage<Row>(
  loadRows: (range: RowRange) => Promise<Row[]>,
  number: number,
): Promise<NumberedPage<Row>> {
  const rows = await loadRows({
    limit: CONSOLE_PAGE_SIZE + 1,
    offset: (number - 1) * CONSOLE_PAGE_SIZE,
  });
  return {
    rows: rows.slice(0, CONSOLE_PAGE_SIZE),
    number,
    hasNext: rows.length > CONSOLE_PAGE_SIZE,
  };
}
