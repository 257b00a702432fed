import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { useIsOffline } from '../../offline/useIsOffline';
import { spacing } from '../../theme';
import { FeedSkeleton } from './FeedSkeleton';
import type { NearbyFeed } from './useNearbyFeed';

export function FeedFooter({
  feed: { query, loadMore },
}: {
  feed: NearbyFeed;
}) {
  const { t } = useTranslation(['nearby', 'common']);
  const isOffline = useIsOffline();
  return (
    <View style={styles.footer}>
      {query.isFetchingNextPage && <FeedSkeleton cardCount={2} />}
      {query.isFetchNextPageError && !query.isFetching && (
        <Notice
          tone="warning"
          message={t(isOffline ? 'pageOffline' : 'pageFailed')}
          action={{ title: t('common:retry'), onPress: () => void loadMore() }}
          style={styles.notice}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingBottom: spacing.screen },
  notice: { marginHorizontal: spacing.screen, marginTop: spacing.sm },
});
