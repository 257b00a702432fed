import type { InferAttributes, Transaction, WhereOptions } from 'sequelize';
import { Photo } from '../../models/photo.js';
import { lockRestaurants } from '../summaries/lock-restaurant.js';

export type PhotoFilter = WhereOptions<InferAttributes<Photo>>;

export function listRestaurantIds(photos: Photo[]): string[] {
  return photos.flatMap(photo => photo.restaurantId ?? []);
}

/** Locks the restaurants of the photos that match `where`, and returns the photos as they are under those locks. */
export async function lockPhotos(
  where: PhotoFilter,
  transaction: Transaction,
): Promise<Photo[]> {
  const lockedIds = listRestaurantIds(
    await Photo.findAll({ where, transaction }),
  );
  await lockRestaurants(lockedIds, transaction);
  const photos = await Photo.findAll({ where, transaction });
  // A merge can move a photo while this waits for its restaurant.
  const hasPhotoMoved = listRestaurantIds(photos).some(
    id => !lockedIds.includes(id),
  );
  return hasPhotoMoved ? lockPhotos(where, transaction) : photos;
}
