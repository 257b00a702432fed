import { Op, type Transaction } from 'sequelize';
import { createNotFoundError } from '../http/api-error.js';
import type { MediaStorage } from '../integrations/media/media-storage.js';
import { PriceReport } from '../models/price-report.js';
import { deletePhotos } from '../modules/photos/photo-deletion.js';
import { deletePriceReports } from '../modules/prices/edit-meals.js';

/** A report's photo is one that its author attached to the dish after it, and before their next report of that dish. */
async function deleteReportPhotos(
  { mealId, userId, receiptOrder, createdAt }: PriceReport,
  mediaStorage: MediaStorage,
  transaction: Transaction,
): Promise<void> {
  if (userId === null) {
    return;
  }
  const nextReport = await PriceReport.findOne({
    where: { mealId, userId, receiptOrder: { [Op.gt]: receiptOrder } },
    order: ['receiptOrder'],
    transaction,
  });
  const period = {
    [Op.gte]: createdAt,
    ...(nextReport && { [Op.lt]: nextReport.createdAt }),
  };
  await deletePhotos(
    { mealId, userId, createdAt: period },
    mediaStorage,
    transaction,
  );
}

/** Deletes a report with its choices and its photo. With `userId`, only that user's own report is found. */
export async function deletePriceReport(
  where: { id: string; userId?: string },
  mediaStorage: MediaStorage,
  transaction: Transaction,
): Promise<void> {
  const notFoundError = createNotFoundError('price_report', where.id);
  const report = await PriceReport.findOne({
    where,
    transaction,
    rejectOnEmpty: notFoundError,
  });
  await deleteReportPhotos(report, mediaStorage, transaction);
  if ((await deletePriceReports([report.id], transaction)) === 0) {
    throw notFoundError;
  }
}
