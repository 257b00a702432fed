import { Op, type Transaction } from 'sequelize';
import { runInTransaction } from '../../database/connection.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { MediaStorage } from '../../integrations/media/index.js';
import { Photo } from '../../models/photo.js';
import { User } from '../../models/user.js';
import { deletePhotos } from './photo-deletion.js';
import { storePhotoFiles } from './photo-files.js';

/** Every change to a user's profile photos takes this lock first. */
export async function lockProfilePhotos(
  userId: string,
  transaction: Transaction,
): Promise<User> {
  const user = await User.findByPk(userId, {
    lock: transaction.LOCK.NO_KEY_UPDATE,
    transaction,
  });
  if (!user) {
    throw createNotFoundError('user', userId);
  }
  return user;
}

/** The photo that the user submitted last, whatever its status. */
export function findLatestProfilePhoto(userId: string): Promise<Photo | null> {
  return Photo.scope('ofProfiles').findOne({
    where: { userId },
    order: [['createdAt', 'DESC']],
  });
}

/** Replaces an earlier unapproved photo. An approved one stays on the profile until this one is approved. */
export function submitProfilePhoto(
  userId: string,
  upload: Buffer,
  mediaStorage: MediaStorage,
): Promise<Photo> {
  return storePhotoFiles(upload, mediaStorage, id =>
    runInTransaction(async transaction => {
      await lockProfilePhotos(userId, transaction);
      await deletePhotos(
        { userId, category: 'profile', status: { [Op.ne]: 'approved' } },
        mediaStorage,
        transaction,
      );
      return Photo.create({ id, userId, category: 'profile' }, { transaction });
    }),
  );
}

export function deleteProfilePhotos(
  userId: string,
  mediaStorage: MediaStorage,
): Promise<void> {
  return runInTransaction(async transaction => {
    await lockProfilePhotos(userId, transaction);
    await deletePhotos(
      { userId, category: 'profile' },
      mediaStorage,
      transaction,
    );
  });
}
