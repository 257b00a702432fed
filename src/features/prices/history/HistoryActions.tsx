import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { formatPrice } from '../../../format';
import { spacing } from '../../../theme';
import {
  useConfirmPrice,
  useIsPriceQueued,
  type MealSummary,
} from '../useConfirmPrice';
import { useOpenDifferentPrice } from '../useOpenDifferentPrice';

interface HistoryActionsProps {
  summary: MealSummary;
  canConfirm: boolean;
}

export function HistoryActions({ summary, canConfirm }: HistoryActionsProps) {
  const { restaurant, meal, city } = summary;
  const { t } = useTranslation('prices');
  const openDifferentPrice = useOpenDifferentPrice(summary);
  const confirmation = useMutation({ mutationFn: useConfirmPrice('replace') });
  const isQueued =
    useIsPriceQueued(restaurant.id, meal.dishName) && !confirmation.isPending;

  return (
    <View style={styles.actions}>
      {isQueued && <Notice icon="cloud-upload" message={t('history.queued')} />}
      {(confirmation.isPending || (canConfirm && !isQueued)) && (
        <Button
          title={t('history.confirm', {
            price: formatPrice(meal.currentPrice, city),
          })}
          icon="checkmark"
          isLoading={confirmation.isPending}
          onPress={() => confirmation.mutate(summary)}
        />
      )}
      <Button
        title={t('history.differentPrice')}
        variant="secondary"
        onPress={openDifferentPrice}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
