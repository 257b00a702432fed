// Files and rows cannot change atomically. So files are written before their row and deleted
// after it, and each change first enqueues a job that deletes the files if they have no row.
import { randomUUID } from 'node:crypto';
import type { Transaction } from 'sequelize';
import { enqueueJob } from '../../database/enqueue-job.js';
import { ApiError } from '../../http/api-error.js';
import {
  createImageVariants,
  type MediaStorage,
} from '../../integrations/media/index.js';
import { Photo } from '../../models/photo.js';
import { HOUR_MS } from '../../time.js';

export const IMAGE_CLEANUP_JOB = 'delete_orphaned_images';

/** Far longer than writing an upload's files and committing its row can take. */
const UPLOAD_CLEANUP_DELAY_MS = HOUR_MS;

/** Deletes the files of each of `photoIds` that has no row. */
export async function deleteOrphanedImages(
  photoIds: string[],
  mediaStorage: MediaStorage,
): Promise<void> {
  const photos = await Photo.findAll({
    attributes: ['id'],
    where: { id: photoIds },
  });
  const storedIds = new Set(photos.map(photo => photo.id));
  for (const photoId of photoIds.filter(id => !storedIds.has(id))) {
    await mediaStorage.deleteImage(photoId);
  }
}

/** A failure does not fail the request: the cleanup job retries it, and logs it if it persists. */
function tryDeleteOrphanedImages(
  photoIds: string[],
  mediaStorage: MediaStorage,
): Promise<void> {
  return deleteOrphanedImages(photoIds, mediaStorage).catch(() => {});
}

function throwStorageError(error: NodeJS.ErrnoException): never {
  throw new ApiError(
    507,
    'media_storage_failed',
    `photo cannot be written to MEDIA_DIRECTORY (${error.code})`,
  );
}

/** Writes the files of `upload`, then calls `createRow`. If that creates no row, no file remains. */
export async function storePhotoFiles<Result>(
  upload: Buffer,
  mediaStorage: MediaStorage,
  createRow: (photoId: string) => Promise<Result>,
): Promise<Result> {
  const variants = await createImageVariants(upload);
  const photoId = randomUUID();
  await enqueueJob(
    IMAGE_CLEANUP_JOB,
    { photoIds: [photoId] },
    { runAt: new Date(Date.now() + UPLOAD_CLEANUP_DELAY_MS) },
  );
  try {
    await mediaStorage.saveImage(photoId, variants).catch(throwStorageError);
    return await createRow(photoId);
  } finally {
    await tryDeleteOrphanedImages([photoId], mediaStorage);
  }
}

/** Deletes the files of `photoIds` once `transaction`, which deletes their rows, has committed. */
export async function deletePhotoFiles(
  photoIds: string[],
  mediaStorage: MediaStorage,
  transaction: Transaction,
): Promise<void> {
  await enqueueJob(IMAGE_CLEANUP_JOB, { photoIds }, { transaction });
  transaction.afterCommit(() =>
    tryDeleteOrphanedImages(photoIds, mediaStorage),
  );
}
