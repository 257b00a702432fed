import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useRequireUser } from '../../../context/useRequireUser';
import { formatPrice } from '../../../format';
import { createRestaurantChoice } from '../../../offline/restaurantChoice';
import { spacing } from '../../../theme';
import {
  useConfirmPrice,
  useIsPriceQueued,
  type MealSummary,
} from '../useConfirmPrice';

interface HistoryActionsProps {
  summary: MealSummary;
  canConfirm: boolean;
}

export function HistoryActions({ summary, canConfirm }: HistoryActionsProps) {
  const { restaurant, meal, city } = summary;
  const { t } = useTranslation('prices');
  const navigation = useNavigation();
  const requireUser = useRequireUser();
  const confirmation = useMutation({ mutationFn: useConfirmPrice('replace') });
  const isQueued =
    useIsPriceQueued(restaurant.id, meal.dishName) && !confirmation.isPending;

  function openAddMeal() {
    navigation.dispatch(
      StackActions.replace('AddMeal', {
        restaurant: createRestaurantChoice(restaurant, city),
        dishName: meal.dishName,
      }),
    );
  }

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
        onPress={() => requireUser(openAddMeal, 'addPrice')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
