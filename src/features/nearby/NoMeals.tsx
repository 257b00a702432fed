import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { NearbyOverview } from '../../api/nearby';
import { EmptyState } from '../../components/EmptyState';
import { useSelectedLocation } from '../../context/LocationContext';
import { useRequireUser } from '../../context/useRequireUser';
import { NEARBY_RADIUS_METERS } from '../../domain';
import { formatRadius } from '../../format';
import { countActiveFilters, type FiltersProps } from './filters/filters';

/** Wraps the title after its dash. */
const EMPTY_TITLE_WIDTH = 204;

interface NoMealsProps extends FiltersProps {
  overview: NearbyOverview;
  /** True when other rows follow. */
  isCompact?: boolean;
}

/** Renders the reason that the list has no meals, with an action that widens it. */
export function NoMeals({
  overview,
  filters,
  onChange,
  isCompact,
}: NoMealsProps) {
  const { t } = useTranslation('nearby');
  const navigation = useNavigation();
  const requireUser = useRequireUser();
  const { mode, dispatchLocation } = useSelectedLocation();
  const { city, cityHasPrices } = overview;

  if (cityHasPrices && countActiveFilters(filters) > 0) {
    return (
      <EmptyState
        isCompact
        illustration="magnifier"
        tint="blue"
        title={t('noMatches.title')}
        message={t('noMatches.message')}
        action={{ title: t('filters.clear'), onPress: () => onChange({}) }}
      />
    );
  }
  if (mode === 'position' && cityHasPrices) {
    return (
      <EmptyState
        isCompact={isCompact}
        illustration="compass"
        title={t('outOfRange.title', {
          radius: formatRadius(NEARBY_RADIUS_METERS, city.countryCode),
        })}
        message={t('outOfRange.message', { city: city.name })}
        action={{
          title: t('outOfRange.action', { city: city.name }),
          onPress: () =>
            dispatchLocation({
              type: 'citySelected',
              city,
              prefersPosition: false,
            }),
        }}
      />
    );
  }
  return (
    <EmptyState
      isCompact={isCompact}
      illustration="plate"
      title={t('empty.title')}
      titleWidth={EMPTY_TITLE_WIDTH}
      message={t('empty.message', { city: city.name })}
      action={{
        title: t('empty.action'),
        onPress: () =>
          requireUser(() => navigation.navigate('AddMeal', {}), 'addPrice'),
      }}
    />
  );
}
