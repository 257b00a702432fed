import type { ImageSize } from '../integrations/media/image-variants.js';

export function getPhotoUrl(photoId: string, size: ImageSize): string {
  return `/media/${photoId}/${size}.jpg`;
}
