import { Router, type Response } from 'express';
import sql from 'sql-template-tag';
import { z } from 'zod';
import { selectRows } from '../../database/query.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../http/api-error.js';
import { authenticateRequest } from '../../http/route.js';
import { idSchema, parseInput } from '../../http/validation.js';
import {
  IMAGE_SIZES,
  type ImageSize,
  type MediaStorage,
} from '../../integrations/media/index.js';
import type { Photo } from '../../models/photo.js';

/** A file never changes, but a photo can be taken down, and caches must let go of it. */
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
export function createMediaRouter({ mediaStorage }: Dependencies): Router {
  return Router().get('/media/:id/:size.jpg', async (request, response) => {
    // A cached 404 would outlast the photo's approval.
    response.set('Cache-Control', 'no-store');
    const { id, size } = parseInput(paramsSchema, request.params);
    const [photo] = await selectRows<Pick<Photo, 'status' | 'userId'>>(
      sql`SELECT status, user_id AS "userId" FROM photos WHERE id = ${id}`,
    );
    if (photo?.status === 'approved') {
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
    const viewer = await authenticateRequest(request);
    if (!photo || photo.userId !== viewer?.id) {
      throw createNotFoundError('photo', id);
    }
    await sendPrivatePhoto(response, id, size, mediaStorage);
  });
}
