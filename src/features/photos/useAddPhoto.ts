import { useNavigation } from '@react-navigation/native';
import { getErrorCodeMessage } from '../../api/errors';
import type { RestaurantDetail } from '../../api/restaurants';
import { showToast } from '../../components/Toast';
import { useRequireUser } from '../../context/useRequireUser';
import { usePhotoPicker } from './usePhotoPicker';

/** Requires sign-in, opens the picker, then navigates to the upload form. */
export function useAddPhoto(restaurant: RestaurantDetail) {
  const navigation = useNavigation();
  const requireUser = useRequireUser();
  const { openPhotoPicker, photoPickerOverlays } = usePhotoPicker(photo =>
    navigation.navigate('AddPhoto', {
      restaurantId: restaurant.id,
      restaurantName: restaurant.name,
      photo,
    }),
  );

  function addPhoto() {
    if (restaurant.isPhotoLimitReached) {
      showToast(getErrorCodeMessage('photo_limit_reached'), 'error');
    } else {
      requireUser(openPhotoPicker, 'addPhoto');
    }
  }

  return { addPhoto, photoPickerOverlays };
}
