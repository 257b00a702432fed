import type { InferAttributes, Transaction, WhereOptions } from 'sequelize';
import type { MediaStorage } from '../../integrations/media/index.js';
import { Photo } from '../../models/photo.js';
import { lockRestaurants } from '../summaries/lock-restaurant.js';
import { refreshRestaurantSummaries } from '../summaries/refresh-summaries.js';
import { deletePhotoFiles } from './photo-files.js';

/** Deletes the photos that match `where`, and their files after the commit. Returns their count. */
export async function deletePhotos(
  where: WhereOptions<InferAttributes<Photo>>,
  mediaStorage: MediaStorage,
  transaction: Transaction,
): Promise<number> {
  const photos = await Photo.findAll({ where, transaction });
  if (photos.length === 0) {
    return 0;
  }
  const photoIds = photos.map(photo => photo.id);
  const restaurantIds = photos.flatMap(photo => photo.restaurantId ?? []);
  await lockRestaurants(restaurantIds, transaction);
  await Photo.destroy({ where: { id: photoIds }, transaction });
  await refreshRestaurantSummaries(restaurantIds, transaction);
  await deletePhotoFiles(photoIds, mediaStorage, transaction);
  return photos.length;
}

/** Deletes the restaurant and profile photos of member `userId`. */
export async function deleteMemberPhotos(
  userId: string,
  mediaStorage: MediaStorage,
  transaction: Transaction,
): Promise<void> {
  await deletePhotos({ userId }, mediaStorage, transaction);
}
