import assert from 'node:assert';
import type { InferAttributes } from 'sequelize';
import sql from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import type { CityStatistics } from '../../models/city-statistics.js';
import { getDateDaysAgo } from '../../time.js';
import { buildNotBannedCondition } from '../visibility/queries.js';

type PriceStatistics = Omit<
  InferAttributes<CityStatistics>,
  'cityId' | 'websiteCount' | 'readingCounts' | 'computedAt'
>;

/** The cities that have restaurants. It reads one index entry per city, which DISTINCT would not. */
export async function listRestaurantCityIds(): Promise<string[]> {
  const rows = await selectRows<{ id: string }>(sql`
    WITH RECURSIVE city_ids (id) AS (
      SELECT min(city_id) FROM restaurants
      UNION ALL SELECT (SELECT min(city_id) FROM restaurants WHERE city_id > city_ids.id) FROM city_ids WHERE id IS NOT NULL
    ) SELECT id FROM city_ids WHERE id IS NOT NULL`);
  return rows.map(row => row.id);
}

/** The planner's estimate of the rows that `countCityPrices` reads for all cities together. */
export async function estimateRowCount(): Promise<number> {
  const [row] = await selectRows<{ count: number }>(
    sql`SELECT sum(reltuples) AS count FROM pg_class WHERE oid IN ('restaurants'::regclass, 'price_reports'::regclass)`,
  );
  return row?.count ?? 0;
}

export async function countCityPrices(
  cityId: string,
): Promise<PriceStatistics> {
  const listedRestaurantIds = sql`SELECT id FROM restaurants WHERE city_id = ${cityId} AND status = 'active'`;
  const [counts] = await selectRows<PriceStatistics>(sql`
    SELECT (SELECT count(*)::int FROM (${listedRestaurantIds}) listed) AS "restaurantCount", ranking.*, week.*
    FROM (
      SELECT count(DISTINCT restaurant_id)::int AS "pricedRestaurantCount", count(*)::int AS "mealCount",
        count(*) FILTER (WHERE label = 'verified')::int AS "verifiedMealCount"
      FROM meals WHERE restaurant_id IN (${listedRestaurantIds}) AND exclusion_reason IS NULL AND NOT is_hidden
    ) ranking, (
      SELECT count(*)::int AS "weekPriceCount", count(DISTINCT user_id)::int AS "weekContributorCount"
      FROM price_reports JOIN meals ON meals.id = meal_id
      WHERE restaurant_id IN (${listedRestaurantIds}) AND created_at > ${getDateDaysAgo(7)}
        AND ${buildNotBannedCondition(sql`price_reports.user_id`)}
    ) week`);
  assert(counts);
  return counts;
}
