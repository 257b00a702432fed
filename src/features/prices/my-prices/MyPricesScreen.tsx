import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorMessage } from '../../../api/errors';
import { useOwnPriceReports, type OwnPriceReport } from '../../../api/prices';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { loadNextPage, PagingFooter } from '../../../components/PagingFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ListSkeleton } from '../../../components/Skeleton';
import { showToast } from '../../../components/Toast';
import { usePullToRefresh } from '../../../components/usePullToRefresh';
import { VirtualList } from '../../../components/VirtualList';
import { useOfflineQueue } from '../../../offline/OfflineQueueContext';
import { useIsOffline } from '../../../offline/useIsOffline';
import { createThemedStyles, spacing } from '../../../theme';
import { PendingQueueCard } from '../PendingQueueCard';
import { PRICE_CARD_IMAGE_SIZE } from '../PriceCard';
import { OwnPriceCard } from './OwnPriceCard';

export function MyPricesScreen() {
  const styles = useStyles();
  const { t } = useTranslation('prices');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const reports = useOwnPriceReports();
  const queue = useOfflineQueue();
  const [selectedReport, setSelectedReport] = useState<OwnPriceReport>();
  const [isConfirming, setIsConfirming] = useState(false);
  const refreshProps = usePullToRefresh(reports.refetch);

  const removal = useMutation({
    mutationFn: ({ id, meal, restaurant }: OwnPriceReport) =>
      queue.submitOrThrow({
        kind: 'removal',
        reportIds: [id],
        photoId: null,
        dishName: meal.dishName,
        restaurantName: restaurant.name,
      }),
    onSuccess: ({ status }) =>
      showToast(
        t(status === 'sent' ? 'saved.undone' : 'removalOutcomes.waiting'),
        'info',
      ),
    onError: error => showToast(getErrorMessage(error), 'error'),
    onSettled: () => setIsConfirming(false),
  });

  function renderEmptyState() {
    if (reports.data) {
      return (
        <EmptyState
          illustration="receipt"
          title={t('myPrices.emptyTitle')}
          message={t('myPrices.emptyMessage')}
          action={{
            title: t('myPrices.add'),
            onPress: () => navigation.navigate('AddMeal', {}),
          }}
          style={styles.state}
        />
      );
    }
    return reports.error ? (
      <ErrorState
        message={getErrorMessage(reports.error)}
        onRetry={() => void reports.refetch()}
        isRetrying={reports.isFetching}
        style={styles.state}
      />
    ) : (
      <ListSkeleton imageSize={PRICE_CARD_IMAGE_SIZE} />
    );
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader title={t('myPrices.title')} />
      <VirtualList
        data={reports.data}
        keyExtractor={report => report.id}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
        maintainVisibleContentPosition={{ disabled: true }}
        {...refreshProps}
        onEndReached={() => loadNextPage(reports)}
        ListHeaderComponent={
          <>
            {isOffline && reports.data && (
              <View style={styles.row}>
                <OfflineBanner updatedAt={reports.dataUpdatedAt} />
              </View>
            )}
            <PendingQueueCard style={styles.row} />
          </>
        }
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={<PagingFooter query={reports} />}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <OwnPriceCard
              report={item}
              onRemove={() => {
                setSelectedReport(item);
                setIsConfirming(true);
              }}
            />
          </View>
        )}
      />
      {selectedReport && (
        <ConfirmDialog
          isVisible={isConfirming}
          isDestructive
          isLoading={removal.isPending}
          title={t('myPrices.removeTitle')}
          message={t('myPrices.removeMessage', {
            dishName: selectedReport.meal.dishName,
          })}
          confirmLabel={t('myPrices.removeConfirm')}
          onConfirm={() => removal.mutate(selectedReport)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  row: { marginHorizontal: spacing.screen, marginVertical: 6 },
  state: { paddingTop: 64 },
}));
