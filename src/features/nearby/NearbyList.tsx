import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { ErrorState } from '../../components/ErrorState';
import { useCurrentMinute } from '../../components/useCurrentMinute';
import { VirtualList } from '../../components/VirtualList';
import { useIsOffline } from '../../offline/useIsOffline';
import { radii, spacing, useTheme } from '../../theme';
import { FeedFooter } from './FeedFooter';
import { FeedNotices } from './FeedNotices';
import { createFeedRows, type FeedRow } from './feedRows';
import { FeedSkeleton } from './FeedSkeleton';
import { CategoryRow } from './filters/CategoryRow';
import { FilterBar } from './filters/FilterBar';
import { countActiveFilters, type FiltersProps } from './filters/filters';
import { SortButton } from './filters/SortButton';
import { Highlights } from './highlights/Highlights';
import { MealRow } from './MealRow';
import { NoMeals } from './NoMeals';
import { SectionHeading } from './SectionHeading';
import { UnpricedRow } from './UnpricedRow';
import type { NearbyFeed } from './useNearbyFeed';

/** The list starts this far under the location bar, behind its rounded corners. */
const BAR_OVERLAP = radii.sheet;

interface NearbyListProps extends FiltersProps {
  feed: NearbyFeed;
}

export function NearbyList({ feed, ...filtersProps }: NearbyListProps) {
  const { t } = useTranslation('nearby');
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const { filters } = filtersProps;
  const { query, pages, overview } = feed;
  const minuteStart = useCurrentMinute();
  const rows = useMemo(
    () => createFeedRows(pages ?? [], filters, new Date(minuteStart)),
    [pages, filters, minuteStart],
  );
  const listRef = useRef<FlashListRef<FeedRow>>(null);
  useScrollToTop(listRef);

  const isLoading = !pages && !query.error;
  const hasFilterBar =
    rows.length > 0 || isLoading || countActiveFilters(filters) > 0;
  const hasCategoryRow =
    hasFilterBar && (!isOffline || filters.category !== undefined);
  const mealsHeading = (
    <SectionHeading
      title={t('sections.cheapEats')}
      action={<SortButton {...filtersProps} />}
    />
  );

  function renderRow({ item: row }: { item: FeedRow }) {
    if (!overview) {
      return null;
    }
    switch (row.type) {
      case 'mealsHeading':
        return mealsHeading;
      case 'meal':
        return (
          <MealRow
            restaurant={row.restaurant}
            meal={row.meal}
            moreMealCount={row.moreMealCount}
            maxPrice={filters.maxPrice}
            city={overview.city}
          />
        );
      case 'highlights':
        return (
          <Highlights
            overview={overview}
            isFollowedByMeals={row.isFollowedByMeals}
          />
        );
      case 'unpricedHeading':
        return (
          <SectionHeading
            {...t('sections.unpriced', { returnObjects: true })}
          />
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
        {mealsHeading}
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
              {hasFilterBar && <FilterBar {...filtersProps} />}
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
