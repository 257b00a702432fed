import type { InferAttributes, Transaction, WhereOptions } from 'sequelize';
import { Photo } from '../../models/photo.js';
import { changeRestaurantsOfRows } from '../restaurant-changes/change-restaurants.js';

export type PhotoFilter = WhereOptions<InferAttributes<Photo>>;

/** Runs `change` on the photos that match `where`, as a change to their restaurants. */
export function changePhotos<Result>(
  where: PhotoFilter,
  transaction: Transaction,
  change: (photos: Photo[]) => Promise<Result>,
): Promise<Result> {
  return changeRestaurantsOfRows(
    () => Photo.findAll({ where, transaction }),
    transaction,
    change,
  );
}
