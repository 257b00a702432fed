import { z } from 'zod';
import { getPhotoUrl } from '../../http/photo-urls.js';
import {
  PHOTO_CATEGORIES,
  PHOTO_STATUSES,
  type Photo,
} from '../../models/photo.js';

export const photoCategorySchema = z.enum(PHOTO_CATEGORIES);

const photoFields = {
  id: z.string(),
  url: z.string(),
  thumbnailUrl: z.string(),
  status: z.enum(PHOTO_STATUSES),
};

export const photoSchema = z.object(photoFields).meta({ id: 'Photo' });

export const restaurantPhotoSchema = z
  .object({
    ...photoFields,
    category: photoCategorySchema,
    author: z.object({ id: z.string(), username: z.string() }),
    createdAt: z.iso.datetime().meta({
      description:
        "To all but the author, the day in the restaurant's city, at 00:00 UTC.",
    }),
  })
  .meta({ id: 'RestaurantPhoto' });

export type PhotoResponse = z.output<typeof photoSchema>;
export type RestaurantPhoto = z.output<typeof restaurantPhotoSchema>;

export function presentPhoto({
  id,
  status,
}: Pick<Photo, 'id' | 'status'>): PhotoResponse {
  return {
    id,
    url: getPhotoUrl(id, 'full'),
    thumbnailUrl: getPhotoUrl(id, 'thumbnail'),
    status,
  };
}
