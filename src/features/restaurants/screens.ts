import { createNativeStackScreen } from '@react-navigation/native-stack';
import { modalScreenOptions } from '../../theme';
import { MyRecommendationsScreen } from './MyRecommendationsScreen';
import { RecommendPlaceScreen } from './RecommendPlaceScreen';
import { RestaurantScreen } from './RestaurantScreen';

export const restaurantsScreens = {
  Restaurant: createNativeStackScreen({
    screen: RestaurantScreen,
    linking: 'restaurants/:restaurantId',
  }),
  RecommendPlace: createNativeStackScreen({
    screen: RecommendPlaceScreen,
    options: modalScreenOptions,
  }),
  MyRecommendations: createNativeStackScreen({
    screen: MyRecommendationsScreen,
  }),
};
