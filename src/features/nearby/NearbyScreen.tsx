import { StyleSheet, View } from 'react-native';
import {
  useCurrentCity,
  useSelectedLocation,
} from '../../context/LocationContext';
import { RestaurantPrefetch } from '../prices/restaurant-picker/RestaurantPrefetch';
import type { FiltersProps } from './filters/filters';
import { useStoredFilters } from './filters/useStoredFilters';
import { LocationBar } from './LocationBar';
import { NearbyList } from './NearbyList';
import { useNearbyFeed } from './useNearbyFeed';

function NearbyContent(filtersProps: FiltersProps) {
  const { filters } = filtersProps;
  const city = useCurrentCity();
  const { mode } = useSelectedLocation();
  const feed = useNearbyFeed(filters);
  return (
    <>
      <LocationBar
        radiusMeters={filters.radiusMeters}
        hasDrifted={feed.driftMeters !== null}
      />
      {/* A new area starts at the top. */}
      <NearbyList key={`${mode}:${city.id}`} feed={feed} {...filtersProps} />
    </>
  );
}

export function NearbyScreen() {
  const filtersProps = useStoredFilters();
  return (
    <View style={styles.screen}>
      {filtersProps ? <NearbyContent {...filtersProps} /> : <LocationBar />}
      <RestaurantPrefetch />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
