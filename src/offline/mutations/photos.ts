import { ApiError } from '../../api/errors';
import {
  uploadRestaurantPhoto,
  type RestaurantPhotoUpload,
} from '../../api/photos';
import type { Payload } from '../queueTypes';
import type { MutationHandler, SendContext, StepResult } from './types';

interface PhotoSubject {
  restaurantId: string;
  restaurantName: string;
  dishName?: string;
}

async function sendPhoto(
  { restaurantId, ...names }: PhotoSubject,
  upload: RestaurantPhotoUpload,
  { fileStore, onProgress }: SendContext,
): Promise<StepResult> {
  if (!(await fileStore.hasPhoto(upload.photo))) {
    throw new ApiError(404, {
      code: 'photo_missing',
      message: `The queued photo ${upload.photo.uri} does not exist.`,
    });
  }
  onProgress(0);
  const { id } = await uploadRestaurantPhoto(fileStore, restaurantId, {
    ...upload,
    onProgress,
  });
  return {
    undoPayload: { kind: 'removal', reportIds: [], photoId: id, ...names },
  };
}

export const mealPhotoHandler: MutationHandler<Payload<'mealPhoto'>> = {
  changes: ['photos'],
  isUpload: true,
  isUndoable: () => true,
  send: ({ restaurant, mealId, dishName, photo, photoClientId }, context) =>
    sendPhoto(
      {
        restaurantId: restaurant.id,
        restaurantName: restaurant.name,
        dishName,
      },
      { photo, category: 'food', mealId, clientId: photoClientId },
      context,
    ),
};

export const restaurantPhotoHandler: MutationHandler<
  Payload<'restaurantPhoto'>
> = {
  changes: ['photos'],
  isUpload: true,
  isUndoable: () => true,
  send: ({ restaurantId, restaurantName, photo, category }, context) =>
    sendPhoto(
      { restaurantId, restaurantName },
      { photo, category, clientId: context.clientId },
      context,
    ),
};
