import { createNativeStackScreen } from '@react-navigation/native-stack';
import { renderSignedInLayout } from '../../components/SignedInOnly';
import { SHARE_PATH_SEGMENTS } from '../../domain';
import { modalScreenOptions } from '../../theme';
import { MenuSearchScreen } from './menu/MenuSearchScreen';
import { MyRecommendationsScreen } from './MyRecommendationsScreen';
import { RecommendRestaurantScreen } from './RecommendRestaurantScreen';
import { RestaurantScreen } from './RestaurantScreen';

export const restaurantsScreens = {
  Restaurant: createNativeStackScreen({
    screen: RestaurantScreen,
    linking: {
      path: 'restaurants/:restaurantId',
      alias: [`${SHARE_PATH_SEGMENTS.restaurant}/:restaurantId`],
    },
  }),
  MenuSearch: createNativeStackScreen({ screen: MenuSearchScreen }),
  RecommendRestaurant: createNativeStackScreen({
    screen: RecommendRestaurantScreen,
    options: modalScreenOptions,
  }),
  MyRecommendations: createNativeStackScreen({
    screen: MyRecommendationsScreen,
    layout: renderSignedInLayout,
  }),
};
