import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import { useSearch } from '../../api/search';
import type { City } from '../../api/types';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ListSkeleton } from '../../components/Skeleton';
import { useRequireUser } from '../../context/useRequireUser';
import { useIsOffline } from '../../offline/useIsOffline';
import { ResultGroups } from './ResultGroups';

interface SearchOutcomeProps {
  city: City;
  query: string;
  onOpenResult: () => void;
}

/** The results for `query`, or its loading, error or empty state. */
export function SearchOutcome({
  city,
  query,
  onOpenResult,
}: SearchOutcomeProps) {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const requireUser = useRequireUser();
  const isOffline = useIsOffline();
  const search = useSearch({ cityId: city.id, query });
  const results = search.data;

  if (results && Object.values(results).some(group => group.length > 0)) {
    return (
      <>
        {isOffline && <OfflineBanner updatedAt={search.dataUpdatedAt} />}
        <ResultGroups
          results={results}
          city={city}
          onOpenResult={onOpenResult}
        />
      </>
    );
  }
  if (search.error) {
    return (
      <ErrorState
        isCompact
        message={getErrorMessage(search.error)}
        isRetrying={search.isFetching}
        onRetry={() => void search.refetch()}
      />
    );
  }
  if (!results || search.isPlaceholderData) {
    return (
      <Card>
        <ListSkeleton />
      </Card>
    );
  }
  return (
    <EmptyState
      illustration="magnifier"
      tint="blue"
      title={t('noMatches.title', { city: city.name })}
      message={t('noMatches.message')}
      action={{
        title: t('noMatches.action'),
        onPress: () =>
          requireUser(
            () => navigation.navigate('RecommendRestaurant'),
            'recommend',
          ),
      }}
    />
  );
}
