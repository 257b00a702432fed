import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorMessage } from '../../api/errors';
import {
  useMyRecommendations,
  useWithdrawRestaurant,
  type Recommendation,
} from '../../api/restaurants';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { loadNextPage, PagingFooter } from '../../components/PagingFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ListSkeleton } from '../../components/Skeleton';
import { showToast } from '../../components/Toast';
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
  const withdrawal = useWithdrawRestaurant();
  const [selected, setSelected] = useState<Recommendation['restaurant']>();
  const [isConfirming, setIsConfirming] = useState(false);

  function withdrawRestaurant(restaurantId: string) {
    withdrawal.mutate(restaurantId, {
      onSuccess: () => showToast(t('recommendations.withdraw.done'), 'info'),
      onError: error => showToast(getErrorMessage(error), 'error'),
      onSettled: () => setIsConfirming(false),
    });
  }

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
        renderItem={({ item }) => (
          <RecommendationCard
            recommendation={item}
            onWithdraw={() => {
              setSelected(item.restaurant);
              setIsConfirming(true);
            }}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={<PagingFooter query={query} />}
        {...refreshProps}
        onEndReached={() => loadNextPage(query)}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      />
      {selected && (
        <ConfirmDialog
          isVisible={isConfirming}
          isDestructive
          isLoading={withdrawal.isPending}
          title={t('recommendations.withdraw.title')}
          message={t('recommendations.withdraw.message', {
            name: selected.name,
          })}
          confirmLabel={t('recommendations.withdraw.confirm')}
          cancelLabel={t('recommendations.withdraw.cancel')}
          onConfirm={() => withdrawRestaurant(selected.id)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  banner: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
  message: { marginTop: spacing.xxl },
}));
