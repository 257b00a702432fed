import type { Attributes, Model, ModelStatic, Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { executeStatement, selectRows } from '../../../database/query.js';
import { MealCorrection } from '../../../models/meal-correction.js';
import { Meal } from '../../../models/meal.js';
import { PriceReport } from '../../../models/price-report.js';
import type { Menu } from '../rules/derive-menu.js';
import { REWARD_COUNT } from '../rules/heat.js';
import type {
  Authorship,
  CorrectionRecord,
  MealRecord,
  ReportRecord,
} from '../rules/records.js';
import { MAX_PAIRS_PER_REPORT } from '../rules/report-pairs.js';
import { buildModelColumns, buildUpsert } from './model-rows.js';

export interface Author extends Authorship {
  userId: string | null;
  /** The users who block the author or whom the author blocks. */
  blockedUserIds: string[];
}

const AUTHORSHIP_COLUMNS = sql`users.created_at AS "authorCreatedAt", users.banned_at IS NOT NULL AS "isWithdrawn"`;
const REPORTS = sql`SELECT ${buildModelColumns(PriceReport)}, ${AUTHORSHIP_COLUMNS}
  FROM price_reports LEFT JOIN users ON users.id = price_reports.user_id`;
const MEALS = sql`SELECT ${buildModelColumns(Meal)} FROM meals`;
const CORRECTIONS = sql`SELECT ${buildModelColumns(MealCorrection)}, ${AUTHORSHIP_COLUMNS}
  FROM meal_corrections JOIN meals ON meals.id = meal_id LEFT JOIN users ON users.id = user_id`;

export function listAuthors(
  userIds: string[],
  transaction: Transaction,
): Promise<Author[]> {
  return selectRows<Author>(
    sql`SELECT id AS "userId", ${AUTHORSHIP_COLUMNS}, ARRAY(
        SELECT blocked_id FROM blocks WHERE blocker_id = users.id
        UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = users.id
      ) AS "blockedUserIds"
      FROM users WHERE id = ANY(${userIds}::uuid[])`,
    transaction,
  );
}

/** Every meal and correction of the restaurants. */
export async function getMenu(
  restaurantIds: string[],
  transaction: Transaction,
): Promise<Menu> {
  const condition = sql`meals.restaurant_id = ANY(${restaurantIds}::uuid[])`;
  const meals = await selectRows<MealRecord>(
    sql`${MEALS} WHERE ${condition}`,
    transaction,
  );
  const corrections = await selectRows<CorrectionRecord>(
    sql`${CORRECTIONS} WHERE ${condition}`,
    transaction,
  );
  return { meals, corrections };
}

export async function listAllReports(
  mealIds: string[],
  transaction: Transaction,
): Promise<ReportRecord[]> {
  return mealIds.length === 0
    ? []
    : selectRows<ReportRecord>(
        sql`${REPORTS} WHERE meal_id = ANY(${mealIds}::uuid[])`,
        transaction,
      );
}

/**
 * The few reports that a `PriceTimeline` needs in order to resume from a meal's stored state and append `author`'s
 * report of `price`. Their number does not depend on how many the meal has. They are, in the order of the query:
 * the two that the state names, those that the new one can pair with, one that shows that it repeats a blocked user,
 * the author's newest, and the newest that earned the author or the spotter a reward.
 */
export async function listReportsToResume(
  lines: { mealId: string; price: string }[],
  author: Author,
  transaction: Transaction,
): Promise<ReportRecord[]> {
  if (lines.length === 0) {
    return [];
  }
  const { userId, blockedUserIds } = author;
  const newestFirst = sql`ORDER BY observed_at DESC, receipt_order DESC`;
  const ofMeal = sql`SELECT id FROM price_reports WHERE meal_id = line.meal_id`;
  return selectRows<ReportRecord>(
    sql`${REPORTS} WHERE price_reports.id = ANY(ARRAY(
      SELECT relevant.id
      FROM unnest(${lines.map(line => line.mealId)}::uuid[], ${lines.map(line => line.price)}::numeric[]) line (meal_id, price)
      JOIN meals ON meals.id = line.meal_id,
      LATERAL (
        SELECT unnest(ARRAY[meals.first_report_id, meals.spotter_report_id]) AS id
        UNION ALL (${ofMeal} AND price = line.price AND user_id <> ${userId} AND user_id <> ALL(${blockedUserIds}::uuid[])
          ${newestFirst} LIMIT ${MAX_PAIRS_PER_REPORT})
        UNION ALL SELECT blocked_report.id FROM unnest(${blockedUserIds}::uuid[]) blocked (id),
          LATERAL (${ofMeal} AND user_id = blocked.id AND price = line.price LIMIT 1) blocked_report
        UNION ALL (${ofMeal} AND user_id = ${userId} ${newestFirst} LIMIT 1)
        UNION ALL SELECT rewarded_report.id FROM unnest(ARRAY[${userId}::uuid, meals.spotted_by]) earner (id),
          LATERAL (${ofMeal} AND user_id = earner.id AND heat > 0 ${newestFirst} LIMIT ${REWARD_COUNT}) rewarded_report
      ) relevant))`,
    transaction,
  );
}

export async function upsertRows<Instance extends Model>(
  model: ModelStatic<Instance>,
  rows: Attributes<Instance>[],
  transaction: Transaction,
): Promise<void> {
  if (rows.length > 0) {
    await executeStatement(buildUpsert(model, rows), transaction);
  }
}
