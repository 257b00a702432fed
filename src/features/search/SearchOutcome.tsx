import { useTranslation } from 'react-i18next';
import { useSearch } from '../../api/search';
import { Card } from '../../components/Card';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ListSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useIsOffline } from '../../offline/useIsOffline';
import { NoMatches } from './NoMatches';
import { ResultGroup } from './ResultGroup';
import { hasResults } from './resultTypes';
import { SearchFailure } from './SearchFailure';
import { useCachedResults, useSearchParams } from './useSearchSources';

const GROUPS = ['restaurants', 'dishes', 'lists'] as const;
/** Few enough that the next group's heading is on the first screen. */
const SHARED_ROW_COUNT = 3;
/** For the only group with results. Fewer than the server sends of any group, so that "See all" shows if it has more. */
const SOLE_ROW_COUNTS = { restaurants: 10, dishes: 10, lists: 5 };

interface SearchOutcomeProps {
  query: string;
  onOpenResult: () => void;
}

/** The results for `query`, or its loading, error or empty state. */
export function SearchOutcome({ query, onOpenResult }: SearchOutcomeProps) {
  const { t } = useTranslation('search');
  const isOffline = useIsOffline();
  const search = useSearch(useSearchParams(query));
  const hasResponse = search.data !== undefined && !search.isPlaceholderData;
  const cachedResults = useCachedResults(query, isOffline && !hasResponse);
  const results = cachedResults ?? search.data;

  if (results && hasResults(results)) {
    const groups = GROUPS.filter(group => results[group].length > 0);
    const correctedQuery = !cachedResults && search.data?.correctedQuery;
    return (
      <>
        {isOffline && (
          <OfflineBanner
            updatedAt={search.dataUpdatedAt}
            message={cachedResults && t('offline.savedResults')}
          />
        )}
        {correctedQuery ? (
          <Text variant="secondary" color="textSecondary" role="status">
            {t('correctedQuery', { query: correctedQuery })}
          </Text>
        ) : null}
        {groups.map(group => (
          <ResultGroup
            key={group}
            group={group}
            query={query}
            results={results[group]}
            maxRowCount={
              groups.length > 1 ? SHARED_ROW_COUNT : SOLE_ROW_COUNTS[group]
            }
            onOpen={onOpenResult}
          />
        ))}
      </>
    );
  }
  if (search.error) {
    return <SearchFailure error={search.error} search={search} />;
  }
  return hasResponse ? (
    <NoMatches />
  ) : (
    <Card>
      <ListSkeleton />
    </Card>
  );
}
