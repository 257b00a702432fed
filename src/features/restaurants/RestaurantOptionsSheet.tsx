import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import {
  useDeleteRecommendation,
  type RestaurantDetail,
} from '../../api/restaurants';
import { Sheet } from '../../components/Sheet';
import { SheetRow } from '../../components/SheetRow';
import { showToast } from '../../components/Toast';
import { useRequireUser } from '../../context/useRequireUser';

interface RestaurantOptionsSheetProps {
  restaurant: RestaurantDetail;
  isVisible: boolean;
  onClose: () => void;
  /** Absent until a maps app has been chosen. */
  onChangeMapsApp?: () => void;
}

export function RestaurantOptionsSheet({
  restaurant,
  isVisible,
  onClose,
  onChangeMapsApp,
}: RestaurantOptionsSheetProps) {
  const { t } = useTranslation('restaurants');
  const navigation = useNavigation();
  const requireUser = useRequireUser();
  const deleteRecommendation = useDeleteRecommendation();
  const chosenAction = useRef<(() => void) | null>(null);
  const restaurantId = restaurant.id;

  function chooseAction(action: () => void) {
    chosenAction.current = action;
    onClose();
  }

  function runChosenAction() {
    chosenAction.current?.();
    chosenAction.current = null;
  }

  function openMenuScan() {
    requireUser(
      () => navigation.navigate('MenuScan', { restaurantId }),
      'addPrice',
    );
  }

  function recommendRestaurant() {
    requireUser(
      () => navigation.navigate('RecommendRestaurant', { restaurantId }),
      'recommend',
    );
  }

  function withdrawRecommendation() {
    deleteRecommendation.mutate(restaurantId, {
      onSuccess: () => showToast(t('recommend.withdrawn')),
      onError: error => showToast(getErrorMessage(error), 'error'),
    });
  }

  function reportRestaurant() {
    navigation.navigate('RestaurantCorrection', {
      restaurantId,
      restaurantName: restaurant.name,
    });
  }

  return (
    <Sheet
      title={restaurant.name}
      isVisible={isVisible}
      onClose={onClose}
      onHidden={runChosenAction}
    >
      {restaurant.isRecommended ? (
        <SheetRow
          icon="heart-dislike-outline"
          title={t('options.withdraw')}
          trailing={null}
          onPress={() => chooseAction(withdrawRecommendation)}
        />
      ) : (
        <SheetRow
          icon="heart-outline"
          title={t('options.recommend')}
          onPress={() => chooseAction(recommendRestaurant)}
        />
      )}
      <SheetRow
        icon="scan-outline"
        title={t('options.snapMenu')}
        onPress={() => chooseAction(openMenuScan)}
      />
      {onChangeMapsApp && (
        <SheetRow
          icon="map-outline"
          title={t('options.mapsApp')}
          onPress={() => chooseAction(onChangeMapsApp)}
        />
      )}
      {restaurant.status === 'active' && (
        <SheetRow
          icon="flag-outline"
          title={t('options.report')}
          onPress={() => chooseAction(reportRestaurant)}
        />
      )}
    </Sheet>
  );
}
