import { z } from 'zod';
import { ApiError } from '../../../http/api-error.js';
import { idSchema, parseInput } from '../../../http/validation.js';
import { IMAGE_SIZES } from '../../../integrations/media/index.js';
import { Photo, PHOTO_STATUSES } from '../../../models/photo.js';
import { sendPrivatePhoto } from '../../../modules/photos/media-router.js';
import { reviewPhoto } from '../../../modules/photos/review-photo.js';
import { parseForm } from '../forms.js';
import { CONSOLE_PAGE_SIZE, findPage, readListQuery } from '../paging.js';
import {
  defineForm,
  definePage,
  readIdParameter,
  runAction,
  type ConsoleRoute,
} from '../route.js';

const querySchema = z.object({
  status: z.enum(PHOTO_STATUSES).catch('pending'),
  selected: z.string().optional(),
});

const reviewFormSchema = z.object({
  decision: z.enum(['approved', 'rejected']),
  /** The status that the page showed. */
  status: z.enum(PHOTO_STATUSES),
  // One checked checkbox arrives as a string, and several as an array.
  photoIds: z
    .preprocess(
      value => [value ?? []].flat(),
      z.array(idSchema).max(CONSOLE_PAGE_SIZE),
    )
    .default([]),
});

function definePhotoPage(path: string, isProfile: boolean): ConsoleRoute {
  return definePage(path, 'photos', async ({ request }) => {
    const { status, selected } = parseInput(querySchema, request.query);
    const page = await findPage(
      Photo.scope([isProfile ? 'ofProfiles' : 'ofRestaurants', 'notWithdrawn']),
      {
        where: { status },
        include: ['restaurant', 'meal'],
        order: [['createdAt', status === 'pending' ? 'ASC' : 'DESC'], 'id'],
      },
      readListQuery(request).page,
    );
    return { page, isProfile, status, isAllSelected: selected === 'all' };
  });
}

export const photoRoutes: ConsoleRoute[] = [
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
  defineForm('/photos/review', async ({ request, actor, dependencies }) => {
    const { decision, status, photoIds } = parseForm(reviewFormSchema, request);
    if (photoIds.length === 0) {
      throw new ApiError(422, 'no_photo_selected', 'photoIds is empty');
    }
    // A photo that was deleted or withdrawn, or that a teammate decided on since the page loaded, is skipped.
    const photos = await Photo.scope('notWithdrawn').findAll({
      where: { id: photoIds, status },
      order: ['createdAt'],
    });
    // One transaction each, so that the batch never holds two restaurants' locks.
    for (const { id, userId, restaurantId } of photos) {
      await runAction(actor, async transaction => {
        await reviewPhoto(id, decision, dependencies.mediaStorage, transaction);
        return { type: `photo_${decision}`, userId, restaurantId };
      });
    }
    const skippedCount = photoIds.length - photos.length;
    const summary = `${photos.length} ${photos.length === 1 ? 'photo' : 'photos'} ${decision}`;
    return {
      notice:
        skippedCount > 0
          ? `${summary}; ${skippedCount} already reviewed or deleted`
          : summary,
    };
  }),
];
