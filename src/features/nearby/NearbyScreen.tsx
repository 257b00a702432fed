import { StyleSheet, View } from 'react-native';
import {
  useCurrentCity,
  useSelectedLocation,
} from '../../context/LocationContext';
import { RestaurantPrefetch } from '../prices/restaurant-picker/RestaurantPrefetch';
import { AddButton } from './AddButton';
import { LocationBar } from './LocationBar';
import { NearbyList } from './NearbyList';

export function NearbyScreen() {
  const city = useCurrentCity();
  const { mode } = useSelectedLocation();
  return (
    <View style={styles.screen}>
      <LocationBar />
      {/* A new area starts at the top with no filters: a maximum price belongs to one currency. */}
      <NearbyList key={`${mode}:${city.id}`} />
      <AddButton />
      <RestaurantPrefetch />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
