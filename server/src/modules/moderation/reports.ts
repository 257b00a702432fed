import { randomUUID } from 'node:crypto';
import type { Transaction } from 'sequelize';
import { createNotFoundError } from '../../http/api-error.js';
import { Photo } from '../../models/photo.js';
import { Report } from '../../models/report.js';
import { runOnce } from '../client-mutations/run-once.js';
import { findReportSubject } from './report-subjects.js';
import type { NewReport } from './schemas.js';

/** Files a report for the team, once per client id. Repeating one that is still open adds nothing. */
export async function createReport(
  reporterId: string,
  report: NewReport,
): Promise<void> {
  const {
    targetType,
    targetId,
    reason,
    note,
    clientId = randomUUID(),
  } = report;
  const key = { userId: reporterId, operation: 'report', clientId };
  await runOnce(key, async transaction => {
    const subject = await findReportSubject(report, reporterId, transaction);
    if (!subject) {
      throw createNotFoundError('report_target', targetId);
    }
    // Unlike create, bulkCreate accepts that an ignored duplicate returns no row.
    await Report.bulkCreate(
      [{ reporterId, targetType, targetId, reason, note, ...subject }],
      { ignoreDuplicates: true, transaction },
    );
    return {};
  });
}

/** Takes a user's id and notes off the reports that they filed. */
export async function anonymizeReports(
  reporterId: string,
  transaction: Transaction,
): Promise<void> {
  await Report.update(
    { reporterId: null, note: null },
    { where: { reporterId }, transaction },
  );
}

/** Deletes the reports about a user's profile and photos, which leave nothing to review once those are gone. */
export async function deleteReportsAboutUser(
  userId: string,
  transaction: Transaction,
): Promise<void> {
  const photos = await Photo.findAll({
    attributes: ['id'],
    where: { userId },
    transaction,
  });
  await Report.destroy({
    where: { targetId: [userId, ...photos.map(photo => photo.id)] },
    transaction,
  });
}
