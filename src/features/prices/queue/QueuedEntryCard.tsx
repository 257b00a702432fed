import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import { Notice } from '../../../components/Notice';
import { RestaurantImage } from '../../../components/RestaurantImage';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { formatAge, joinDetails } from '../../../format';
import { getRetryErrorCode } from '../../../offline/queueEntries';
import type { QueuedMutation } from '../../../offline/queueTypes';
import { spacing } from '../../../theme';
import { PRICE_CARD_IMAGE_SIZE, PriceCard } from '../PriceCard';
import { describeEntry, getEntryErrorMessage } from './describeEntry';

const KIND_ARTWORK = {
  menuLines: { name: 'scroll', tint: 'yellow' },
  mealPhoto: { name: 'camera', tint: 'blue' },
  restaurantPhoto: { name: 'camera', tint: 'blue' },
  recommendation: { name: 'heart', tint: 'pink' },
  city: { name: 'cityscape', tint: 'blue' },
  mapsApp: { name: 'map', tint: 'green' },
  removal: { name: 'receipt', tint: 'peach' },
  mealCorrection: { name: 'receipt', tint: 'violet' },
  report: { name: 'shield', tint: 'green' },
  vote: { name: 'heart', tint: 'pink' },
} as const;

interface QueuedEntryCardProps {
  entry: QueuedMutation;
  actions?: ReactNode;
}

export function QueuedEntryCard({ entry, actions }: QueuedEntryCardProps) {
  const { t } = useTranslation('prices');
  const { payload } = entry;
  const { title, dishName, restaurantName, price } = describeEntry(entry);
  const errorMessage = getEntryErrorMessage(entry);

  return (
    <PriceCard
      image={
        payload.kind === 'priceReport' ? (
          <RestaurantImage
            restaurant={payload.restaurant}
            size={PRICE_CARD_IMAGE_SIZE}
          />
        ) : (
          <Illustration
            {...KIND_ARTWORK[payload.kind]}
            shape="square"
            size={PRICE_CARD_IMAGE_SIZE}
          />
        )
      }
      title={title}
      subtitle={joinDetails(dishName, restaurantName)}
      price={price}
      status={
        <View style={styles.status}>
          {errorMessage ? (
            <Tag
              text={t('queue.notSent')}
              icon="alert-circle"
              color="danger"
              backgroundColor="dangerTint"
            />
          ) : (
            <Tag text={t('queue.title')} icon="cloud-upload" />
          )}
          <Text variant="caption" color="textMuted">
            {formatAge(entry.createdAt)}
          </Text>
        </View>
      }
      footer={
        <>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          {getRetryErrorCode(entry) === 'rate_limited' && (
            <Notice tone="warning" message={t('queue.rateLimited')} />
          )}
          {actions}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
