import type { Transaction } from 'sequelize';
import sql, { raw } from 'sql-template-tag';
import { executeStatement, selectRows } from '../../../database/query.js';
import { MAX_RATIO_BELOW_REFERENCE } from '../../../domain/compare-prices.js';
import { REFERENCE_PRICE } from '../../cities/queries.js';

const MIN_RESTAURANT_COUNT = 20;

const SCOPES = {
  city: { table: raw('city_reference_prices'), key: raw('city_id') },
  currency: { table: raw('currency_reference_prices'), key: raw('currency') },
};

/**
 * Stores the median cheapest ranking meal of every city, or every currency, that has enough restaurants. Returns the ids
 * of the priced restaurants in those that had no reference price before.
 */
export async function saveReferencePrices(
  scope: keyof typeof SCOPES,
  transaction: Transaction,
): Promise<string[]> {
  const { table, key } = SCOPES[scope];
  const rows = await executeStatement<{ id: string }>(
    sql`WITH medians AS (
        SELECT ${key} COLLATE "default" AS ${key}, round((
          percentile_disc(0.5) WITHIN GROUP (ORDER BY cheapest_price)
          + percentile_disc(0.5) WITHIN GROUP (ORDER BY cheapest_price DESC)
        ) / 2, max(scale(cheapest_price))) AS price
        FROM restaurant_summaries WHERE is_listed AND cheapest_price IS NOT NULL
        GROUP BY restaurant_summaries.${key} HAVING count(*) >= ${MIN_RESTAURANT_COUNT}
      ), deleted AS (
        DELETE FROM ${table} WHERE ${key} NOT IN (SELECT ${key} FROM medians)
      ), saved AS (
        INSERT INTO ${table} SELECT * FROM medians
        ON CONFLICT (${key}) DO UPDATE SET price = EXCLUDED.price WHERE ${table}.price <> EXCLUDED.price
      )
      SELECT restaurant_id AS id FROM restaurant_summaries
      WHERE meal_count > 0 AND ${key} = ANY(ARRAY(SELECT ${key} FROM medians EXCEPT SELECT ${key} FROM ${table}))`,
    transaction,
  );
  return rows.map(row => row.id);
}

/** The restaurants with a meal that may be on the wrong side of the limit that its city's reference price now sets. */
export async function listRestaurantIdsAcrossLimit(): Promise<string[]> {
  const lowPriceCondition = sql`(current_price * ${MAX_RATIO_BELOW_REFERENCE} < ${REFERENCE_PRICE})`;
  const rows = await selectRows<{ id: string }>(sql`
    SELECT summaries.restaurant_id AS id FROM restaurant_summaries summaries JOIN cities ON cities.id = summaries.city_id
    WHERE cheapest_price * ${MAX_RATIO_BELOW_REFERENCE} < ${REFERENCE_PRICE} AND EXISTS (
      SELECT FROM meals WHERE restaurant_id = summaries.restaurant_id AND exclusion_reason IS NULL AND ${lowPriceCondition}
        AND (trusted_at <= ${new Date()}) IS NOT TRUE)
    UNION
    SELECT restaurant_id FROM meals
    JOIN restaurants ON restaurants.id = restaurant_id JOIN cities ON cities.id = restaurants.city_id
    WHERE exclusion_reason = 'low_price' AND ${lowPriceCondition} IS NOT TRUE`);
  return rows.map(row => row.id);
}
