import { useTranslation } from 'react-i18next';
import { useCitySearch } from '../../api/cities';
import { getErrorMessage } from '../../api/errors';
import type { City } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ListSkeleton } from '../../components/Skeleton';
import { CityRow } from './CityRow';

interface CityResultsProps {
  query: string;
  onSelect: (city: City) => void;
}

export function CityResults({ query, onSelect }: CityResultsProps) {
  const { t } = useTranslation('onboarding');
  const {
    data: cities,
    error,
    isPlaceholderData,
    refetch,
  } = useCitySearch(query);

  if (cities?.length) {
    return cities.map(city => (
      <CityRow key={city.id} city={city} onSelect={onSelect} />
    ));
  }
  if (error) {
    return (
      <ErrorState
        isCompact
        message={getErrorMessage(error)}
        onRetry={() => void refetch()}
      />
    );
  }
  if (!cities || isPlaceholderData) {
    return <ListSkeleton imageSize={34} />;
  }
  return (
    <EmptyState
      isCompact
      illustration="compass"
      title={t('cityPicker.noMatchesTitle', { query })}
      message={t('cityPicker.noMatchesMessage')}
    />
  );
}
