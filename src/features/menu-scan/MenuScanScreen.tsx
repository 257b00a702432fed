import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useRestaurant } from '../../api/restaurants';
import { useRequireUser } from '../../context/useRequireUser';
import { useOfflineQueue } from '../../offline/OfflineQueueContext';
import type { RestaurantChoice } from '../../offline/queueTypes';
import { useInitialRestaurant } from '../prices/restaurant-picker/useInitialRestaurant';
import { CaptureStep } from './CaptureStep';
import { FailureStep } from './FailureStep';
import { ReadingStep } from './ReadingStep';
import { ReviewStep } from './review/ReviewStep';
import { useMenuScan } from './useMenuScan';

type MenuScanParams = {
  restaurantId?: string;
  restaurant?: RestaurantChoice;
  /** The queue entry to correct, in place of a new scan. */
  editedClientId?: string;
};

function NewScan({ params }: { params: MenuScanParams }) {
  const navigation = useNavigation();
  const requireUser = useRequireUser();
  const { scan, startScan, resetScan } = useMenuScan();
  const initial = useInitialRestaurant(params.restaurantId);
  const [chosenRestaurant, setChosenRestaurant] = useState(params.restaurant);
  const restaurant = chosenRestaurant ?? initial.restaurant;
  const restaurantId =
    restaurant?.type === 'existing' ? restaurant.id : undefined;
  // Fetched during the scan, so that the review starts with the listed dishes.
  useRestaurant(restaurantId);

  function openAddMeal() {
    navigation.dispatch(
      StackActions.replace('AddMeal', { restaurant: restaurant ?? undefined }),
    );
  }

  switch (scan?.status) {
    case 'reading':
      return <ReadingStep photo={scan.photo} onCancel={resetScan} />;
    case 'failed':
      return (
        <FailureStep
          errorCode={scan.errorCode}
          // The scan may have failed because the session ended.
          onResend={() => requireUser(() => void startScan(scan), 'addPrice')}
          onRetake={resetScan}
          onAddManually={openAddMeal}
        />
      );
    case 'read':
      return (
        <ReviewStep
          restaurant={scan.restaurant}
          source={{
            photoUri: scan.photo.uri,
            scannedLines: scan.lines,
          }}
          onRetake={resetScan}
        />
      );
    default:
      return (
        <CaptureStep
          restaurant={restaurant}
          isRestaurantLoading={initial.isLoading}
          onRestaurantChange={setChosenRestaurant}
          onCapture={input => void startScan(input)}
          onAddManually={openAddMeal}
        />
      );
  }
}

export function MenuScanScreen({
  route,
}: StaticScreenProps<MenuScanParams | undefined>) {
  const params = route.params ?? {};
  const queue = useOfflineQueue();
  // Read once: the entry may be sent while the user is correcting it.
  const [entry] = useState(() => queue.findEntry(params.editedClientId));

  if (entry?.payload.kind === 'menuLines') {
    const editedEntry = { ...entry, payload: entry.payload };
    return (
      <ReviewStep
        restaurant={entry.payload.restaurant}
        source={{ editedEntry }}
      />
    );
  }
  return <NewScan params={params} />;
}
