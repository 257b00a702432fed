import sql, { empty, type Sql } from 'sql-template-tag';
import { selectRows, selectRowSets } from '../../../database/query.js';
import { createNotFoundError } from '../../../http/api-error.js';
import type { Viewer } from '../../../http/authentication.js';
import { PAGE_SIZE } from '../../../http/pagination.js';
import type { PriceReport } from '../../../models/price-report.js';
import type { User } from '../../../models/user.js';
import { getDateDaysAgo } from '../../../time.js';
import type { MealRow } from '../../cards/meal-response.js';
import {
  buildRestaurantCardColumns,
  MEAL_COLUMNS,
} from '../../cards/queries.js';
import type { RestaurantCardRow } from '../../cards/restaurant-summary.js';
import type { CityResponse } from '../../cities/city-response.js';
import { CITY_JSON } from '../../cities/queries.js';
import {
  buildMealVisibilityCondition,
  buildNotBannedCondition,
  buildRestaurantVisibilityCondition,
} from '../../visibility/queries.js';
import { PAIR_WINDOW_DAYS } from '../rules/report-pairs.js';

const MAX_HISTORY_LENGTH = 30;

const MEALS_WITH_RESTAURANTS = sql`meals
  JOIN restaurants ON restaurants.id = meals.restaurant_id
  JOIN restaurant_summaries summaries ON summaries.restaurant_id = restaurants.id
  JOIN cities ON cities.id = restaurants.city_id`;

type ConfirmableMealRow = MealRow & { canConfirm: boolean };

export type HistoryRow = Pick<
  PriceReport,
  'id' | 'price' | 'source' | 'sourceUrl' | 'observedAt' | 'isConfirmation'
> & { user: Pick<User, 'id' | 'username' | 'photoId' | 'foodFriend'> | null };

export type OwnReportRow = Pick<
  PriceReport,
  'id' | 'receiptOrder' | 'price' | 'source' | 'heat'
> &
  MealRow &
  RestaurantCardRow &
  Pick<CityResponse, 'currency' | 'currencyDigits'> & { reportedAt: Date };

/**
 * A condition on `meals`: a report of the current price by `viewer` would be a confirmation. It would not if they are the
 * spotter, or have reported the price since it last changed and recently enough to pair.
 */
export function buildCanConfirmCondition(viewer: Viewer | null): Sql {
  return viewer
    ? sql`(meals.spotted_by IS DISTINCT FROM ${viewer.id} AND (
        SELECT count(*) = 0 FROM price_reports own JOIN price_reports first ON first.id = meals.first_report_id
        WHERE own.meal_id = meals.id AND own.user_id = ${viewer.id} AND own.observed_at > ${getDateDaysAgo(PAIR_WINDOW_DAYS + 1)}
          AND (own.observed_at, own.receipt_order) >= (first.observed_at, first.receipt_order)))`
    : sql`true`;
}

/** The meals that `viewer` may see: drinks and sides last, each in the menu's order and otherwise by price. */
export async function listMealRows(
  restaurantId: string,
  viewer: Viewer | null,
) {
  const { meals } = await selectRowSets<{ meals: ConfirmableMealRow[] }>({
    meals: sql`
    SELECT ${MEAL_COLUMNS}, ${buildCanConfirmCondition(viewer)} AS "canConfirm"
    FROM meals WHERE restaurant_id = ${restaurantId} AND ${buildMealVisibilityCondition(viewer)}
    ORDER BY is_side_or_drink, menu_position, exclusion_reason IS NOT NULL, current_price, search_text`,
  });
  return meals;
}

/** A meal as it now is, whoever may see it. */
export async function getMealRow(mealId: string): Promise<MealRow> {
  const [row] = await selectRows<MealRow>(
    sql`SELECT ${MEAL_COLUMNS} FROM meals WHERE id = ${mealId}`,
  );
  if (!row) {
    throw createNotFoundError('meal', mealId);
  }
  return row;
}

export async function findVisibleMealRow(
  mealId: string,
  viewer: Viewer | null,
) {
  const [row] = await selectRows<
    ConfirmableMealRow & RestaurantCardRow & { city: CityResponse }
  >(sql`
    SELECT ${MEAL_COLUMNS}, ${buildRestaurantCardColumns(viewer)}, ${CITY_JSON} AS city,
      ${buildCanConfirmCondition(viewer)} AS "canConfirm"
    FROM ${MEALS_WITH_RESTAURANTS}
    WHERE meals.id = ${mealId} AND ${buildMealVisibilityCondition(viewer)}
      AND restaurants.status <> 'removed' AND ${buildRestaurantVisibilityCondition(viewer?.id ?? null)}`);
  return row;
}

/** Each user's newest standing report, and each other source's newest of each price. Newest first. */
export function listHistoryRows(mealId: string) {
  return selectRows<HistoryRow>(sql`
    SELECT id, price, source, source_url AS "sourceUrl", observed_at AS "observedAt", is_confirmation AS "isConfirmation",
      (SELECT json_build_object('id', id, 'username', username, 'photoId', photo_id, 'foodFriend', food_friend)
        FROM users WHERE id = user_id) AS "user"
    FROM (
      SELECT DISTINCT ON (reporter) *, CASE
          WHEN source IN ('user', 'menu_scan') THEN COALESCE(user_id, id)::text ELSE source || price
        END AS reporter
      FROM price_reports
      WHERE meal_id = ${mealId} AND ${buildNotBannedCondition(sql`user_id`)}
      ORDER BY reporter, observed_at DESC, receipt_order DESC
    ) newest_reports
    ORDER BY observed_at DESC, receipt_order DESC LIMIT ${MAX_HISTORY_LENGTH}`);
}

/** One more than a page of a user's reports, newest first, from before `lastReceiptOrder`. */
export function listOwnReportRows(viewer: Viewer, lastReceiptOrder?: string) {
  return selectRows<OwnReportRow>(sql`
    SELECT reports.id, reports.receipt_order AS "receiptOrder", reports.price, reports.source, reports.heat,
      reports.observed_at AS "reportedAt", cities.currency, cities.currency_digits AS "currencyDigits",
      ${MEAL_COLUMNS}, ${buildRestaurantCardColumns(viewer)}
    FROM ${MEALS_WITH_RESTAURANTS} JOIN price_reports reports ON reports.meal_id = meals.id
    WHERE reports.user_id = ${viewer.id} ${lastReceiptOrder ? sql`AND reports.receipt_order < ${lastReceiptOrder}` : empty}
    ORDER BY reports.receipt_order DESC LIMIT ${PAGE_SIZE + 1}`);
}
