import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { runInTransaction } from '../../database/connection.js';
import { Photo } from '../../models/photo.js';
import { setCurrentTime } from '../../test/database.js';
import { runDueJobs } from '../../test/due-jobs.js';
import {
  createCity,
  createRestaurant,
  createUser,
} from '../../test/factories.js';
import { usePhotoApp } from '../../test/photo-app.js';
import { createPhoto } from '../../test/photo-factories.js';
import { DAY_MS } from '../../time.js';
import { deletePhotos } from './photo-deletion.js';

const { request, dependencies, mediaStorage, uploadPhoto, listFiles } =
  usePhotoApp();
const { mediaDirectory } = dependencies.config;

let restaurant: Awaited<ReturnType<typeof createRestaurant>>;
let user: Awaited<ReturnType<typeof createUser>>;

beforeEach(async () => {
  restaurant = await createRestaurant(await createCity());
  user = await createUser();
});
afterEach(() => {
  vi.restoreAllMocks();
});

function createSystemError(code: string) {
  return Object.assign(new Error(code), { code });
}

/** The next save writes part of an image and then runs out of space. */
function simulateFullDisk() {
  const { saveImage } = mediaStorage;
  vi.spyOn(mediaStorage, 'saveImage').mockImplementationOnce(
    async (imageId, variants) => {
      await saveImage(imageId, {
        ...variants,
        full: variants.full.subarray(0, 100),
      });
      throw createSystemError('ENOSPC');
    },
  );
}

function runCleanupJobs() {
  setCurrentTime(new Date(Date.now() + DAY_MS));
  return runDueJobs(dependencies);
}

test('a full media directory responds with a 507', async () => {
  simulateFullDisk();

  const { body } = await uploadPhoto(user, restaurant).expect(507);

  expect(body).toEqual({
    code: 'media_storage_failed',
    message: 'photo cannot be written to MEDIA_DIRECTORY (ENOSPC)',
  });
});

test('a full media directory leaves no row or file', async () => {
  simulateFullDisk();

  await uploadPhoto(user, restaurant).expect(507);

  expect(await Photo.count()).toBe(0);
  expect(listFiles()).toEqual([]);
});

test('an unwritable media directory responds with a 507 and leaves no row', async () => {
  // File permissions do not apply to root, so the directory is replaced by a regular file.
  rmSync(mediaDirectory, { recursive: true });
  writeFileSync(mediaDirectory, '');

  const response = await uploadPhoto(user, restaurant);

  rmSync(mediaDirectory);
  mkdirSync(mediaDirectory);
  expect(response).toMatchObject({
    status: 507,
    body: { code: 'media_storage_failed' },
  });
  expect(await Photo.count()).toBe(0);
});

test('a failed upload succeeds with the same client id once there is space', async () => {
  simulateFullDisk();
  await uploadPhoto(user, restaurant, { clientId: 'retry' }).expect(507);

  const { body } = await uploadPhoto(user, restaurant, {
    clientId: 'retry',
  }).expect(201);

  await request(user).get(body.url).expect(200);
});

test('the cleanup job deletes the files that a failed upload could not', async () => {
  simulateFullDisk();
  vi.spyOn(mediaStorage, 'deleteImage').mockRejectedValueOnce(
    createSystemError('EIO'),
  );
  await uploadPhoto(user, restaurant).expect(507);
  expect(listFiles()).toHaveLength(2);

  await runCleanupJobs();

  expect(listFiles()).toEqual([]);
});

test('the cleanup job keeps the files of a stored photo', async () => {
  await uploadPhoto(user, restaurant).expect(201);

  await runCleanupJobs();

  expect(listFiles()).toHaveLength(2);
});

test('a photo deleted while the directory is read-only is unreadable immediately', async () => {
  const photo = await createPhoto(restaurant, user, mediaStorage);
  vi.spyOn(mediaStorage, 'deleteImage').mockRejectedValueOnce(
    createSystemError('EROFS'),
  );

  await request(user).delete(`/photos/${photo.id}`).expect(204);

  await request().get(photo.url).expect(404);
});

test('the cleanup job deletes the files of a photo deleted while the directory was read-only', async () => {
  const photo = await createPhoto(restaurant, user, mediaStorage);
  vi.spyOn(mediaStorage, 'deleteImage').mockRejectedValueOnce(
    createSystemError('EROFS'),
  );

  await request(user).delete(`/photos/${photo.id}`).expect(204);

  await runCleanupJobs();
  expect(listFiles()).toEqual([]);
});

test('a deletion that rolls back keeps the files', async () => {
  const { id, url } = await createPhoto(restaurant, user, mediaStorage);

  const deletion = runInTransaction(async transaction => {
    await deletePhotos({ id }, mediaStorage, transaction);
    throw new Error('rollback');
  });

  await expect(deletion).rejects.toThrow('rollback');
  await request().get(url).expect(200);
});

test('a photo whose file is missing is a 404', async () => {
  const { id, url } = await createPhoto(restaurant, user, mediaStorage);
  await mediaStorage.deleteImage(id);

  await request().get(url).expect(404).expect('Cache-Control', 'no-store');
});
