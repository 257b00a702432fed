import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { RestaurantImage } from '../../components/RestaurantImage';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../components/useIsLargeText';
import { VisitDetails } from '../../components/VisitDetails';
import { formatCategory, joinDetails } from '../../format';
import type { RestaurantResult } from './resultTypes';
import { ROW_IMAGE_SIZE, rowStyles } from './rowStyles';

interface RestaurantRowProps {
  restaurant: RestaurantResult;
  onOpen?: () => void;
}

export function RestaurantRow({ restaurant, onOpen }: RestaurantRowProps) {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const { id, name, status, mealCount, address } = restaurant;
  const isLargeText = useIsLargeText();
  const priceCountText =
    mealCount === undefined ? undefined : t('prices', { count: mealCount });
  return (
    <Touchable
      onPress={() => {
        onOpen?.();
        navigation.navigate('Restaurant', { restaurantId: id });
      }}
      style={rowStyles.row}
    >
      <RestaurantImage restaurant={restaurant} size={ROW_IMAGE_SIZE} />
      <View style={rowStyles.details}>
        <Text variant="bodyStrong">{name}</Text>
        <Text
          variant="secondary"
          color="textSecondary"
          numberOfLines={isLargeText ? 3 : 1}
        >
          {joinDetails(formatCategory(restaurant), address)}
        </Text>
        <VisitDetails
          restaurant={restaurant}
          prefix={status === 'pending' ? t('pending') : priceCountText}
        />
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}
