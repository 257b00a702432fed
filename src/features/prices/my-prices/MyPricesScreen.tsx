import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorMessage } from '../../../api/errors';
import {
  useDeletePriceReport,
  useOwnPriceReports,
  type OwnPriceReport,
} from '../../../api/prices';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ListSkeleton } from '../../../components/Skeleton';
import { showToast } from '../../../components/Toast';
import { useIsOffline } from '../../../offline/useIsOffline';
import { colors, spacing } from '../../../theme';
import { OwnPriceCard } from './OwnPriceCard';
import { PRICE_CARD_IMAGE_SIZE } from '../PriceCard';
import { PendingQueueCard } from '../PendingQueueCard';

export function MyPricesScreen() {
  const { t } = useTranslation(['prices', 'common']);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const reports = useOwnPriceReports();
  const removal = useDeletePriceReport();
  const [selectedReport, setSelectedReport] = useState<OwnPriceReport>();
  const [isAsking, setIsAsking] = useState(false);
  const [isRefreshing, setIsRefreshing] = useState(false);

  function removeReport(reportId: string) {
    removal.mutate(reportId, {
      onSuccess: () => showToast(t('saved.undone'), 'info'),
      onError: error => showToast(getErrorMessage(error), 'error'),
      onSettled: () => setIsAsking(false),
    });
  }

  async function refreshReports() {
    setIsRefreshing(true);
    await reports.refetch();
    setIsRefreshing(false);
  }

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
      <FlashList
        data={reports.data}
        keyExtractor={report => report.id}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={isRefreshing}
        onRefresh={() => void refreshReports()}
        onEndReached={() => {
          if (reports.hasNextPage && !reports.isFetching) {
            void reports.fetchNextPage();
          }
        }}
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
        ListFooterComponent={
          <View style={styles.row}>
            {reports.isFetchingNextPage && (
              <ActivityIndicator
                aria-label={t('common:loading')}
                color={colors.primary}
              />
            )}
            {reports.isFetchNextPageError && !reports.isFetching && (
              <Button
                title={t('myPrices.loadMore')}
                variant="text"
                onPress={() => void reports.fetchNextPage()}
              />
            )}
          </View>
        }
        renderItem={({ item }) => (
          <View style={styles.row}>
            <OwnPriceCard
              report={item}
              onRemove={() => {
                setSelectedReport(item);
                setIsAsking(true);
              }}
            />
          </View>
        )}
      />
      {selectedReport && (
        <ConfirmDialog
          isVisible={isAsking}
          isDestructive
          isLoading={removal.isPending}
          title={t('myPrices.removeTitle')}
          message={t('myPrices.removeMessage', {
            dishName: selectedReport.meal.dishName,
          })}
          confirmLabel={t('myPrices.removeConfirm')}
          onConfirm={() => removeReport(selectedReport.id)}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  row: { marginHorizontal: spacing.screen, marginVertical: 6 },
  state: { paddingTop: 64 },
});
