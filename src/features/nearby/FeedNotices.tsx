import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import {
  useCurrentCity,
  useSelectedLocation,
} from '../../context/LocationContext';
import { formatDistance, formatTimestamp } from '../../format';
import { useIsOffline } from '../../offline/useIsOffline';
import { PendingQueueCard } from '../prices/PendingQueueCard';
import type { NearbyFeed } from './useNearbyFeed';

/** Renders the reason that the list may be stale, and the offline queue's summary. */
export function FeedNotices({
  feed: { query, pages, updatedAt, driftMeters, refresh },
}: {
  feed: NearbyFeed;
}) {
  const { t } = useTranslation(['nearby', 'common']);
  const navigation = useNavigation();
  const city = useCurrentCity();
  const { failure } = useSelectedLocation();
  const isOffline = useIsOffline();

  return (
    <>
      {isOffline && pages && <OfflineBanner updatedAt={updatedAt} />}
      {!isOffline && query.isRefetchError && !query.isFetching && (
        <Notice
          tone="warning"
          message={t('refreshFailed', {
            time: formatTimestamp(updatedAt),
          })}
          action={{ title: t('common:retry'), onPress: () => void refresh() }}
        />
      )}
      {driftMeters !== null && (
        <Notice
          icon="navigate"
          message={t('moved', {
            distance: formatDistance(driftMeters, city.countryCode),
          })}
        />
      )}
      {!isOffline && failure && (
        <Notice
          icon="navigate"
          message={t(`locationFailures.${failure}`, { city: city.name })}
          action={{
            title: t('changeLocation'),
            onPress: () => navigation.navigate('CityPicker', { failure }),
          }}
        />
      )}
      <PendingQueueCard />
    </>
  );
}
