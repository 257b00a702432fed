import { StyleSheet, View } from 'react-native';
import type { SearchResults } from '../../api/search';
import type { City } from '../../api/types';
import { LabelChip } from '../../components/LabelChip';
import { PressableArea } from '../../components/PressableArea';
import { PriceText } from '../../components/PriceText';
import { RestaurantImage } from '../../components/RestaurantImage';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useMealLinks } from '../../components/useMealLinks';
import { spacing } from '../../theme';

interface DishRowProps {
  dish: SearchResults['dishes'][number];
  city: City;
  onOpen: () => void;
}

export function DishRow({ dish, city, onOpen }: DishRowProps) {
  const { restaurant, meal } = dish;
  const links = useMealLinks(dish, city);
  const isLargeText = useIsLargeText();
  return (
    <PressableArea
      onPress={() => {
        onOpen();
        links.onPress();
      }}
      style={styles.row}
    >
      <RestaurantImage restaurant={restaurant} meal={meal} size={48} />
      <View style={styles.details}>
        <View accessible role="button" style={!isLargeText && styles.line}>
          <Text
            variant="bodyStrong"
            numberOfLines={isLargeText ? 4 : 2}
            style={styles.dishName}
          >
            {meal.dishName}
          </Text>
          <PriceText
            price={meal.currentPrice}
            city={city}
            variant="bodyStrong"
            weight="extraBold"
          />
        </View>
        <View style={[styles.line, styles.wrapping]}>
          <Text variant="secondary" color="textSecondary">
            {restaurant.name}
          </Text>
          <LabelChip
            label={meal.label}
            spottedBy={meal.spottedBy}
            onPress={links.onLabelPress}
          />
        </View>
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  details: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  wrapping: { flexWrap: 'wrap', alignItems: 'center', rowGap: 2 },
  dishName: { flexShrink: 1 },
});
