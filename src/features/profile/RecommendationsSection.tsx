import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import {
  useUserRecommendations,
  type Profile,
  type RecommendedRestaurant,
} from '../../api/users';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { Illustration } from '../../components/Illustration';
import { ListRow } from '../../components/ListRow';
import { loadNextPage } from '../../components/PagingFooter';
import { RestaurantImage } from '../../components/RestaurantImage';
import { ListSkeleton } from '../../components/Skeleton';
import { useIsLargeText } from '../../components/useIsLargeText';
import { formatCategory, joinDetails } from '../../format';
import { Section } from './Section';

const IMAGE_SIZE = 56;

export function RecommendationsSection({ profile }: { profile: Profile }) {
  const { t } = useTranslation('profile');
  const query = useUserRecommendations(profile.id);
  const count = profile.contributions.recommendationCount;

  function renderRestaurants() {
    if (query.data?.length) {
      return query.data.map(restaurant => (
        <RestaurantRow key={restaurant.id} restaurant={restaurant} />
      ));
    }
    if (count === 0 || query.data) {
      return (
        <ListRow
          leading={<Illustration name="heart" tint="pink" size={44} />}
          title={t('recommendations.emptyTitle')}
          subtitle={t('recommendations.emptyMessage', profile)}
        />
      );
    }
    return query.error ? (
      <ErrorState
        isCompact
        message={getErrorMessage(query.error)}
        isRetrying={query.isFetching}
        onRetry={() => void query.refetch()}
      />
    ) : (
      <ListSkeleton rowCount={2} imageSize={IMAGE_SIZE} />
    );
  }

  return (
    <Section title={t('recommendations.title', { count })}>
      {renderRestaurants()}
      {query.hasNextPage && (
        <Button
          title={t(
            `recommendations.${query.isFetchNextPageError ? 'retry' : 'more'}`,
          )}
          variant="text"
          isLoading={query.isFetchingNextPage}
          onPress={() => loadNextPage(query)}
        />
      )}
    </Section>
  );
}

function RestaurantRow({ restaurant }: { restaurant: RecommendedRestaurant }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      leading={
        !isLargeText && (
          <RestaurantImage restaurant={restaurant} size={IMAGE_SIZE} />
        )
      }
      title={restaurant.name}
      subtitle={joinDetails(formatCategory(restaurant), restaurant.cityName)}
      onPress={() =>
        navigation.dispatch(
          StackActions.push('Restaurant', { restaurantId: restaurant.id }),
        )
      }
    />
  );
}
