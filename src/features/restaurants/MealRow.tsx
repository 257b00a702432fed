import { View } from 'react-native';
import type { RestaurantDetail } from '../../api/restaurants';
import { LabelChip } from '../../components/LabelChip';
import { PressableArea } from '../../components/PressableArea';
import { PriceText } from '../../components/PriceText';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { formatDayAge } from '../../format';
import { createThemedStyles, spacing } from '../../theme';
import { ConfirmPriceButton } from '../prices/ConfirmPriceButton';
import { ExclusionNote } from '../prices/ExclusionNote';

export type RestaurantMeal = RestaurantDetail['meals'][number];

interface MealRowProps {
  meal: RestaurantMeal;
  restaurant: RestaurantDetail;
  onHistoryPress: () => void;
  onConfirmPress: () => void;
}

export function MealRow({
  meal,
  restaurant,
  onHistoryPress,
  onConfirmPress,
}: MealRowProps) {
  const styles = useStyles();
  const lineStyle = useIsLargeText() ? styles.stackedLine : styles.line;
  return (
    <PressableArea onPress={onHistoryPress} style={styles.row}>
      <View accessible style={lineStyle}>
        <Text variant="bodyStrong" style={styles.dishName}>
          {meal.dishName}
        </Text>
        <PriceText price={meal.currentPrice} city={restaurant.city} />
      </View>
      <View style={lineStyle}>
        <View style={styles.labelGroup}>
          <LabelChip
            label={meal.label}
            spottedBy={meal.spottedBy}
            onPress={onHistoryPress}
          />
          <Text variant="caption" color="textMuted">
            {formatDayAge(meal.observedOn, restaurant.city)}
          </Text>
        </View>
        <ConfirmPriceButton
          restaurantId={restaurant.id}
          meal={meal}
          onPress={onConfirmPress}
        />
      </View>
      {!meal.isSideOrDrink && <ExclusionNote reason={meal.exclusionReason} />}
    </PressableArea>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    gap: spacing.xs,
    marginHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  stackedLine: { alignItems: 'flex-start', gap: spacing.sm },
  dishName: { flexShrink: 1 },
  labelGroup: {
    flexShrink: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
}));
