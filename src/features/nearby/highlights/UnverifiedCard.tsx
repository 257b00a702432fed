import { StyleSheet, View } from 'react-native';
import type { City, Meal, Schema } from '../../../api/types';
import { Card } from '../../../components/Card';
import { LabelChip } from '../../../components/LabelChip';
import { PressableArea } from '../../../components/PressableArea';
import { PriceText } from '../../../components/PriceText';
import { RestaurantImage } from '../../../components/RestaurantImage';
import { Text } from '../../../components/Text';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { useMealLinks } from '../../../components/useMealLinks';
import { useDistance } from '../../../context/useDistance';
import { spacing } from '../../../theme';
import { ConfirmPriceButton } from '../../prices/ConfirmPriceButton';
import { useConfirmPrice } from '../../prices/useConfirmPrice';

interface UnverifiedCardProps {
  restaurant: Schema<'RestaurantCard'>;
  meal: Meal;
  city: City;
}

/** A price that the user can confirm with one tap. */
export function UnverifiedCard(summary: UnverifiedCardProps) {
  const { restaurant, meal, city } = summary;
  const { onPress, onLabelPress } = useMealLinks(summary, city);
  const confirmPrice = useConfirmPrice();
  const distance = useDistance(restaurant);
  const isLargeText = useIsLargeText();

  return (
    <Card testID="unverified-card" style={styles.card}>
      <PressableArea onPress={onPress} style={styles.content}>
        <View accessible role="button" style={styles.summary}>
          {!isLargeText && (
            <RestaurantImage restaurant={restaurant} meal={meal} size={44} />
          )}
          <View style={styles.details}>
            <View style={!isLargeText && styles.line}>
              <Text
                variant="secondaryStrong"
                numberOfLines={2}
                style={styles.name}
              >
                {meal.dishName}
              </Text>
              <PriceText
                price={meal.currentPrice}
                city={city}
                variant="secondary"
                weight="extraBold"
              />
            </View>
            <View style={styles.line}>
              <Text
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                style={styles.name}
              >
                {restaurant.name}
              </Text>
              <Text variant="caption" color="textSecondary">
                {distance?.text}
              </Text>
            </View>
          </View>
        </View>
        <View style={isLargeText ? styles.stackedActions : styles.actions}>
          <LabelChip
            label={meal.label}
            spottedBy={meal.spottedBy}
            onPress={onLabelPress}
          />
          <ConfirmPriceButton
            restaurantId={restaurant.id}
            meal={{ ...meal, canConfirm: true }}
            onPress={() => void confirmPrice(summary)}
          />
        </View>
      </PressableArea>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  details: { flex: 1 },
  line: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  stackedActions: { alignItems: 'flex-start', gap: spacing.md },
});
