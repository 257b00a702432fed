import { useNavigation } from '@react-navigation/native';
import { getErrorCodeMessage } from '../../api/errors';
import type { RestaurantDetail } from '../../api/restaurants';
import { showToast } from '../../components/Toast';
import { useRequireMember } from '../../context/useRequireMember';
import { usePhotoPicker } from './usePhotoPicker';

/** Leads from Add photo through sign-in and the picker to the upload form. */
export function useAddPhoto(restaurant: RestaurantDetail) {
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  const { openPhotoPicker, photoPickerOverlays } = usePhotoPicker(photo =>
    navigation.navigate('AddPhoto', { restaurantId: restaurant.id, photo }),
  );

  function addPhoto() {
    if (restaurant.isPhotoLimitReached) {
      showToast(getErrorCodeMessage('photo_limit_reached'), 'error');
    } else {
      requireMember(openPhotoPicker, 'addPhoto');
    }
  }

  return { addPhoto, photoPickerOverlays };
}
