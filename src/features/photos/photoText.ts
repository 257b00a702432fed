import type { RestaurantPhoto } from '../../api/photos';
import { joinDetails } from '../../format';
import { i18n } from '../../i18n';

const t = i18n.getFixedT(null, 'photos');

function getPhotoValues(photo: RestaurantPhoto, photos: RestaurantPhoto[]) {
  return {
    category: t(`categories.${photo.category}`),
    position: photos.indexOf(photo) + 1,
    total: photos.length,
  };
}

/** "Food · 1/4" */
export function formatPhotoCaption(
  photo: RestaurantPhoto,
  photos: RestaurantPhoto[],
): string {
  const values = getPhotoValues(photo, photos);
  return joinDetails(
    values.category,
    photos.length > 1 && t('position', values),
  );
}

/** The accessible name: "Food photo 1 of 4". */
export function describePhoto(
  photo: RestaurantPhoto,
  photos: RestaurantPhoto[],
): string {
  return joinDetails(
    t('description', getPhotoValues(photo, photos)),
    photo.status !== 'approved' && t(`statuses.${photo.status}`),
  );
}
