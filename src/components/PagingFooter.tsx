import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing, useTheme } from '../theme';
import { Button } from './Button';

/** For a list's `onEndReached`. A running refetch is left to finish, as it replaces the cursor. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetching) {
    void query.fetchNextPage();
  }
}

/** The end of a paged list while its next page loads, or after that failed. */
export function PagingFooter({ query }: { query: UseInfiniteQueryResult }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('loading')}
        color={colors.primaryText}
        style={styles.spinner}
      />
    );
  }
  return query.isFetchNextPageError ? (
    <Button
      title={t('loadMoreFailed')}
      variant="text"
      onPress={() => loadNextPage(query)}
    />
  ) : null;
}

const styles = StyleSheet.create({ spinner: { padding: spacing.md } });
