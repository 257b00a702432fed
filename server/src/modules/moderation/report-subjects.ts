import type { Transaction } from 'sequelize';
import { Foodlist } from '../../models/foodlist.js';
import { Photo } from '../../models/photo.js';
import type { ReportSnapshot } from '../../models/report.js';
import { Restaurant } from '../../models/restaurant.js';
import { User } from '../../models/user.js';
import type { NewReport } from './schemas.js';
import { findSubjectPrice } from './subject-queries.js';

/** What is being reported, as it now stands, and who contributed it. */
export interface ReportSubject {
  snapshot: ReportSnapshot;
  authorId: string | null;
}

/** Null if the target does not exist, or is an unapproved photo or an unpublished list. */
export async function findReportSubject(
  report: NewReport,
  reporterId: string,
  transaction: Transaction,
): Promise<ReportSubject | null> {
  const id = report.targetId;
  switch (report.targetType) {
    case 'profile': {
      const user = await User.findByPk(id, { transaction });
      return user && { snapshot: { name: user.username }, authorId: id };
    }
    case 'profile_photo': {
      const user = await User.findByPk(id, { transaction });
      return user?.photoId
        ? { snapshot: { photoId: user.photoId }, authorId: id }
        : null;
    }
    case 'photo': {
      const where = { id, status: 'approved' };
      const photo = await Photo.findOne({ where, transaction });
      return photo && { snapshot: { photoId: id }, authorId: photo.userId };
    }
    case 'list': {
      const list = await Foodlist.scope('published').findByPk(id, {
        transaction,
      });
      return list && { snapshot: { name: list.title }, authorId: list.ownerId };
    }
    case 'restaurant': {
      const restaurant = await Restaurant.findByPk(id, { transaction });
      return (
        restaurant && {
          snapshot: { name: restaurant.name, address: restaurant.address },
          authorId: restaurant.createdBy,
        }
      );
    }
    case 'meal': {
      const row = await findSubjectPrice(report, reporterId, transaction);
      return row
        ? {
            snapshot: {
              name: row.dishName,
              price: row.price,
              source: row.source,
            },
            authorId: row.userId,
          }
        : null;
    }
  }
}
