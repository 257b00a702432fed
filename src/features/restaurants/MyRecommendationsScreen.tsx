import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorMessage } from '../../api/errors';
import { useMyRecommendations } from '../../api/restaurants';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { loadNextPage, PagingFooter } from '../../components/PagingFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ListSkeleton } from '../../components/Skeleton';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import { VirtualList } from '../../components/VirtualList';
import { useIsOffline } from '../../offline/useIsOffline';
import { createThemedStyles, spacing } from '../../theme';
import { PendingQueueCard } from '../prices/PendingQueueCard';
import { RecommendationCard } from './RecommendationCard';

export function MyRecommendationsScreen() {
  const styles = useStyles();
  const { t } = useTranslation('restaurants');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const query = useMyRecommendations();
  const refreshProps = usePullToRefresh(query.refetch);
  const openForm = () => navigation.navigate('RecommendRestaurant');

  function renderEmptyList() {
    if (query.data) {
      return (
        <EmptyState
          illustration="heart"
          tint="pink"
          title={t('recommendations.emptyTitle')}
          message={t('recommendations.emptyMessage')}
          action={{
            title: t('recommendations.emptyAction'),
            onPress: openForm,
          }}
          style={styles.message}
        />
      );
    }
    return query.error ? (
      <ErrorState
        message={getErrorMessage(query.error)}
        onRetry={() => void query.refetch()}
        style={styles.message}
      />
    ) : (
      <ListSkeleton imageSize={76} />
    );
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader
        title={t('recommendations.title')}
        trailing={
          <IconButton
            icon="add"
            label={t('recommend.title')}
            color="primaryText"
            size={28}
            onPress={openForm}
          />
        }
      />
      {isOffline && query.data && (
        <OfflineBanner
          message={t('recommendations.offline')}
          style={styles.banner}
        />
      )}
      <PendingQueueCard style={styles.banner} />
      <VirtualList
        data={query.data}
        keyExtractor={({ restaurant }) => restaurant.id}
        renderItem={({ item }) => <RecommendationCard recommendation={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={<PagingFooter query={query} />}
        {...refreshProps}
        onEndReached={() => loadNextPage(query)}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  banner: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
  message: { marginTop: spacing.xxl },
}));
