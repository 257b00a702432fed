import { z } from 'zod';
import { ApiError } from '../../../http/api-error.js';
import { idSchema, parseInput } from '../../../http/validation.js';
import { IMAGE_SIZES } from '../../../integrations/media/index.js';
import { Photo, PHOTO_STATUSES } from '../../../models/photo.js';
import { sendPrivatePhoto } from '../../../modules/photos/media-router.js';
import { MAX_PHOTOS_PER_USER } from '../../../modules/photos/restaurant-photos.js';
import { reviewPhoto } from '../../../modules/photos/review-photo.js';
import {
  defineForm,
  recordAction,
  runBatch,
} from '../form-guards/define-form.js';
import { lockPhotoVersion } from '../form-guards/subjects.js';
import { parseForm } from '../forms.js';
import { CONSOLE_PAGE_SIZE, findPage, readListQuery } from '../paging.js';
import { definePage, readIdParameter, type ConsoleRoute } from '../route.js';
import { photoUploadRoutes } from './upload-routes.js';

const querySchema = z.object({
  status: z.enum(PHOTO_STATUSES).catch('pending'),
});

const reviewFormSchema = z.object({
  decision: z.enum(['approved', 'rejected']),
  // One checked checkbox arrives as a string, and several as an array.
  photoIds: z
    .preprocess(
      value => [value ?? []].flat(),
      z.array(idSchema).max(CONSOLE_PAGE_SIZE),
    )
    .default([]),
});

function describeReview(
  decision: string,
  photoCount: number,
  errors: ApiError[],
): string {
  const overLimitCount = errors.filter(
    error => error.code === 'photo_limit_reached',
  ).length;
  const changedCount = errors.length - overLimitCount;
  return [
    `${photoCount} ${photoCount === 1 ? 'photo' : 'photos'} ${decision}`,
    changedCount > 0 && `${changedCount} already reviewed or deleted`,
    overLimitCount > 0 &&
      `${overLimitCount} left, since a member can have only ${MAX_PHOTOS_PER_USER} of a restaurant`,
  ]
    .filter(Boolean)
    .join('; ');
}

function definePhotoPage(path: string, isProfile: boolean): ConsoleRoute {
  return definePage(path, 'photos', async ({ request }) => {
    const { status } = parseInput(querySchema, request.query);
    const page = await findPage(
      Photo.scope([isProfile ? 'ofProfiles' : 'ofRestaurants', 'notWithdrawn']),
      {
        where: { status },
        include: ['restaurant', 'meal'],
        order: [['createdAt', status === 'pending' ? 'ASC' : 'DESC'], 'id'],
      },
      readListQuery(request).page,
    );
    return { page, isProfile, status };
  });
}

export const photoRoutes: ConsoleRoute[] = [
  ...photoUploadRoutes,
  definePhotoPage('/photos', false),
  definePhotoPage('/profile-photos', true),
  {
    method: 'get',
    path: '/photos/:id/:size.jpg',
    handle: ({ request, response, dependencies }) =>
      sendPrivatePhoto(
        response,
        readIdParameter(request),
        parseInput(z.enum(IMAGE_SIZES), request.params.size),
        dependencies.mediaStorage,
      ),
  },
  defineForm(
    '/photos/review',
    null,
    async ({ request, actor, dependencies }) => {
      const { decision, photoIds } = parseForm(reviewFormSchema, request);
      if (photoIds.length === 0) {
        throw new ApiError(422, 'no_photo_selected', 'photoIds is empty');
      }
      const { results, errors } = await runBatch(
        request,
        photoIds,
        lockPhotoVersion,
        async (id, transaction) => {
          const { userId, restaurantId } = await reviewPhoto(
            id,
            decision,
            dependencies.mediaStorage,
            transaction,
          );
          await recordAction(
            actor,
            { type: `photo_${decision}`, userId, restaurantId },
            transaction,
          );
        },
      );
      return { notice: describeReview(decision, results.length, errors) };
    },
  ),
];
