import { Op, type Transaction } from 'sequelize';
import { createNotFoundError } from '../../http/api-error.js';
import { Foodlist } from '../../models/foodlist.js';
import { Meal } from '../../models/meal.js';
import { Photo } from '../../models/photo.js';
import { Report, type ReportTargetType } from '../../models/report.js';
import { Restaurant } from '../../models/restaurant.js';
import { User } from '../../models/user.js';
import type { NewReport } from './schemas.js';

const TARGET_COUNTERS: Record<
  ReportTargetType,
  (id: string) => Promise<number>
> = {
  profile: id => User.count({ where: { id } }),
  profile_photo: id =>
    User.count({ where: { id, photoId: { [Op.not]: null } } }),
  photo: id => Photo.count({ where: { id, status: 'approved' } }),
  list: id => Foodlist.scope('published').count({ where: { id } }),
  restaurant: id => Restaurant.count({ where: { id } }),
  meal: id => Meal.count({ where: { id } }),
};

/** Files a report for the team. Repeating one that is still open adds nothing. */
export async function createReport(
  reporterId: string,
  report: NewReport,
): Promise<void> {
  if ((await TARGET_COUNTERS[report.targetType](report.targetId)) === 0) {
    throw createNotFoundError('report_target', report.targetId);
  }
  // Unlike create, bulkCreate accepts that an ignored duplicate returns no row.
  await Report.bulkCreate([{ ...report, reporterId }], {
    ignoreDuplicates: true,
  });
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
