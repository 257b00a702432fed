import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { getErrorMessage, hasErrorCode } from '../../api/errors';
import { useRestaurant, type RestaurantDetail } from '../../api/restaurants';
import { useRefetchAfterRemoval } from '../../api/useRefetchAfterRemoval';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import { createThemedStyles } from '../../theme';
import { RestaurantPage } from './RestaurantPage';
import { RestaurantSkeleton } from './RestaurantSkeleton';

function MessageLayout({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <ScreenHeader />
      <ScrollView contentContainerStyle={styles.message}>{children}</ScrollView>
    </View>
  );
}

/** For a removed restaurant, or with no `restaurant`, one that does not exist. */
function UnavailableState({ restaurant }: { restaurant?: RestaurantDetail }) {
  const { t } = useTranslation('restaurants');
  const navigation = useNavigation();
  const findAnotherAction = {
    title: t('unavailable.findAnother'),
    onPress: () =>
      navigation.navigate('Tabs', { screen: 'Nearby' }, { pop: true }),
  };
  if (!restaurant) {
    return (
      <EmptyState
        illustration="compass"
        title={t('unavailable.notFound')}
        message={t('unavailable.notFoundMessage')}
        action={findAnotherAction}
      />
    );
  }
  const { name, removalReason, mergedIntoId } = restaurant;
  return (
    <EmptyState
      illustration="pin"
      title={t(
        removalReason === 'closed'
          ? 'unavailable.closed'
          : 'unavailable.removed',
        { name },
      )}
      message={t(`removalReasons.${removalReason ?? 'other'}`)}
      action={
        mergedIntoId
          ? {
              title: t('unavailable.openListing'),
              onPress: () =>
                navigation.navigate('Restaurant', {
                  restaurantId: mergedIntoId,
                }),
            }
          : findAnotherAction
      }
    />
  );
}

export function RestaurantScreen({
  route,
}: StaticScreenProps<{ restaurantId: string; mealId?: string }>) {
  const styles = useStyles();
  const query = useRestaurant(route.params.restaurantId);
  const { refreshing, onRefresh } = usePullToRefresh(query.refetch);
  const { data: restaurant, error } = query;

  // A mistyped link has an id that the API rejects as invalid.
  const isNotFound =
    hasErrorCode(error, 'restaurant_not_found') ||
    hasErrorCode(error, 'invalid_input');

  const isUnavailable = isNotFound || restaurant?.status === 'removed';
  useRefetchAfterRemoval(isUnavailable);

  if (isUnavailable) {
    return (
      <MessageLayout>
        <UnavailableState
          restaurant={restaurant?.status === 'removed' ? restaurant : undefined}
        />
      </MessageLayout>
    );
  }
  if (restaurant) {
    return (
      <RestaurantPage
        key={restaurant.id}
        restaurant={restaurant}
        updatedAt={query.dataUpdatedAt}
        openedMealId={route.params.mealId}
        isRefreshing={refreshing}
        onRefresh={onRefresh}
      />
    );
  }
  if (error) {
    return (
      <MessageLayout>
        <ErrorState
          message={getErrorMessage(error)}
          onRetry={() => void query.refetch()}
        />
      </MessageLayout>
    );
  }
  return (
    <View style={styles.screen}>
      <RestaurantSkeleton />
      <ScreenHeader />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  message: { flexGrow: 1, justifyContent: 'center' },
}));
