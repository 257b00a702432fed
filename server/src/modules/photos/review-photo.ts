import type { Transaction } from 'sequelize';
import { createNotFoundError } from '../../http/api-error.js';
import type { MediaStorage } from '../../integrations/media/index.js';
import { Photo } from '../../models/photo.js';
import { refreshRestaurantSummaries } from '../summaries/refresh-summaries.js';
import { lockPhotos } from './lock-photos.js';
import { deletePhotos } from './photo-deletion.js';
import { lockProfilePhotos } from './profile-photos.js';

type Decision = 'approved' | 'rejected';

/** The author may have deleted the photo while the caller waited for its lock. */
async function updateStatus(
  photoId: string,
  status: Decision,
  transaction: Transaction,
) {
  const [rowCount] = await Photo.update(
    { status },
    { where: { id: photoId }, transaction },
  );
  if (rowCount === 0) {
    throw createNotFoundError('photo', photoId);
  }
}

/** Records a moderator's decision, which may reverse an earlier one. An approved profile photo replaces the previous one. */
export async function reviewPhoto(
  photoId: string,
  decision: Decision,
  mediaStorage: MediaStorage,
  transaction: Transaction,
): Promise<void> {
  const [photo] = await lockPhotos({ id: photoId }, transaction);
  if (!photo) {
    throw createNotFoundError('photo', photoId);
  }
  if (photo.restaurantId) {
    await updateStatus(photoId, decision, transaction);
    await refreshRestaurantSummaries([photo.restaurantId], transaction);
    return;
  }

  const user = await lockProfilePhotos(photo.userId, transaction);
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
