import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OwnPriceReport } from '../../../api/prices';
import { IconButton } from '../../../components/IconButton';
import { RestaurantImage } from '../../../components/RestaurantImage';
import { Text } from '../../../components/Text';
import { formatAge, formatPrice, joinDetails } from '../../../format';
import { useQueueEntries } from '../../../offline/OfflineQueueContext';
import { spacing } from '../../../theme';
import { PRICE_CARD_IMAGE_SIZE, PriceCard } from '../PriceCard';
import { OwnPriceStatus } from './OwnPriceStatus';

interface OwnPriceCardProps {
  report: OwnPriceReport;
  onRemove: () => void;
}

export function OwnPriceCard({ report, onRemove }: OwnPriceCardProps) {
  const { t } = useTranslation('prices');
  const navigation = useNavigation();
  const { meal, restaurant } = report;
  const restaurantId = restaurant.id;
  const isRemovalQueued = useQueueEntries().some(
    ({ payload }) =>
      payload.kind === 'removal' && payload.reportIds.includes(report.id),
  );

  return (
    <PriceCard
      image={
        <RestaurantImage restaurant={restaurant} size={PRICE_CARD_IMAGE_SIZE} />
      }
      title={meal.dishName}
      subtitle={restaurant.name}
      price={formatPrice(report.price, report)}
      onPress={() => navigation.navigate('Restaurant', { restaurantId })}
      status={
        <View style={styles.status}>
          <View style={styles.details}>
            <View style={styles.label}>
              <OwnPriceStatus
                report={report}
                isRemovalQueued={isRemovalQueued}
              />
            </View>
            {restaurant.status !== 'active' && (
              <Text variant="caption" color="textSecondary">
                {t(`myPrices.hiddenReasons.${restaurant.status}`)}
              </Text>
            )}
            <Text variant="caption" color="textMuted">
              {joinDetails(
                formatAge(report.observedAt),
                report.heat > 0 && t('heat', { heat: report.heat }),
              )}
            </Text>
          </View>
          {!isRemovalQueued && (
            <IconButton
              icon="trash-outline"
              label={t('myPrices.remove', { dishName: meal.dishName })}
              color="textSecondary"
              size={20}
              onPress={onRemove}
              style={styles.remove}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'flex-end' },
  details: { flex: 1, gap: spacing.xs },
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  remove: { marginRight: -spacing.sm, marginBottom: -spacing.sm },
});
