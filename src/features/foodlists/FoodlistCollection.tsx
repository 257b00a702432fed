import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import type { FoodlistSummary } from '../../api/foodlists';
import { EmptyState, type EmptyStateProps } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { loadNextPage, PagingFooter } from '../../components/PagingFooter';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import { VirtualList } from '../../components/VirtualList';
import { formatTimestamp } from '../../format';
import { useIsOffline } from '../../offline/useIsOffline';
import { spacing } from '../../theme';
import { FoodlistCard, FoodlistCardsSkeleton } from './FoodlistCard';
import { useToggleFollow } from './useToggleFollow';

interface FoodlistCollectionProps {
  query: UseInfiniteQueryResult<FoodlistSummary[]>;
  emptyState: EmptyStateProps;
}

/** A paged list of cards with its loading, empty, error and offline states. */
export function FoodlistCollection({
  query,
  emptyState,
}: FoodlistCollectionProps) {
  const { t } = useTranslation('foodlists');
  const isOffline = useIsOffline();
  const toggleFollow = useToggleFollow();
  const refreshProps = usePullToRefresh(query.refetch);

  const banner = isOffline && query.data && (
    <OfflineBanner
      message={t('offlineLists', {
        time: formatTimestamp(query.dataUpdatedAt),
      })}
      style={styles.banner}
    />
  );

  if (query.isPending) {
    return <FoodlistCardsSkeleton />;
  }
  if (!query.data?.length) {
    return (
      <ScrollView contentContainerStyle={[styles.content, styles.placeholder]}>
        {banner}
        {query.data ? (
          <EmptyState {...emptyState} />
        ) : (
          <ErrorState
            message={getErrorMessage(query.error)}
            onRetry={() => void query.refetch()}
          />
        )}
      </ScrollView>
    );
  }
  return (
    <VirtualList
      data={query.data}
      keyExtractor={list => list.id}
      renderItem={({ item }) => (
        <FoodlistCard list={item} onToggleFollow={toggleFollow} />
      )}
      ListHeaderComponent={banner || null}
      ListFooterComponent={<PagingFooter query={query} />}
      // A newly followed list is inserted at the top, where it must be visible.
      maintainVisibleContentPosition={{ disabled: true }}
      {...refreshProps}
      onEndReached={() => loadNextPage(query)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  placeholder: { flexGrow: 1 },
  banner: { marginHorizontal: spacing.screen, marginBottom: spacing.md },
});
