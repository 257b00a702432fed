import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { executeStatement, selectRows } from '../../../database/query.js';

export function listReportLocations(
  reportIds: string[],
  transaction: Transaction,
) {
  return selectRows<{ mealId: string; restaurantId: string }>(
    sql`SELECT meal_id AS "mealId", restaurant_id AS "restaurantId"
      FROM price_reports JOIN meals ON meals.id = meal_id WHERE price_reports.id = ANY(${reportIds}::uuid[])`,
    transaction,
  );
}

/** The ids of the meals that a user has reported. */
export async function listReportedMealIds(
  userId: string,
  transaction: Transaction,
): Promise<string[]> {
  const rows = await selectRows<{ mealId: string }>(
    sql`SELECT DISTINCT meal_id AS "mealId" FROM price_reports WHERE user_id = ${userId}`,
    transaction,
  );
  return rows.map(row => row.mealId);
}

export async function saveRenewals(
  reportIds: string[],
  readAt: Date,
  transaction: Transaction,
): Promise<void> {
  await executeStatement(
    sql`UPDATE price_reports SET observed_at = ${readAt} FROM meals
      WHERE price_reports.id = ANY(${reportIds}::uuid[]) AND price_reports.observed_at < ${readAt}
        AND meals.id = meal_id AND price = current_price AND NOT is_hidden`,
    transaction,
  );
}

/** Reduces what `runOnce` stored about the reports to their ids. The client ids stay, so a retry recreates nothing. */
export async function eraseStoredResults(
  reportIds: string[],
  transaction: Transaction,
): Promise<void> {
  await executeStatement(
    sql`UPDATE client_mutations SET result = jsonb_build_object('items', (
        SELECT jsonb_agg(
          CASE WHEN (item->>'id')::uuid = ANY(${reportIds}::uuid[]) THEN jsonb_build_object('id', item->'id') ELSE item END ORDER BY index)
        FROM jsonb_array_elements(result->'items') WITH ORDINALITY AS items (item, index)))
      FROM price_reports
      WHERE price_reports.id = ANY(${reportIds}::uuid[]) AND client_mutations.user_id = price_reports.user_id
        AND operation IN ('prices:user', 'prices:menu_scan')
        AND result->'items' @> jsonb_build_array(jsonb_build_object('id', price_reports.id))`,
    transaction,
  );
}
