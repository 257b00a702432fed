import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { OwnPriceReport } from '../../../api/prices';
import { LabelChip } from '../../../components/LabelChip';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { isSamePrice } from '../../../domain';
import { formatPrice } from '../../../format';

interface OwnPriceStatusProps {
  report: OwnPriceReport;
  isRemovalQueued: boolean;
}

/** The label of the report's dish, or the reason that the report has none. */
export function OwnPriceStatus({
  report,
  isRemovalQueued,
}: OwnPriceStatusProps) {
  const { t } = useTranslation('prices');
  const navigation = useNavigation();
  const { meal, restaurant } = report;

  if (isRemovalQueued) {
    return <Tag text={t('myPrices.removalQueued')} icon="cloud-upload" />;
  }
  if (restaurant.status === 'removed') {
    return (
      <Tag
        text={t('myPrices.restaurantRemoved')}
        icon="close-circle"
        color="textSecondary"
        backgroundColor="divider"
      />
    );
  }
  return (
    <>
      {/* The label describes the current price, which may no longer be the user's. */}
      {!isSamePrice(report.price, meal.currentPrice) && (
        <Text variant="captionStrong" color="textSecondary">
          {t('myPrices.currentPrice', {
            price: formatPrice(meal.currentPrice, report),
          })}
        </Text>
      )}
      <LabelChip
        label={meal.label}
        spottedBy={meal.spottedBy}
        onPress={() =>
          navigation.navigate('PriceHistory', {
            mealId: meal.id,
            restaurantId: restaurant.id,
          })
        }
      />
    </>
  );
}
