import { readdirSync, readFileSync } from 'node:fs';
import sharp from 'sharp';
import { runInTransaction } from '../database/connection.js';
import type { MediaStorage } from '../integrations/media/index.js';
import type { PhotoCategory, PhotoStatus } from '../models/photo.js';
import { addRestaurantPhoto } from '../modules/photos/restaurant-photos.js';
import { reviewPhoto } from '../modules/photos/review-photo.js';

const RED_AND_BLUE_HALVES = Buffer.from(
  `<svg xmlns="http://www.w3.org/2000/svg" width="128" height="64">
    <rect width="64" height="64" fill="red"/><rect x="64" width="64" height="64" fill="blue"/>
  </svg>`,
);

/** Stored as 128 × 64 with GPS metadata. Upright it is 64 × 128, red above blue. */
export const SIDEWAYS_JPEG = await sharp(RED_AND_BLUE_HALVES)
  .withMetadata({ orientation: 6 })
  .withExifMerge({
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' },
  })
  .jpeg()
  .toBuffer();

/** `SIDEWAYS_JPEG` encoded by heif-enc, with its rotation in an `irot` box, as phones write it. */
export const SIDEWAYS_HEIC = readFileSync(
  new URL('fixtures/sideways.heic', import.meta.url),
);

export function listMediaFiles(mediaDirectory: string): string[] {
  return readdirSync(mediaDirectory, {
    recursive: true,
    encoding: 'utf8',
  }).filter(name => name.endsWith('.jpg'));
}

export function setPhotoStatus(
  photoId: string,
  status: 'approved' | 'rejected',
  mediaStorage: MediaStorage,
) {
  return runInTransaction(transaction =>
    reviewPhoto(photoId, status, mediaStorage, transaction),
  );
}

/** A restaurant photo with its files, approved unless `status` says otherwise. */
export async function createPhoto(
  restaurant: { id: string },
  author: { id: string; username: string },
  mediaStorage: MediaStorage,
  {
    status = 'approved',
    category = 'food',
  }: { status?: PhotoStatus; category?: PhotoCategory } = {},
) {
  const photo = await addRestaurantPhoto(
    author,
    { restaurantId: restaurant.id, upload: SIDEWAYS_JPEG, category },
    mediaStorage,
  );
  if (status !== 'pending') {
    await setPhotoStatus(photo.id, status, mediaStorage);
  }
  return photo;
}
