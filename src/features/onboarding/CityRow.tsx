import type { City } from '../../api/types';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useSelectedLocation } from '../../context/LocationContext';

interface CityRowProps {
  city: City;
  onSelect: (city: City) => void;
}

export function CityRow({ city, onSelect }: CityRowProps) {
  const selected = useSelectedLocation();
  const isSelected = selected.mode === 'city' && selected.city?.id === city.id;
  return (
    <ListRow
      icon="location-outline"
      title={city.name}
      subtitle={[city.region, city.countryName].filter(Boolean).join(', ')}
      trailing={isSelected && <Icon name="checkmark" color="primaryText" />}
      onPress={() => onSelect(city)}
    />
  );
}
