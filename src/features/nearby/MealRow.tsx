import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { City, Meal, Schema } from '../../api/types';
import { MealCard } from '../../components/MealCard';
import { useMealLinks } from '../../components/useMealLinks';
import { spacing } from '../../theme';

interface MealRowProps {
  restaurant: Schema<'RestaurantCard'>;
  meal: Meal;
  city: City;
}

export const MealRow = memo(function MealRow(props: MealRowProps) {
  const links = useMealLinks(props, props.city);
  return (
    <View style={styles.row}>
      <MealCard {...props} {...links} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
});
