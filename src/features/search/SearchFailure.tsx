import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import { ErrorState } from '../../components/ErrorState';
import { useIsOffline } from '../../offline/useIsOffline';

interface SearchFailureProps {
  error: Error;
  search: Pick<UseQueryResult, 'isFetching'> & { refetch: () => unknown };
}

/** For a search that failed, when nothing on the phone matches either. */
export function SearchFailure({ error, search }: SearchFailureProps) {
  const { t } = useTranslation('search');
  const isOffline = useIsOffline();
  return (
    <ErrorState
      isCompact
      message={isOffline ? t('offline.noMatches') : getErrorMessage(error)}
      isRetrying={search.isFetching}
      onRetry={() => void search.refetch()}
    />
  );
}
