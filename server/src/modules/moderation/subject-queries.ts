import type { Transaction } from 'sequelize';
import sql, { empty } from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import type { PriceReport } from '../../models/price-report.js';
import { buildNotBannedCondition } from '../visibility/queries.js';
import type { NewReport } from './schemas.js';

type SubjectPrice = Pick<PriceReport, 'userId' | 'price' | 'source'> & {
  dishName: string;
};

/**
 * The price report that a complaint about a meal concerns. For the name, it is the first. Otherwise it is the newest
 * that someone else gave, because the reporter has often just corrected the price.
 */
export async function findSubjectPrice(
  { targetId, reason, priceReportId }: NewReport & { targetType: 'meal' },
  reporterId: string,
  transaction: Transaction,
): Promise<SubjectPrice | undefined> {
  const order =
    reason === 'offensive_dish_name'
      ? sql`receipt_order`
      : sql`(user_id = ${reporterId}) IS TRUE, price_reports.observed_at DESC, receipt_order DESC`;
  const [price] = await selectRows<SubjectPrice>(
    sql`SELECT user_id AS "userId", price, source, dish_name AS "dishName"
      FROM price_reports JOIN meals ON meals.id = meal_id
      WHERE meal_id = ${targetId} AND ${buildNotBannedCondition(sql`user_id`)}
        ${priceReportId ? sql`AND price_reports.id = ${priceReportId}` : empty}
      ORDER BY ${order} LIMIT 1`,
    transaction,
  );
  return price;
}
