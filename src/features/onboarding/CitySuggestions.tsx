import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCitySearch } from '../../api/cities';
import type { City } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { SectionLabel } from '../../components/SectionLabel';
import { ListSkeleton } from '../../components/Skeleton';
import { spacing } from '../../theme';
import { CityRow } from './CityRow';

interface CitySuggestionsProps {
  recentCities: City[];
  onSelect: (city: City) => void;
}

/** Before typing: recent cities, then others that have restaurants. */
export function CitySuggestions({
  recentCities,
  onSelect,
}: CitySuggestionsProps) {
  const { t } = useTranslation('onboarding');
  const { data: listedCities = [], isPending } = useCitySearch('');
  const otherCities = listedCities.filter(
    city => !recentCities.some(recent => recent.id === city.id),
  );

  function renderSection(title: string, cities: City[]) {
    return (
      cities.length > 0 && (
        <>
          <SectionLabel style={styles.label}>{title}</SectionLabel>
          {cities.map(city => (
            <CityRow key={city.id} city={city} onSelect={onSelect} />
          ))}
        </>
      )
    );
  }

  if (!isPending && recentCities.length + otherCities.length === 0) {
    return (
      <EmptyState
        illustration="cityscape"
        tint="blue"
        title={t('cityPicker.promptTitle')}
        message={t('cityPicker.promptMessage')}
      />
    );
  }
  return (
    <>
      {renderSection(t('cityPicker.recent'), recentCities)}
      {renderSection(t('cityPicker.listed'), otherCities)}
      {isPending && <ListSkeleton rowCount={3} imageSize={34} />}
    </>
  );
}

const styles = StyleSheet.create({
  label: {
    marginHorizontal: spacing.md,
    marginTop: spacing.lg,
    marginBottom: spacing.xs,
  },
});
