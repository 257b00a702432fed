import sql, { join, raw, type Sql } from 'sql-template-tag';
import { selectRows } from '../../../database/query.js';
import {
  createFieldError,
  createNotFoundError,
} from '../../../http/api-error.js';
import { buildCityIdAt } from '../../cities/position-queries.js';
import type { Scope } from '../scope.js';

/** Evaluates `values` in one round trip. They can refer to `cities`, which is the scope's city. */
export async function selectInCity<Result extends object>(
  { cityId, position }: Scope,
  values: Record<keyof Result, Sql>,
): Promise<Result> {
  const selectedId = cityId ?? (position && buildCityIdAt(position));
  if (!selectedId) {
    throw createFieldError(
      'invalid_input',
      'cityId',
      'is required when lat and lng are absent',
    );
  }
  const columns = Object.entries<Sql>(values).map(
    ([name, value]) => sql`${value} AS "${raw(name)}"`,
  );
  const [result] = await selectRows<Result>(
    sql`SELECT ${join(columns)} FROM cities WHERE id = ${selectedId}`,
  );
  if (!result) {
    throw createNotFoundError('city', cityId ?? '');
  }
  return result;
}
