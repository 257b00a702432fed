import type { Transaction } from 'sequelize';
import sql, { empty } from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import type { ReadingStatus } from '../../models/website-reading.js';

export interface CityWebsites {
  cityId: string;
  cityName: string;
  websiteCount: number;
  /** The number of websites by the status of their latest reading. Those never read are absent. */
  statusCounts: Partial<Record<ReadingStatus, number>>;
}

export async function findCheapestMealId(
  restaurantId: string,
  transaction: Transaction,
) {
  const [summary] = await selectRows<{ mealId: string | null }>(
    sql`SELECT cheapest_meal_id AS "mealId" FROM restaurant_summaries WHERE restaurant_id = ${restaurantId}`,
    transaction,
  );
  return summary?.mealId ?? undefined;
}

/** Counts the websites of listed restaurants in each city that has any, or in `cityId` only. */
export function countWebsitesByCity(cityId: string | null = null) {
  return selectRows<CityWebsites>(sql`
    SELECT cities.id AS "cityId", cities.name AS "cityName", sum(count)::int AS "websiteCount",
      COALESCE(json_object_agg(status, count) FILTER (WHERE status IS NOT NULL), '{}') AS "statusCounts"
    FROM (
      SELECT city_id, website_readings.status, count(*) FROM restaurants
      LEFT JOIN website_readings ON restaurant_id = restaurants.id
      WHERE restaurants.status = 'active' AND COALESCE(menu_url, website) IS NOT NULL
        ${cityId === null ? empty : sql`AND city_id = ${cityId}`}
      GROUP BY city_id, website_readings.status
    ) counts JOIN cities ON cities.id = city_id
    GROUP BY cities.id ORDER BY "websiteCount" DESC, cities.name`);
}
