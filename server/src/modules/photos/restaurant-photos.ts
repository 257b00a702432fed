import type { Transaction } from 'sequelize';
import { ApiError, createNotFoundError } from '../../http/api-error.js';
import type { MediaStorage } from '../../integrations/media/index.js';
import { Meal } from '../../models/meal.js';
import { Photo, type PhotoCategory } from '../../models/photo.js';
import { runOnce } from '../client-mutations/run-once.js';
import {
  changeRestaurantAsTeam,
  changeRestaurantAsUser,
} from '../restaurant-changes/change-restaurants.js';
import { storePhotoFiles } from './photo-files.js';
import type { RestaurantPhotoRow } from './queries.js';
import { presentPhoto, type RestaurantPhoto } from './schemas.js';

/** Per user and restaurant. Rejected photos do not count. */
export const MAX_PHOTOS_PER_USER = 5;

interface PhotoSubmission {
  restaurantId: string;
  upload: Buffer;
  category: PhotoCategory;
  mealId?: string;
  clientId?: string;
}

export function presentRestaurantPhoto(
  row: RestaurantPhotoRow,
): RestaurantPhoto {
  const { category, author, createdAt } = row;
  return {
    ...presentPhoto(row),
    category,
    author,
    createdAt: new Date(createdAt).toISOString(),
  };
}

/** Exact under concurrent uploads, because `transaction` holds the restaurant's lock. */
export async function assertBelowPhotoLimit(
  restaurantId: string,
  userId: string,
  transaction: Transaction,
): Promise<void> {
  const photoCount = await Photo.count({
    where: { restaurantId, userId, status: ['pending', 'approved'] },
    transaction,
  });
  if (photoCount >= MAX_PHOTOS_PER_USER) {
    throw new ApiError(
      422,
      'photo_limit_reached',
      `Limit of ${MAX_PHOTOS_PER_USER} photos reached`,
    );
  }
}

/** Stores a pending photo, once per client id. */
export async function addRestaurantPhoto(
  author: RestaurantPhoto['author'],
  { restaurantId, upload, category, mealId, clientId }: PhotoSubmission,
  mediaStorage: MediaStorage,
): Promise<RestaurantPhoto> {
  const userId = author.id;
  const stored = await storePhotoFiles(upload, mediaStorage, photoId =>
    runOnce(
      { userId, operation: 'photo', clientId: clientId ?? photoId },
      transaction =>
        changeRestaurantAsUser(
          restaurantId,
          userId,
          transaction,
          async restaurant => {
            await assertBelowPhotoLimit(restaurant.id, userId, transaction);
            if (
              mealId &&
              !(await Meal.count({
                where: { id: mealId, restaurantId: restaurant.id },
                transaction,
              }))
            ) {
              throw createNotFoundError('meal', mealId);
            }
            const { status, createdAt } = await Photo.create(
              {
                id: photoId,
                restaurantId: restaurant.id,
                userId,
                mealId,
                category,
              },
              { transaction },
            );
            return {
              id: photoId,
              status,
              category,
              createdAt: createdAt.toISOString(),
            };
          },
        ),
    ),
  );
  return presentRestaurantPhoto({
    ...stored,
    author: { id: userId, username: author.username },
  });
}

/** Creates the row of a team member's photo, which needs no review and has no limit. Call it inside `storePhotoFiles`. */
export function addTeamPhoto(
  photo: {
    id: string;
    restaurantId: string;
    userId: string;
    category: PhotoCategory;
  },
  transaction: Transaction,
): Promise<Photo> {
  return changeRestaurantAsTeam(photo.restaurantId, transaction, () =>
    Photo.create(
      { ...photo, status: 'approved', reviewedAt: new Date() },
      { transaction },
    ),
  );
}
