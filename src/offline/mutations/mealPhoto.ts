import { ApiError } from '../../api/errors';
import { uploadRestaurantPhoto } from '../../api/photos';
import type { Payload } from '../queueTypes';
import type { MutationHandler } from './types';

export const mealPhotoHandler: MutationHandler<Payload<'mealPhoto'>> = {
  changes: ['photos'],
  isUpload: true,
  isUndoable: () => true,
  async send({ restaurant, mealId, photo, photoClientId }, { fileStore }) {
    if (!(await fileStore.hasPhoto(photo))) {
      throw new ApiError(404, {
        code: 'photo_missing',
        message: `The queued photo ${photo.uri} does not exist.`,
      });
    }
    const { id } = await uploadRestaurantPhoto(fileStore, restaurant.id, {
      photo,
      category: 'food',
      mealId,
      clientId: photoClientId,
    });
    return { undoPayload: { kind: 'removal', reportIds: [], photoId: id } };
  },
};
