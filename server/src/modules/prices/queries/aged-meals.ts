import sql from 'sql-template-tag';
import { selectRows } from '../../../database/query.js';
import { ESTABLISHED_ACCOUNT_AGE_MS } from '../../../domain/account-age.js';
import { getDateDaysAgo } from '../../../time.js';
import { STALE_DAYS } from '../rules/derive-menu.js';
import { VERIFIED_DAYS } from '../rules/label.js';

/** The restaurants with a meal whose label, ranking or corrections the passing of time may have changed. */
export async function listRestaurantIdsWithAgedMeals(): Promise<string[]> {
  const rows = await selectRows<{ id: string }>(sql`
    SELECT restaurant_id AS id FROM meals WHERE label = 'verified' AND verified_at <= ${getDateDaysAgo(VERIFIED_DAYS + 1)}
    UNION SELECT restaurant_id FROM meals WHERE exclusion_reason IS NULL AND observed_at <= ${getDateDaysAgo(STALE_DAYS)}
    UNION SELECT restaurant_id FROM meals
      WHERE exclusion_reason = 'low_price' AND (trusted_at <= ${new Date()} OR observed_at <= ${getDateDaysAgo(STALE_DAYS)})
    UNION SELECT restaurant_id FROM meal_corrections JOIN meals ON meals.id = meal_id JOIN users ON users.id = user_id
      WHERE is_waiting AND users.created_at <= ${new Date(Date.now() - ESTABLISHED_ACCOUNT_AGE_MS)}`);
  return rows.map(row => row.id);
}
