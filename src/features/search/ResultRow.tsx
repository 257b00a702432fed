import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Illustration } from '../../components/Illustration';
import { ListRow } from '../../components/ListRow';
import { joinDetails } from '../../format';
import { DishRow } from './DishRow';
import { RestaurantRow } from './RestaurantRow';
import type { ListResult, Result } from './resultTypes';
import { ROW_IMAGE_SIZE } from './rowStyles';

function FoodlistRow({
  list,
  onOpen,
}: {
  list: ListResult;
  onOpen?: () => void;
}) {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  return (
    <ListRow
      title={list.title}
      subtitle={joinDetails(
        list.official && t('official'),
        t('restaurantCount', { count: list.restaurantCount }),
      )}
      leading={
        <Illustration
          name="map"
          tint="blue"
          shape="square"
          size={ROW_IMAGE_SIZE}
        />
      }
      onPress={() => {
        onOpen?.();
        navigation.navigate('Foodlist', { listId: list.id });
      }}
    />
  );
}

export function ResultRow({
  result,
  onOpen,
}: {
  result: Result;
  onOpen?: () => void;
}) {
  if ('meal' in result) {
    return <DishRow dish={result} onOpen={onOpen} />;
  }
  return 'title' in result ? (
    <FoodlistRow list={result} onOpen={onOpen} />
  ) : (
    <RestaurantRow restaurant={result} onOpen={onOpen} />
  );
}
