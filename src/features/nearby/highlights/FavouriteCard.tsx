import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RestaurantSummary } from '../../../api/nearby';
import type { City } from '../../../api/types';
import { Card } from '../../../components/Card';
import { LabelChip } from '../../../components/LabelChip';
import { PressableArea } from '../../../components/PressableArea';
import { PriceText } from '../../../components/PriceText';
import { RestaurantImage } from '../../../components/RestaurantImage';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { useMealLinks } from '../../../components/useMealLinks';
import { useDistance } from '../../../context/useDistance';
import { formatCategory } from '../../../format';
import { radii, spacing } from '../../../theme';

interface FavouriteCardProps extends RestaurantSummary {
  city: City;
}

export function FavouriteCard({ restaurant, meal, city }: FavouriteCardProps) {
  const { t } = useTranslation(['nearby', 'common']);
  const isLargeText = useIsLargeText();
  const distance = useDistance(restaurant);
  const { onPress, onLabelPress } = useMealLinks({ restaurant, meal }, city);

  return (
    <Card style={styles.card}>
      <PressableArea onPress={onPress}>
        <RestaurantImage
          restaurant={restaurant}
          meal={meal}
          size={108}
          style={styles.image}
        />
        <View style={styles.badges}>
          <View
            accessible
            role="img"
            aria-label={t('netVotes', { count: restaurant.netVotes })}
          >
            <Tag
              icon="arrow-up"
              text={String(restaurant.netVotes)}
              color="textInverse"
              backgroundColor="scrim"
            />
          </View>
          {distance && (
            <Tag
              text={distance.text}
              color="textInverse"
              backgroundColor="scrim"
            />
          )}
        </View>
        <View style={styles.details}>
          <View accessible role="button">
            <Text variant="bodyStrong" numberOfLines={isLargeText ? 2 : 1}>
              {restaurant.name}
            </Text>
            <View style={styles.mealRow}>
              <Text
                variant="secondary"
                color="textSecondary"
                numberOfLines={1}
                style={styles.dishName}
              >
                {meal?.dishName ?? formatCategory(restaurant)}
              </Text>
              {meal && (
                <PriceText
                  price={meal.currentPrice}
                  city={city}
                  variant="bodyStrong"
                  weight="extraBold"
                />
              )}
            </View>
          </View>
          {meal ? (
            <LabelChip
              label={meal.label}
              spottedBy={meal.spottedBy}
              onPress={onLabelPress}
            />
          ) : (
            <Text variant="caption" color="textMuted">
              {t('noMealPrices')}
            </Text>
          )}
        </View>
      </PressableArea>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  image: {
    width: '100%',
    borderRadius: 0,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  badges: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  details: { gap: 6, padding: spacing.md, paddingTop: 10 },
  mealRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dishName: { flex: 1 },
});
