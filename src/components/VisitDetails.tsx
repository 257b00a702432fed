import { useTranslation } from 'react-i18next';
import type { Schema } from '../api/types';
import { useDistance } from '../context/useDistance';
import { formatClockTime, getWalkingMinutes, joinDetails } from '../format';
import { Text } from './Text';
import { useOpeningStatus } from './useOpeningStatus';

const MAX_WALKING_MINUTES = 25;

interface VisitDetailsProps {
  restaurant: Partial<
    Pick<Schema<'RestaurantCard'>, 'lat' | 'lng' | 'schedule'>
  >;
  /** Leads the line. */
  prefix?: string;
}

/** "0.3 mi · 6 min walk · Open", with the parts that are known. */
export function VisitDetails({ restaurant, prefix }: VisitDetailsProps) {
  const { t } = useTranslation();
  const distance = useDistance(restaurant);
  const { state, nextChange } = useOpeningStatus(restaurant.schedule);
  const minutes = distance && getWalkingMinutes(distance.meters);
  const isWalkable =
    minutes !== null && minutes <= MAX_WALKING_MINUTES && state !== 'closed';
  const details = joinDetails(
    prefix,
    distance?.text,
    isWalkable && t('distance.walk', { minutes }),
  );
  const closedText =
    nextChange?.daysAhead === 0
      ? t('opening.opensAt', { time: formatClockTime(nextChange.time) })
      : t('opening.closed');

  if (!details && state === 'unknown') {
    return null;
  }
  return (
    <Text variant="caption" color="textSecondary">
      {details}
      {details && state !== 'unknown' ? ' · ' : null}
      {state !== 'unknown' && (
        <Text
          variant="captionStrong"
          color={state === 'open' ? 'success' : 'danger'}
        >
          {state === 'open' ? t('opening.open') : closedText}
        </Text>
      )}
    </Text>
  );
}
