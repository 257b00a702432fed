export { processImage } from './image-decoder.js';
export {
  createImageVariants,
  IMAGE_SIZES,
  type ImageSize,
} from './image-variants.js';
export { createMediaStorage, type MediaStorage } from './media-storage.js';
