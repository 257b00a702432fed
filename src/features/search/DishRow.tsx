import { StyleSheet, View } from 'react-native';
import { DishName } from '../../components/DishName';
import { LabelChip } from '../../components/LabelChip';
import { PressableArea } from '../../components/PressableArea';
import { PriceText } from '../../components/PriceText';
import { RestaurantImage } from '../../components/RestaurantImage';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useMealLinks } from '../../components/useMealLinks';
import { useCurrentCity } from '../../context/LocationContext';
import { useDistance } from '../../context/useDistance';
import { formatDayAge, joinDetails } from '../../format';
import { spacing } from '../../theme';
import type { DishResult } from './resultTypes';
import { ROW_IMAGE_SIZE, rowStyles } from './rowStyles';

interface DishRowProps {
  dish: DishResult;
  onOpen?: () => void;
}

export function DishRow({ dish, onOpen }: DishRowProps) {
  const { restaurant, meal } = dish;
  const city = useCurrentCity();
  const links = useMealLinks(dish, city);
  const distance = useDistance(restaurant);
  const isLargeText = useIsLargeText();
  return (
    <PressableArea
      onPress={() => {
        onOpen?.();
        links.onPress();
      }}
      style={rowStyles.row}
    >
      <RestaurantImage
        restaurant={restaurant}
        meal={meal}
        size={ROW_IMAGE_SIZE}
      />
      <View style={rowStyles.details}>
        <View accessible role="button">
          <View style={!isLargeText && styles.line}>
            <DishName meal={meal} numberOfLines={isLargeText ? 4 : 2} />
            <PriceText
              price={meal.currentPrice}
              city={city}
              variant="bodyStrong"
              weight="extraBold"
            />
          </View>
          <Text variant="secondary" color="textSecondary">
            {joinDetails(restaurant.name, distance?.text ?? restaurant.address)}
          </Text>
        </View>
        <View style={[styles.line, styles.provenance]}>
          <LabelChip
            label={meal.label}
            spottedBy={meal.spottedBy}
            onPress={links.onLabelPress}
          />
          <Text variant="caption" color="textMuted">
            {formatDayAge(meal.observedOn, city)}
          </Text>
        </View>
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  provenance: {
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: 2,
    marginTop: spacing.xs,
  },
});
