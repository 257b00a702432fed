import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatPrice, joinDetails } from '../../format';
import type { CorrectionPayload } from '../../offline/queueTypes';
import type { MealSummary } from '../prices/useConfirmPrice';
import { useOpenDifferentPrice } from '../prices/useOpenDifferentPrice';
import { CorrectionRow, CorrectionSheet } from './CorrectionSheet';

function listDrafts({ meal, restaurant }: MealSummary): CorrectionPayload[] {
  const names = { dishName: meal.dishName, restaurantName: restaurant.name };
  const types = [
    meal.isSideOrDrink ? 'meal' : 'not_meal',
    'not_served',
    'wrong_name',
    meal.isVegetarian ? 'not_vegetarian' : 'vegetarian',
  ] as const;
  return [
    ...types.map(type => ({
      kind: 'mealCorrection' as const,
      mealId: meal.id,
      type,
      ...names,
    })),
    {
      kind: 'report',
      targetType: 'meal',
      targetId: meal.id,
      reason: 'other',
      ...names,
    },
  ];
}

export function MealCorrectionSheet({
  route,
}: StaticScreenProps<{ summary: MealSummary }>) {
  const { summary } = route.params;
  const { meal, restaurant, city } = summary;
  const { t } = useTranslation('corrections');
  const openDifferentPrice = useOpenDifferentPrice(summary);
  return (
    <CorrectionSheet
      subject={joinDetails(
        meal.dishName,
        formatPrice(meal.currentPrice, city),
        restaurant.name,
      )}
      drafts={listDrafts(summary)}
      firstRow={
        <CorrectionRow
          icon="pricetag-outline"
          title={t('differentPrice.title')}
          subtitle={t('differentPrice.subtitle')}
          onPress={openDifferentPrice}
        />
      }
    />
  );
}
