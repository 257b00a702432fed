import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSearchGroup, type SearchGroup } from '../../api/search';
import { OfflineBanner } from '../../components/OfflineBanner';
import { loadNextPage, PagingFooter } from '../../components/PagingFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { ListSkeleton } from '../../components/Skeleton';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import { VirtualList } from '../../components/VirtualList';
import { useIsOffline } from '../../offline/useIsOffline';
import { createThemedStyles, radii, spacing } from '../../theme';
import { NoMatches } from './NoMatches';
import { ResultRow } from './ResultRow';
import { getResultId, type Result } from './resultTypes';
import { SearchFailure } from './SearchFailure';
import { useCachedResults, useSearchParams } from './useSearchSources';

/** Every result of one group. */
export function SearchGroupScreen({
  route,
}: StaticScreenProps<{ group: SearchGroup; query: string }>) {
  const { group, query } = route.params;
  const styles = useStyles();
  const { t } = useTranslation('search');
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const search = useSearchGroup(group, useSearchParams(query));
  const cachedResults = useCachedResults(query, isOffline && !search.data);
  const results: Result[] = search.data ?? cachedResults?.[group] ?? [];
  const refreshProps = usePullToRefresh(search.refetch);

  function renderEmptyState() {
    if (search.error) {
      return <SearchFailure error={search.error} search={search} />;
    }
    return search.data ? <NoMatches /> : <ListSkeleton />;
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader title={t('groupTitle', { query })} />
      <VirtualList
        data={results}
        keyExtractor={getResultId}
        contentContainerStyle={{
          paddingHorizontal: spacing.screen,
          paddingBottom: insets.bottom + spacing.lg,
        }}
        maintainVisibleContentPosition={{ disabled: true }}
        {...refreshProps}
        onEndReached={() => loadNextPage(search)}
        ListHeaderComponent={
          results.length > 0 ? (
            <View style={styles.header}>
              {isOffline && (
                <OfflineBanner
                  updatedAt={search.dataUpdatedAt}
                  message={cachedResults && t('offline.savedResults')}
                />
              )}
              <SectionLabel>{t(`groups.${group}`)}</SectionLabel>
            </View>
          ) : null
        }
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={<PagingFooter query={search} />}
        renderItem={({ item, index }) => (
          <View
            style={[
              styles.row,
              index === 0 && styles.firstRow,
              index === results.length - 1 && styles.lastRow,
            ]}
          >
            <ResultRow result={item} />
          </View>
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1 },
  header: { gap: spacing.lg, paddingVertical: spacing.sm },
  row: { backgroundColor: colors.card },
  firstRow: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
