import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getErrorMessage, isOfflineError } from '../../../api/errors';
import type { City } from '../../../api/types';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { SectionLabel } from '../../../components/SectionLabel';
import { ListSkeleton } from '../../../components/Skeleton';
import { VirtualList } from '../../../components/VirtualList';
import { useSelectedLocation } from '../../../context/LocationContext';
import type { RestaurantChoice } from '../../../offline/queueTypes';
import { createRestaurantChoice } from '../../../offline/restaurantChoice';
import { useIsOffline } from '../../../offline/useIsOffline';
import { spacing } from '../../../theme';
import { matchesQuery } from '../nameMatching';
import { RestaurantRow } from './RestaurantRow';
import { useQueuedRestaurants } from './useQueuedRestaurants';
import { useRestaurantSearch } from './useRestaurantSearch';

interface RestaurantListProps {
  city: City;
  query: string;
  onSelect: (restaurant: RestaurantChoice) => void;
}

export function RestaurantList({ city, query, onSelect }: RestaurantListProps) {
  const { t } = useTranslation('prices');
  const isOffline = useIsOffline();
  const { mode } = useSelectedLocation();
  const { restaurants, isPending, error, refetch } = useRestaurantSearch(query);
  const queuedRestaurants = useQueuedRestaurants().filter(({ name }) =>
    matchesQuery(name, query),
  );
  const items = [...queuedRestaurants, ...restaurants];
  const isSearching = query.trim() !== '';

  function renderEmptyState() {
    if (isPending) {
      return <ListSkeleton />;
    }
    if (error && !isOfflineError(error)) {
      return (
        <ErrorState
          isCompact
          message={getErrorMessage(error)}
          onRetry={() => void refetch()}
        />
      );
    }
    return (
      <EmptyState
        isCompact
        illustration={isSearching ? 'magnifier' : 'cityscape'}
        title={
          isSearching || error
            ? t('picker.noMatches')
            : t('picker.noRestaurants', { city: city.name })
        }
        message={t('picker.emptyMessage')}
      />
    );
  }

  return (
    <VirtualList
      data={items}
      keyExtractor={item => ('id' in item ? item.id : item.clientId)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Each query is a new list, which must start from its first row.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          {isOffline && (
            <OfflineBanner
              message={t('picker.offline')}
              style={styles.banner}
            />
          )}
          {items.length > 0 && !isSearching && (
            <SectionLabel style={styles.heading}>
              {t(`picker.heading.${mode}`, { city: city.name })}
            </SectionLabel>
          )}
        </>
      }
      ListEmptyComponent={renderEmptyState()}
      renderItem={({ item }) => (
        <RestaurantRow
          restaurant={item}
          onPress={() =>
            onSelect('id' in item ? createRestaurantChoice(item, city) : item)
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.screen, marginBottom: spacing.xs },
  heading: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
