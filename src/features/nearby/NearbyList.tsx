import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import type { NearbyFilters } from '../../api/nearby';
import { ErrorState } from '../../components/ErrorState';
import { VirtualList } from '../../components/VirtualList';
import { useIsOffline } from '../../offline/useIsOffline';
import { radii, spacing, useTheme } from '../../theme';
import { CategoryRow } from './CategoryRow';
import { FavouritesRow } from './FavouritesRow';
import { FeedFooter } from './FeedFooter';
import { FeedNotices } from './FeedNotices';
import { createFeedRows, type FeedRow } from './feedRows';
import { FeedSkeleton } from './FeedSkeleton';
import { FilterBar } from './FilterBar';
import { hasActiveFilter } from './filters';
import { MealRow } from './MealRow';
import { NoMeals } from './NoMeals';
import { SectionHeading } from './SectionHeading';
import { UnpricedRow } from './UnpricedRow';
import { useNearbyFeed } from './useNearbyFeed';

/** The list starts this far under the location bar, behind its rounded corners. */
const BAR_OVERLAP = radii.sheet;

export function NearbyList() {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const [filters, setFilters] = useState<NearbyFilters>({});
  const feed = useNearbyFeed(filters);
  const { query, overview } = feed;
  const pages = query.isPlaceholderData ? undefined : query.data?.pages;
  const rows = useMemo(() => createFeedRows(pages ?? []), [pages]);
  const listRef = useRef<FlashListRef<FeedRow>>(null);
  useScrollToTop(listRef);

  const filtersProps = {
    filters,
    // Offline a filter can only be cleared, and only the unfiltered list is sure to be cached.
    onChange: (nextFilters: NearbyFilters) =>
      setFilters(isOffline ? {} : nextFilters),
  };
  const isLoading = !pages && !query.error;
  const hasFilterBar = rows.length > 0 || isLoading || hasActiveFilter(filters);
  const hasCategoryRow =
    hasFilterBar && (!isOffline || filters.category !== undefined);

  function renderRow({ item: row }: { item: FeedRow }) {
    if (!overview) {
      return null;
    }
    switch (row.type) {
      case 'heading':
        return <SectionHeading section={row.section} />;
      case 'meal':
        return (
          <MealRow
            restaurant={row.restaurant}
            meal={row.meal}
            city={overview.city}
          />
        );
      case 'favourites':
        return (
          <FavouritesRow favourites={row.favourites} city={overview.city} />
        );
      case 'unpriced':
        return <UnpricedRow restaurant={row.restaurant} />;
      case 'noMeals':
        return <NoMeals isCompact overview={overview} {...filtersProps} />;
    }
  }

  function renderPlaceholder() {
    if (pages && overview) {
      return <NoMeals overview={overview} {...filtersProps} />;
    }
    if (query.error) {
      return (
        <ErrorState
          message={getErrorMessage(query.error)}
          isRetrying={query.isFetching}
          onRetry={() => void query.refetch()}
        />
      );
    }
    return (
      <View>
        <SectionHeading section="cheapEats" />
        <FeedSkeleton cardCount={5} />
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <VirtualList
        ref={listRef}
        testID="nearby-list"
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={renderRow}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => void feed.loadMore()}
        onEndReachedThreshold={1.5}
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={feed.isRefreshing}
            onRefresh={() => void feed.refresh()}
            progressViewOffset={BAR_OVERLAP}
            colors={[colors.primaryText]}
            tintColor={hasCategoryRow ? colors.textInverse : colors.primaryText}
            progressBackgroundColor={colors.card}
            style={styles.refreshControl}
          />
        }
        ListHeaderComponent={
          <View style={styles.header}>
            {hasCategoryRow && <CategoryRow {...filtersProps} />}
            <View style={styles.controls}>
              <FeedNotices feed={feed} />
              {hasFilterBar && (
                <FilterBar
                  {...filtersProps}
                  priceSteps={overview?.priceSteps ?? []}
                />
              )}
            </View>
          </View>
        }
        ListEmptyComponent={renderPlaceholder()}
        ListEmptyComponentStyle={styles.placeholder}
        ListFooterComponent={<FeedFooter feed={feed} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginTop: -BAR_OVERLAP },
  content: { flexGrow: 1 },
  // iOS draws the spinner behind the list's content, which includes the category row's gradient.
  refreshControl: { zIndex: 1 },
  header: { paddingTop: BAR_OVERLAP },
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
  },
  placeholder: { flexGrow: 1 },
});
