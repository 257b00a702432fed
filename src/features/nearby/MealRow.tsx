import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { City, Meal, Schema } from '../../api/types';
import { MealCard } from '../../components/MealCard';
import { useMealLinks } from '../../components/useMealLinks';
import { formatShortPrice } from '../../format';
import { spacing } from '../../theme';

interface MealRowProps {
  restaurant: Schema<'RestaurantCard'>;
  meal: Meal;
  city: City;
  moreMealCount: number;
  maxPrice: string | undefined;
}

export const MealRow = memo(function MealRow({
  moreMealCount: count,
  maxPrice,
  ...summary
}: MealRowProps) {
  const { t } = useTranslation('nearby');
  const links = useMealLinks(summary, summary.city);
  const note = maxPrice
    ? t('moreUnder', { count, price: formatShortPrice(maxPrice, summary.city) })
    : t('moreMeals', { count });
  return (
    <View style={styles.row}>
      <MealCard {...summary} {...links} note={count > 0 ? note : undefined} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
});
