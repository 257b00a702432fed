import { z } from 'zod';
import { runInTransaction } from '../../database/connection.js';
import { createNotFoundError } from '../../http/api-error.js';
import { defineRateLimit } from '../../http/rate-limit.js';
import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema, idSchema } from '../../http/validation.js';
import { clientIdSchema } from '../client-mutations/run-once.js';
import { deletePhotos } from './photo-deletion.js';
import {
  deleteProfilePhotos,
  findLatestProfilePhoto,
  submitProfilePhoto,
} from './profile-photos.js';
import { addRestaurantPhoto } from './restaurant-photos.js';
import {
  photoCategorySchema,
  photoSchema,
  presentPhoto,
  restaurantPhotoSchema,
} from './schemas.js';

const uploadRateLimit = defineRateLimit({
  name: 'photo-uploads',
  points: 60,
  durationSeconds: 3600,
});

export const photoRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/restaurants/{id}/photos',
    operationId: 'createRestaurantPhoto',
    summary:
      'Add a JPEG or HEIC photo, hidden from others until it is approved',
    access: 'user',
    params: idParamsSchema,
    hasPhoto: true,
    body: z.object({
      category: photoCategorySchema,
      mealId: idSchema.optional(),
      clientId: clientIdSchema.optional(),
    }),
    rateLimit: uploadRateLimit,
    response: restaurantPhotoSchema,
    status: 201,
    handle: ({ viewer, params, body, photo, dependencies }) =>
      addRestaurantPhoto(
        viewer,
        { ...body, restaurantId: params.id, upload: photo },
        dependencies.mediaStorage,
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/photos/{id}',
    operationId: 'deletePhoto',
    summary: "Delete one of the user's own photos and its files",
    access: 'user',
    params: idParamsSchema,
    async handle({ viewer, params: { id }, dependencies }) {
      const photoCount = await runInTransaction(transaction =>
        deletePhotos(
          { id, userId: viewer.id },
          dependencies.mediaStorage,
          transaction,
        ),
      );
      if (photoCount === 0) {
        throw createNotFoundError('photo', id);
      }
    },
  }),
  defineRoute({
    method: 'get',
    path: '/me/photo',
    operationId: 'getProfilePhoto',
    summary: "The user's latest profile photo and its review status",
    access: 'user',
    response: z.object({ photo: z.union([photoSchema, z.null()]) }),
    async handle({ viewer }) {
      const photo = await findLatestProfilePhoto(viewer.id);
      return { photo: photo && presentPhoto(photo) };
    },
  }),
  defineRoute({
    method: 'put',
    path: '/me/photo',
    operationId: 'submitProfilePhoto',
    summary: 'Submit a profile photo for review',
    access: 'user',
    hasPhoto: true,
    rateLimit: uploadRateLimit,
    response: photoSchema,
    handle: async ({ viewer, photo, dependencies }) =>
      presentPhoto(
        await submitProfilePhoto(viewer.id, photo, dependencies.mediaStorage),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/photo',
    operationId: 'deleteProfilePhoto',
    summary: "Delete the user's approved and pending profile photos",
    access: 'user',
    handle: ({ viewer, dependencies }) =>
      deleteProfilePhotos(viewer.id, dependencies.mediaStorage),
  }),
];
