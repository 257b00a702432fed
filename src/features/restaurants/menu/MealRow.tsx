import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import type { RestaurantDetail } from '../../../api/restaurants';
import { DishName } from '../../../components/DishName';
import { LabelChip } from '../../../components/LabelChip';
import { PressableArea } from '../../../components/PressableArea';
import { PriceText } from '../../../components/PriceText';
import { Text } from '../../../components/Text';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { removeSectionQualifier } from '../../../domain';
import { formatDayAge } from '../../../format';
import { createThemedStyles, spacing } from '../../../theme';
import { ConfirmPriceButton } from '../../prices/ConfirmPriceButton';
import { ExclusionNote } from '../../prices/ExclusionNote';
import type { MealSummary } from '../../prices/useConfirmPrice';
import type { RestaurantMeal } from './menuRows';

interface MealRowProps {
  meal: RestaurantMeal;
  restaurant: RestaurantDetail;
  isHighlighted: boolean;
  onConfirmPress: (summary: MealSummary) => Promise<void>;
}

export const MealRow = memo(function MealRow({
  meal,
  restaurant: { id, name, category, thumbnailUrl, city },
  isHighlighted,
  onConfirmPress,
}: MealRowProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const lineStyle = useIsLargeText() ? styles.stackedLine : styles.line;
  const summary = {
    restaurant: { id, name, category, thumbnailUrl },
    meal,
    city,
  };

  function openHistory() {
    navigation.navigate('PriceHistory', {
      mealId: meal.id,
      restaurantId: id,
      summary,
    });
  }

  return (
    <PressableArea
      testID={isHighlighted ? 'highlighted-meal-row' : 'meal-row'}
      onPress={openHistory}
      style={isHighlighted && styles.highlighted}
    >
      <View style={styles.row}>
        <View accessible style={lineStyle}>
          <DishName
            meal={{ ...meal, dishName: removeSectionQualifier(meal) }}
          />
          <PriceText price={meal.currentPrice} city={city} />
        </View>
        <View style={lineStyle}>
          <View style={styles.labelGroup}>
            <LabelChip
              label={meal.label}
              spottedBy={meal.spottedBy}
              onPress={openHistory}
            />
            <Text variant="caption" color="textSecondary">
              {formatDayAge(meal.observedOn, city)}
            </Text>
          </View>
          <ConfirmPriceButton
            restaurantId={id}
            meal={meal}
            onPress={() => void onConfirmPress(summary)}
          />
        </View>
        {!meal.isSideOrDrink && <ExclusionNote reason={meal.exclusionReason} />}
      </View>
    </PressableArea>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  highlighted: { backgroundColor: colors.primaryTint },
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
