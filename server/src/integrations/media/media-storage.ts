import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  IMAGE_SIZES,
  type ImageSize,
  type ImageVariants,
} from './image-variants.js';

export interface MediaStorage {
  /** Stores every size of an image. After a failure, the caller deletes what was written. */
  saveImage(imageId: string, variants: ImageVariants): Promise<void>;
  readImage(imageId: string, size: ImageSize): Promise<Buffer>;
  /** Deletes every size of an image. Absent files are not an error. */
  deleteImage(imageId: string): Promise<void>;
}

/** Stores images as `<directory>/<first two characters>/<id>.<size>.jpg`. */
export function createMediaStorage(directory: string): MediaStorage {
  const getSubdirectory = (imageId: string) =>
    path.join(directory, imageId.slice(0, 2));
  const getFilePath = (imageId: string, size: ImageSize) =>
    path.join(getSubdirectory(imageId), `${imageId}.${size}.jpg`);

  return {
    async saveImage(imageId, variants) {
      await mkdir(getSubdirectory(imageId), { recursive: true });
      for (const size of IMAGE_SIZES) {
        // The database row is committed next, so the bytes must be on disk.
        await writeFile(getFilePath(imageId, size), variants[size], {
          flush: true,
        });
      }
    },

    async deleteImage(imageId) {
      for (const size of IMAGE_SIZES) {
        await rm(getFilePath(imageId, size), { force: true });
      }
    },

    readImage: (imageId, size) => readFile(getFilePath(imageId, size)),
  };
}
