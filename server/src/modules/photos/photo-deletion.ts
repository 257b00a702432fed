import { Op, type Transaction } from 'sequelize';
import { runInTransaction } from '../../database/connection.js';
import type { MediaStorage } from '../../integrations/media/index.js';
import { Photo } from '../../models/photo.js';
import { getDateDaysAgo } from '../../time.js';
import { changePhotos, type PhotoFilter } from './change-photos.js';
import { deletePhotoFiles } from './photo-files.js';

/** For this long the team can reverse a rejection, and the author can see it. */
const REJECTED_PHOTO_RETENTION_DAYS = 30;
const DELETION_BATCH_SIZE = 100;

/** Deletes the photos that match `where`, and their files after the commit. Returns their count. */
export async function deletePhotos(
  where: PhotoFilter,
  mediaStorage: MediaStorage,
  transaction: Transaction,
): Promise<number> {
  return changePhotos(where, transaction, async photos => {
    if (photos.length === 0) {
      return 0;
    }
    const photoIds = photos.map(photo => photo.id);
    await Photo.destroy({ where: { id: photoIds }, transaction });

    await deletePhotoFiles(photoIds, mediaStorage, transaction);
    return photos.length;
  });
}

export async function deleteExpiredRejectedPhotos(
  mediaStorage: MediaStorage,
): Promise<void> {
  const where = {
    status: 'rejected',
    reviewedAt: { [Op.lt]: getDateDaysAgo(REJECTED_PHOTO_RETENTION_DAYS) },
  };
  for (;;) {
    const photos = await Photo.findAll({
      attributes: ['id'],
      where,
      limit: DELETION_BATCH_SIZE,
    });
    if (photos.length === 0) {
      return;
    }
    await runInTransaction(transaction =>
      deletePhotos(
        { ...where, id: photos.map(photo => photo.id) },
        mediaStorage,
        transaction,
      ),
    );
  }
}
