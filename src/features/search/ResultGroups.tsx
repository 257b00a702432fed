import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { SearchResults } from '../../api/search';
import type { City } from '../../api/types';
import { Illustration } from '../../components/Illustration';
import { ListRow } from '../../components/ListRow';
import { RestaurantImage } from '../../components/RestaurantImage';
import { formatCategory, joinDetails } from '../../format';
import { DishRow } from './DishRow';
import { ResultGroup } from './ResultGroup';

interface ResultGroupsProps {
  results: SearchResults;
  city: City;
  onOpenResult: () => void;
}

export function ResultGroups({
  results,
  city,
  onOpenResult,
}: ResultGroupsProps) {
  const { t } = useTranslation(['search', 'common']);
  const navigation = useNavigation();
  return (
    <>
      <ResultGroup title={t('groups.restaurants')}>
        {results.restaurants.map(restaurant => (
          <ListRow
            key={restaurant.id}
            title={restaurant.name}
            subtitle={joinDetails(
              formatCategory(restaurant),
              restaurant.status === 'pending'
                ? t('pending')
                : t('prices', { count: restaurant.mealCount }),
            )}
            leading={<RestaurantImage restaurant={restaurant} size={48} />}
            onPress={() => {
              onOpenResult();
              navigation.navigate('Restaurant', {
                restaurantId: restaurant.id,
              });
            }}
          />
        ))}
      </ResultGroup>
      <ResultGroup title={t('groups.dishes')}>
        {results.dishes.map(dish => (
          <DishRow
            key={dish.meal.id}
            dish={dish}
            city={city}
            onOpen={onOpenResult}
          />
        ))}
      </ResultGroup>
      <ResultGroup title={t('groups.lists')}>
        {results.lists.map(list => (
          <ListRow
            key={list.id}
            title={list.title}
            subtitle={joinDetails(
              list.official && t('official'),
              t('restaurantCount', { count: list.restaurantCount }),
            )}
            leading={
              <Illustration name="map" tint="blue" shape="square" size={48} />
            }
            onPress={() => {
              onOpenResult();
              navigation.navigate('Foodlist', { listId: list.id });
            }}
          />
        ))}
      </ResultGroup>
    </>
  );
}
