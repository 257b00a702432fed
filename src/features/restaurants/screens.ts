import { createNativeStackScreen } from '@react-navigation/native-stack';
import { modalScreenOptions } from '../../theme';
import { MyRecommendationsScreen } from './MyRecommendationsScreen';
import { RecommendRestaurantScreen } from './RecommendRestaurantScreen';
import { RestaurantScreen } from './RestaurantScreen';

export const restaurantsScreens = {
  Restaurant: createNativeStackScreen({
    screen: RestaurantScreen,
    linking: 'restaurants/:restaurantId',
  }),
  RecommendRestaurant: createNativeStackScreen({
    screen: RecommendRestaurantScreen,
    options: modalScreenOptions,
  }),
  MyRecommendations: createNativeStackScreen({
    screen: MyRecommendationsScreen,
  }),
};
