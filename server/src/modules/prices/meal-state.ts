import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import type { Meal } from '../../models/meal.js';
import { PriceReport } from '../../models/price-report.js';
import { deriveRewards } from './heat.js';
import { deriveMealState } from './label.js';
import { findMatchingReports, type ReportFacts } from './report-pairs.js';

export function listMealReports(
  mealId: string,
  transaction: Transaction,
): Promise<PriceReport[]> {
  return PriceReport.findAll({
    where: { mealId },
    order: [['receiptOrder', 'ASC']],
    transaction,
  });
}

/** The reports that `newReport` pairs with, given the blocks and bans that exist now. */
export async function matchReport(
  newReport: Pick<ReportFacts, 'userId' | 'price' | 'source' | 'observedAt'>,
  reports: PriceReport[],
  transaction: Transaction,
): Promise<PriceReport[]> {
  if (findMatchingReports(newReport, reports, []).length === 0) {
    return [];
  }
  const excludedUsers = await selectRows<{ userId: string }>(
    sql`SELECT blocked_id AS "userId" FROM blocks WHERE blocker_id = ${newReport.userId}
      UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${newReport.userId}
      UNION ALL SELECT id FROM users WHERE id = ANY(${reports.map(report => report.userId)}::uuid[]) AND banned_at IS NOT NULL`,
    transaction,
  );
  return findMatchingReports(
    newReport,
    reports,
    excludedUsers.map(user => user.userId),
  );
}

/**
 * Stores what `reports`, in order of receipt, say about `meal` and earn their authors. Unsaved rows are inserted, unchanged
 * ones are skipped, and a meal with no reports is deleted. The caller holds the restaurant's lock.
 */
export async function saveMealState(
  meal: Meal,
  reports: PriceReport[],
  transaction: Transaction,
): Promise<void> {
  const state = deriveMealState(reports, new Date());
  if (!state) {
    await meal.destroy({ transaction });
    return;
  }
  // The database's constraints validate these rows, and callers need no generated column back.
  const saveOptions = { transaction, validate: false, returning: false };
  await meal.set(state).save(saveOptions);
  const rewards = deriveRewards(reports);
  for (const [index, report] of reports.entries()) {
    report.set({ ...rewards[index] });
    // Even with nothing to write, `save` is costly over the many reports of a popular dish.
    if (report.changed()) {
      await report.save(saveOptions);
    }
  }
}
