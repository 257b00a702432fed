import { z } from 'zod';
import { createFieldError } from './api-error.js';

export const PAGE_SIZE = 20;

export const cursorParameterSchema = z.string().max(300).optional();

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function definePageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

/** Reads the sort key that `createPage` put in `cursor`, checked against a tuple of string schemas. */
export function decodeCursor<Schema extends z.ZodType>(
  schema: Schema,
  cursor: string | undefined,
): z.output<Schema> | undefined {
  if (cursor === undefined) {
    return undefined;
  }
  const result = schema.safeParse(
    Buffer.from(cursor, 'base64url').toString().split('|'),
  );
  if (!result.success) {
    throw createFieldError(
      'invalid_cursor',
      'cursor',
      `${JSON.stringify(cursor)} is not a nextCursor of this list`,
    );
  }
  return result.data;
}

const offsetCursorSchema = z.tuple([
  z
    .string()
    .regex(/^\d{1,6}$/)
    .transform(Number),
]);

/** Reads the cursor of a list that cannot resume from a sort key. Without a cursor, the offset is 0. */
export function decodeOffsetCursor(cursor: string | undefined): number {
  return decodeCursor(offsetCursorSchema, cursor)?.[0] ?? 0;
}

/** Builds a page from up to `pageSize + 1` rows; the extra row shows that another page exists. */
export function createPage<Row, Item>(
  rows: Row[],
  presentRow: (row: Row) => Item,
  getSortKey: (row: Row) => (string | number)[],
  pageSize = PAGE_SIZE,
): Page<Item> {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    items: rows.slice(0, pageSize).map(row => presentRow(row)),
    nextCursor: lastRow
      ? Buffer.from(getSortKey(lastRow).join('|')).toString('base64url')
      : null,
  };
}
