import { Router, type Response } from 'express';
import { z } from 'zod';
import { createNotFoundError } from '../../http/api-error.js';
import {
  authenticateRequest,
  type FindViewer,
} from '../../http/authentication.js';
import { idSchema, parseInput } from '../../http/validation.js';
import {
  IMAGE_SIZES,
  type ImageSize,
  type MediaStorage,
} from '../../integrations/media/index.js';
import { isPhotoVisible } from '../visibility/queries.js';

/** A file never changes, but a photo can be removed, so cached copies must expire. */
const PUBLIC_MAX_AGE_SECONDS = 24 * 60 * 60;

const paramsSchema = z.object({ id: idSchema, size: z.enum(IMAGE_SIZES) });

function readPhotoFile(
  photoId: string,
  size: ImageSize,
  mediaStorage: MediaStorage,
): Promise<Buffer> {
  return mediaStorage
    .readImage(photoId, size)
    .catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ENOENT'
        ? createNotFoundError('photo', photoId)
        : error;
    });
}

/** Sends a photo of any status, uncacheable. The caller must have checked that the reader is its owner or the team. */
export async function sendPrivatePhoto(
  response: Response,
  photoId: string,
  size: ImageSize,
  mediaStorage: MediaStorage,
): Promise<void> {
  const file = await readPhotoFile(photoId, size, mediaStorage);
  response.set('Cache-Control', 'no-store').type('jpeg').send(file);
}

/** Serves the URLs that `getPhotoUrl` builds. */
export function createMediaRouter(
  mediaStorage: MediaStorage,
  findViewer: FindViewer,
): Router {
  return Router().get('/media/:id/:size.jpg', async (request, response) => {
    // A cached 404 would outlast the photo's approval.
    response.set('Cache-Control', 'no-store');
    const { id, size } = parseInput(paramsSchema, request.params);
    if (await isPhotoVisible(id, null)) {
      const file = await readPhotoFile(id, size, mediaStorage);
      response
        .set({
          'Cache-Control': `public, max-age=${PUBLIC_MAX_AGE_SECONDS}, immutable`,
          'Cross-Origin-Resource-Policy': 'cross-origin',
          ETag: `"${id}-${size}"`,
        })
        .type('jpeg')
        .send(file);
      return;
    }
    const viewer = await authenticateRequest(request, findViewer);
    if (!(await isPhotoVisible(id, viewer))) {
      throw createNotFoundError('photo', id);
    }
    await sendPrivatePhoto(response, id, size, mediaStorage);
  });
}
