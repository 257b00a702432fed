import {
  mkdir,
  opendir,
  readFile,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import {
  IMAGE_SIZES,
  type ImageSize,
  type ImageVariants,
} from './image-variants.js';

export interface MediaStorage {
  /** Stores every size of an image. If a write fails, no file remains. */
  saveImage(imageId: string, variants: ImageVariants): Promise<void>;
  readImage(imageId: string, size: ImageSize): Promise<Buffer>;
  /** Deletes every size of an image. Absent files are not an error. */
  deleteImage(imageId: string): Promise<void>;
  /** Yields the image id of each file that was written before `cutoff`. */
  listImageIds(cutoff: Date): AsyncIterable<string>;
}

const FILE_NAME_PATTERN = /^(?<imageId>[0-9a-f-]{36})\.[a-z]+\.jpg$/;

/** Stores images as `<directory>/<first two characters>/<id>.<size>.jpg`. */
export function createMediaStorage(directory: string): MediaStorage {
  const getSubdirectory = (imageId: string) =>
    path.join(directory, imageId.slice(0, 2));
  const getFilePath = (imageId: string, size: ImageSize) =>
    path.join(getSubdirectory(imageId), `${imageId}.${size}.jpg`);

  async function deleteImage(imageId: string) {
    for (const size of IMAGE_SIZES) {
      await rm(getFilePath(imageId, size), { force: true });
    }
  }

  return {
    deleteImage,

    async saveImage(imageId, variants) {
      await mkdir(getSubdirectory(imageId), { recursive: true });
      try {
        for (const size of IMAGE_SIZES) {
          // The database row is committed next, so the bytes must be on disk.
          await writeFile(getFilePath(imageId, size), variants[size], {
            flush: true,
          });
        }
      } catch (error) {
        await deleteImage(imageId);
        throw error;
      }
    },

    readImage: (imageId, size) => readFile(getFilePath(imageId, size)),

    async *listImageIds(cutoff) {
      await mkdir(directory, { recursive: true });
      for await (const entry of await opendir(directory, { recursive: true })) {
        const imageId = FILE_NAME_PATTERN.exec(entry.name)?.groups?.imageId;
        if (imageId === undefined) continue;
        const { mtime } = await stat(path.join(entry.parentPath, entry.name));
        if (mtime < cutoff) yield imageId;
      }
    },
  };
}
