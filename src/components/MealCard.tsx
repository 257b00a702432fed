import { StyleSheet, View } from 'react-native';
import type { Meal, Schema } from '../api/types';
import { formatDayAge, type CurrencyFormat } from '../format';
import { spacing } from '../theme';
import { Card } from './Card';
import { DishName } from './DishName';
import { LabelChip } from './LabelChip';
import { PressableArea } from './PressableArea';
import { PriceText } from './PriceText';
import { RestaurantImage } from './RestaurantImage';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';
import { useIsNarrowWindow } from './useIsNarrowWindow';
import { VisitDetails } from './VisitDetails';

type Restaurant = Schema<'RestaurantCard'>;

interface MealCardProps {
  restaurant: Pick<Restaurant, 'name' | 'category'> &
    Partial<Pick<Restaurant, 'thumbnailUrl' | 'lat' | 'lng' | 'schedule'>>;
  meal: Pick<Meal, 'dishName' | 'currentPrice' | 'label'> &
    Partial<Pick<Meal, 'observedOn' | 'isVegetarian' | 'illustration'>> & {
      spottedBy: { username: string } | null;
    };
  city: CurrencyFormat & { timeZone?: string };
  /** Shown under the price, such as "7 more under $10". */
  note?: string;
  onPress?: () => void;
  onLabelPress?: () => void;
}

export function MealCard({
  restaurant,
  meal,
  city,
  note,
  onPress,
  onLabelPress,
}: MealCardProps) {
  const isLargeText = useIsLargeText();
  const hasSmallImage = useIsNarrowWindow() || isLargeText;
  const Container = onPress ? PressableArea : View;
  return (
    <Card testID="meal-card">
      <Container onPress={onPress} style={styles.content}>
        <RestaurantImage
          restaurant={restaurant}
          meal={meal}
          size={hasSmallImage ? 52 : 76}
          style={!hasSmallImage && styles.tallImage}
        />
        <View style={styles.details}>
          <View accessible role={onPress && 'button'} style={styles.summary}>
            <View style={!isLargeText && styles.line}>
              <DishName meal={meal} numberOfLines={isLargeText ? 4 : 2} />
              <PriceText price={meal.currentPrice} city={city} />
            </View>
            <View style={[styles.line, styles.nameLine]}>
              <Text
                variant="secondary"
                color="textSecondary"
                numberOfLines={isLargeText ? 3 : 2}
                style={isLargeText ? styles.wholeLine : styles.name}
              >
                {restaurant.name}
              </Text>
              {note ? (
                <Text variant="caption" color="textSecondary">
                  {note}
                </Text>
              ) : null}
            </View>
            <VisitDetails restaurant={restaurant} />
          </View>
          <View style={[styles.line, styles.wrapping]}>
            <LabelChip
              label={meal.label}
              spottedBy={meal.spottedBy}
              onPress={onLabelPress}
            />
            {meal.observedOn ? (
              <Text variant="caption" color="textMuted">
                {formatDayAge(meal.observedOn, city)}
              </Text>
            ) : null}
          </View>
        </View>
      </Container>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: 10,
    paddingRight: 14,
  },
  tallImage: { height: 'auto', minHeight: 76, maxHeight: 112 },
  details: { flex: 1, justifyContent: 'center', gap: 6 },
  summary: { gap: 1 },
  line: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  wrapping: { flexWrap: 'wrap', alignItems: 'center', rowGap: 2 },
  nameLine: { flexWrap: 'wrap', alignItems: 'baseline' },
  // The note moves to its own line where it would leave the name less than this.
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 88 },
  wholeLine: { width: '100%' },
});
