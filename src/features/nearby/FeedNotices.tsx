import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import {
  useCurrentCity,
  useSelectedLocation,
} from '../../context/LocationContext';
import { formatTimestamp } from '../../format';
import { useIsOffline } from '../../offline/useIsOffline';
import { PendingQueueCard } from '../prices/PendingQueueCard';
import type { NearbyFeed } from './useNearbyFeed';

/** Renders the reason that the list may be stale, and the offline queue's summary. */
export function FeedNotices({
  feed: { query, refresh },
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
      {isOffline && query.data && (
        <OfflineBanner updatedAt={query.dataUpdatedAt} />
      )}
      {!isOffline && query.isRefetchError && !query.isFetching && (
        <Notice
          tone="warning"
          message={t('refreshFailed', {
            time: formatTimestamp(query.dataUpdatedAt),
          })}
          action={{ title: t('common:retry'), onPress: () => void refresh() }}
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
