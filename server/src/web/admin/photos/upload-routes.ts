import { z } from 'zod';
import { MAX_PHOTO_BYTES } from '../../../domain/limits.js';
import { ApiError, createFieldError } from '../../../http/api-error.js';
import { Photo, PHOTO_CATEGORIES } from '../../../models/photo.js';
import { storePhotoFiles } from '../../../modules/photos/photo-files.js';
import { addTeamPhoto } from '../../../modules/photos/restaurant-photos.js';
import { defineForm, type FormContext } from '../form-guards/define-form.js';
import { SUBJECTS } from '../form-guards/subjects.js';
import { parseForm } from '../forms.js';
import { findPage, readListQuery } from '../paging.js';
import { getRestaurantAndCity } from '../restaurants/read-restaurants.js';
import { definePage, readIdParameter } from '../route.js';
import { createUploadParser, listUploadedFiles } from '../uploads.js';

const MAX_FILE_COUNT = 8;
const IMAGE_ERROR_TEXTS: Partial<Record<ApiError['code'], string>> = {
  unsupported_image: 'isn’t a JPEG or HEIC photo',
  image_too_large: 'has too many pixels',
};

const uploadFormSchema = z.object({ category: z.enum(PHOTO_CATEGORIES) });

const photosPage = definePage(
  '/restaurants/:id/photos',
  'restaurants/photos',
  async ({ request }) => {
    const restaurantId = readIdParameter(request);
    return {
      ...(await getRestaurantAndCity(restaurantId)),
      limits: { MAX_FILE_COUNT, MAX_PHOTO_BYTES },
      PHOTO_CATEGORIES,
      page: await findPage(
        Photo.scope('notWithdrawn'),
        {
          where: { restaurantId, status: 'approved' },
          include: ['meal'],
          order: [['createdAt', 'DESC'], 'id'],
        },
        readListQuery(request).page,
      ),
    };
  },
);

/** Stores the files in order, and stops at the first that is not a usable photo. */
async function submitPhotos({
  request,
  actor,
  dependencies,
  runAction,
}: FormContext) {
  const restaurantId = readIdParameter(request);
  const { category } = parseForm(uploadFormSchema, request);
  const files = listUploadedFiles(request);
  if (files.length === 0) {
    throw createFieldError('invalid_input', 'files', 'Choose a photo');
  }
  for (const [index, { originalname, buffer }] of files.entries()) {
    try {
      await storePhotoFiles(buffer, dependencies.mediaStorage, id =>
        runAction(async transaction => {
          await addTeamPhoto(
            { id, restaurantId, category, userId: actor.id },
            transaction,
          );
          return { type: 'photo_added', restaurantId };
        }),
      );
    } catch (error) {
      const cause = error instanceof ApiError && IMAGE_ERROR_TEXTS[error.code];
      if (!cause) throw error;
      throw createFieldError(
        'invalid_input',
        'files',
        `${originalname} ${cause}${index > 0 ? '. The photos before it were added' : ''}`,
      );
    }
  }
  return {
    notice: files.length === 1 ? 'Photo added' : `${files.length} photos added`,
  };
}

export const photoUploadRoutes = [
  photosPage,
  {
    ...defineForm(
      '/restaurants/:id/photos',
      SUBJECTS.restaurant,
      submitPhotos,
      photosPage,
    ),
    parseBody: createUploadParser('files', {
      fileSize: MAX_PHOTO_BYTES,
      files: MAX_FILE_COUNT,
    }),
  },
];
