import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { RestaurantImage } from '../../../components/RestaurantImage';
import { useSelectedLocation } from '../../../context/LocationContext';
import { formatCategory, formatDistance, joinDetails } from '../../../format';
import { spacing, type Category } from '../../../theme';

interface RestaurantRowProps {
  restaurant: {
    name: string;
    category: Category;
    thumbnailUrl?: string | null;
    address?: string | null;
    distanceMeters?: number | null;
  };
  trailing?: ReactNode;
  onPress: () => void;
}

export function RestaurantRow({
  restaurant,
  trailing = null,
  onPress,
}: RestaurantRowProps) {
  const { city } = useSelectedLocation();
  const { name, address, distanceMeters } = restaurant;
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        typeof distanceMeters === 'number' &&
          formatDistance(distanceMeters, city?.countryCode),
        address || formatCategory(restaurant),
      )}
      leading={<RestaurantImage restaurant={restaurant} size={48} />}
      trailing={trailing}
      onPress={onPress}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
