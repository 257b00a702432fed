import { StyleSheet, View } from 'react-native';
import {
  formatDayAge,
  formatDistance,
  joinDetails,
  type CurrencyFormat,
} from '../format';
import { spacing, type Category, type PriceLabel } from '../theme';
import { Card } from './Card';
import { LabelChip } from './LabelChip';
import { PressableArea } from './PressableArea';
import { PriceText } from './PriceText';
import { RestaurantImage } from './RestaurantImage';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

interface MealCardProps {
  restaurant: {
    name: string;
    category: Category;
    thumbnailUrl?: string | null;
    distanceMeters?: number | null;
  };
  meal: {
    dishName: string;
    currentPrice: string;
    label: PriceLabel;
    spottedBy: { username: string } | null;
    observedOn?: string;
  };
  city: CurrencyFormat & { timeZone?: string };
  onPress?: () => void;
  onLabelPress?: () => void;
}

export function MealCard({
  restaurant,
  meal,
  city,
  onPress,
  onLabelPress,
}: MealCardProps) {
  const isLargeText = useIsLargeText();
  const { distanceMeters } = restaurant;
  const Container = onPress ? PressableArea : View;
  return (
    <Card testID="meal-card">
      <Container onPress={onPress} style={styles.content}>
        <RestaurantImage restaurant={restaurant} size={isLargeText ? 56 : 76} />
        <View style={styles.details}>
          <View accessible role={onPress && 'button'}>
            <View style={!isLargeText && styles.titleRow}>
              <Text
                variant="bodyStrong"
                numberOfLines={isLargeText ? 4 : 2}
                style={styles.dishName}
              >
                {meal.dishName}
              </Text>
              <PriceText price={meal.currentPrice} city={city} />
            </View>
            <Text
              variant="secondary"
              color="textSecondary"
              numberOfLines={isLargeText ? 3 : 2}
            >
              {joinDetails(
                restaurant.name,
                typeof distanceMeters === 'number' &&
                  formatDistance(distanceMeters),
              )}
            </Text>
          </View>
          <View style={styles.labelRow}>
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
  details: { flex: 1, justifyContent: 'center', gap: 6 },
  titleRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  dishName: { flexShrink: 1 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
