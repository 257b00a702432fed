import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RestaurantDetail } from '../../api/restaurants';
import { LabelChip } from '../../components/LabelChip';
import { PressableArea } from '../../components/PressableArea';
import { PriceText } from '../../components/PriceText';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../components/useIsLargeText';
import { formatDayAge } from '../../format';
import { useIsOffline } from '../../offline/useIsOffline';
import { createThemedStyles, spacing } from '../../theme';
import { ExclusionNote } from '../prices/ExclusionNote';
import { useIsPriceQueued } from '../prices/useConfirmPrice';

export type RestaurantMeal = RestaurantDetail['meals'][number];

interface MealRowProps {
  meal: RestaurantMeal;
  restaurant: RestaurantDetail;
  onHistoryPress: () => void;
  onConfirmPress: () => void;
}

function ConfirmButton({
  meal,
  restaurant,
  onConfirmPress,
}: Omit<MealRowProps, 'onHistoryPress'>) {
  const { t } = useTranslation('restaurants');
  const isQueued = useIsPriceQueued(restaurant.id, meal.dishName);
  const isOffline = useIsOffline();
  if (isQueued) {
    return (
      <Text variant="secondary" color="textSecondary">
        {t(isOffline ? 'prices.waiting' : 'prices.sending')}
      </Text>
    );
  }
  return (
    meal.canConfirm && (
      <Touchable
        aria-label={t('prices.confirmLabel', { dishName: meal.dishName })}
        hitSlop={spacing.md}
        onPress={onConfirmPress}
      >
        <Text variant="secondaryStrong" color="primaryText">
          {t('prices.confirm')}
        </Text>
      </Touchable>
    )
  );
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
        <ConfirmButton
          meal={meal}
          restaurant={restaurant}
          onConfirmPress={onConfirmPress}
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
