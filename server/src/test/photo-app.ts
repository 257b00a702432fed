import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { afterEach } from 'vitest';
import { useTestApp } from './app.js';
import { listMediaFiles, SIDEWAYS_JPEG } from './photo-factories.js';

/** `useTestApp` with a media directory that is emptied after each test, and upload helpers. */
export function usePhotoApp() {
  const { request, dependencies } = useTestApp();
  const { mediaDirectory } = dependencies.config;
  afterEach(() => {
    for (const name of readdirSync(mediaDirectory)) {
      rmSync(path.join(mediaDirectory, name), { recursive: true });
    }
  });

  function uploadPhoto(
    user: { token: string },
    restaurant: { id: string },
    fields: Record<string, string> = {},
    file: Buffer = SIDEWAYS_JPEG,
  ) {
    return request(user)
      .post(`/restaurants/${restaurant.id}/photos`)
      .field({ category: 'food', ...fields })
      .attach('photo', file, 'photo.jpg');
  }

  return {
    request,
    dependencies,
    mediaStorage: dependencies.mediaStorage,
    uploadPhoto,
    listFiles: () => listMediaFiles(mediaDirectory),
  };
}
