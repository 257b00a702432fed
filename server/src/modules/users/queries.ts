import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { selectRows } from '../../database/query.js';

/** The restaurants whose summaries can include the user's prices, votes, photos or authorship. */
export async function listAffectedRestaurantIds(
  userId: string,
  transaction: Transaction,
): Promise<string[]> {
  const rows = await selectRows<{ id: string }>(
    sql`SELECT id FROM restaurants WHERE created_by = ${userId}
      UNION SELECT restaurant_id FROM meals JOIN price_reports ON meal_id = meals.id WHERE user_id = ${userId}
      UNION SELECT restaurant_id FROM votes WHERE user_id = ${userId}
      UNION SELECT restaurant_id FROM photos WHERE user_id = ${userId} AND restaurant_id IS NOT NULL`,
    transaction,
  );
  return rows.map(row => row.id);
}
