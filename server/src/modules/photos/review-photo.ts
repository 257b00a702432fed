import type { Transaction } from 'sequelize';
import { createNotFoundError } from '../../http/api-error.js';
import type { MediaStorage } from '../../integrations/media/index.js';
import { Photo } from '../../models/photo.js';
import { changePhotos } from './change-photos.js';
import { deletePhotos } from './photo-deletion.js';
import { lockProfilePhotos } from './profile-photos.js';
import { assertBelowPhotoLimit } from './restaurant-photos.js';

type Decision = 'approved' | 'rejected';

/** The author may have deleted the photo while the caller waited for its lock. */
async function updateStatus(
  photoId: string,
  status: Decision,
  transaction: Transaction,
) {
  const [rowCount] = await Photo.update(
    { status, reviewedAt: new Date() },
    { where: { id: photoId }, transaction },
  );
  if (rowCount === 0) {
    throw createNotFoundError('photo', photoId);
  }
}

/** Records a moderator's decision, which may reverse an earlier one. An approved profile photo replaces the previous one. Returns the photo as it was. */
export function reviewPhoto(
  photoId: string,
  decision: Decision,
  mediaStorage: MediaStorage,
  transaction: Transaction,
): Promise<Photo> {
  return changePhotos({ id: photoId }, transaction, async ([photo]) => {
    if (!photo) {
      throw createNotFoundError('photo', photoId);
    }
    if (
      photo.restaurantId &&
      photo.status === 'rejected' &&
      decision === 'approved'
    ) {
      await assertBelowPhotoLimit(
        photo.restaurantId,
        photo.userId,
        transaction,
      );
    }
    await (photo.restaurantId
      ? updateStatus(photoId, decision, transaction)
      : reviewProfilePhoto(photo, decision, mediaStorage, transaction));
    return photo;
  });
}

async function reviewProfilePhoto(
  { id: photoId, userId }: Photo,
  decision: Decision,
  mediaStorage: MediaStorage,
  transaction: Transaction,
): Promise<void> {
  const user = await lockProfilePhotos(userId, transaction);
  const previousPhotoId = user.photoId;
  await updateStatus(photoId, decision, transaction);
  if (decision === 'approved') {
    await user.update({ photoId }, { transaction });
    if (previousPhotoId && previousPhotoId !== photoId) {
      await deletePhotos({ id: previousPhotoId }, mediaStorage, transaction);
    }
  } else if (previousPhotoId === photoId) {
    await user.update({ photoId: null }, { transaction });
  }
}
